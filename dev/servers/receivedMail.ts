/** One element of `GET /mail`. `to` is the envelope recipient. */
export interface ReceivedMail {
  id: string;
  from: string;
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: number;
}
