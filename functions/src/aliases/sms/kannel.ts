import {SECOND_MS} from '@porchlight/core/time';
import {smsSettings} from './settings';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** The user name of Kannel's HTTP Basic authentication. */
export const WEBHOOK_USER = 'kannel';

export const SMS_CODING = {gsm: '0', binary: '1', ucs2: '2'} as const;
export const REPORT_STATUS = {delivered: 1, failed: 2, rejected: 16} as const;
const REPORT_MASK = REPORT_STATUS.delivered | REPORT_STATUS.failed | REPORT_STATUS.rejected;

/** The GSM 03.38 alphabet. Kannel would replace any other character with a question mark. */
const GSM_TEXT = /^[\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;

export interface OutgoingSms {
  from: string;
  to: string;
  text: string;
  /** Asks for a delivery report, which the webhook receives with these query parameters. */
  reportParameters?: Record<string, string>;
}

function createReportUrl(parameters: Record<string, string>): string {
  const {SMS_WEBHOOK_URL, SMS_WEBHOOK_SECRET} = smsSettings.get();
  const url = new URL(SMS_WEBHOOK_URL);
  url.username = WEBHOOK_USER;
  url.password = SMS_WEBHOOK_SECRET;
  url.search = new URLSearchParams(parameters).toString();
  // Kannel replaces %d with the status.
  return `${url.href}&status=%d`;
}

/** Resolves once Kannel has accepted the message, which is not yet its delivery. */
export async function submitToKannel({
  from,
  to,
  text,
  reportParameters,
}: OutgoingSms): Promise<void> {
  const url = new URL(smsSettings.get().KANNEL_URL);
  const parameters = {
    from,
    to,
    text,
    charset: 'UTF-8',
    coding: GSM_TEXT.test(text) ? SMS_CODING.gsm : SMS_CODING.ucs2,
    ...(reportParameters && {
      'dlr-mask': String(REPORT_MASK),
      'dlr-url': createReportUrl(reportParameters),
    }),
  };
  Object.entries(parameters).forEach(([name, value]) => url.searchParams.set(name, value));
  const response = await fetch(url, {signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)});
  await response.body?.cancel();
  if (!response.ok) {
    throw Object.assign(new Error(`Kannel answered ${response.status}`), {code: response.status});
  }
}
