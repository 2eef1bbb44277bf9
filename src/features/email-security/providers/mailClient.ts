export const SCAM_LABEL_NAME = 'Likely scam';

/** Microsoft Graph returns no more from a filtered delta query; Gmail gets the same bound. */
export const MAX_LISTED_MESSAGE_COUNT = 5000;

export interface MessageEntry {
  ref: string;
  /** Null when the provider returns the time only with the message. */
  receivedAt: number | null;
}

export interface MessageListing {
  /** Newest first. A provider may repeat a message that it listed before. */
  entries: MessageEntry[];
  cursor: string;
}

export interface DownloadedMessage {
  rawMessage: Uint8Array;
  receivedAt: number;
}

/** One mailbox at its provider. It has no operation that deletes or sends mail. */
export interface MailClient {
  getAddress(): Promise<string>;
  /** Lists the inbox messages received at or after `sinceTime`. */
  listMessages(sinceTime: number): Promise<MessageListing>;
  /** Lists the messages that reached the inbox after `cursor`, or throws `cursor_expired`. */
  listChanges(cursor: string): Promise<MessageListing>;
  downloadMessage(entry: MessageEntry): Promise<DownloadedMessage>;
  setScamLabel(messageRef: string, isLabelled: boolean): Promise<void>;
  moveMessage(messageRef: string, destination: 'inbox' | 'junk'): Promise<void>;
}
