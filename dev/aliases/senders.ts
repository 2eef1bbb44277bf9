import {randomUUID} from 'node:crypto';
import {createTransport, type SendMailOptions} from 'nodemailer';
import {DEV_PORTS} from '../ports';
import {ALIAS_SETTINGS} from './settings';

/** Sends `message` to the mail gateway over SMTP, and returns its last reply, also a refusal. */
export async function sendToGateway(
  message: SendMailOptions,
  port: number = DEV_PORTS.mailGateway,
): Promise<string> {
  try {
    const transport = createTransport({host: '127.0.0.1', port, name: 'sender.example'});
    return (await transport.sendMail(message)).response;
  } catch (error) {
    const {response} = error as {response?: string};
    if (!response) {
      throw error;
    }
    return response;
  }
}

/** Calls the webhook as Kannel does: the credentials of `url` become Basic authentication. */
export function requestWebhook(url: string, init: RequestInit = {}): Promise<Response> {
  const {username, password, origin, pathname, search} = new URL(url);
  const headers = {...init.headers, Authorization: `Basic ${btoa(`${username}:${password}`)}`};
  return fetch(origin + pathname + search, {...init, headers});
}

interface InboundSms {
  from: string;
  to: string;
  text: string;
  id?: string;
  secret?: string;
}

/** Hands a text to the functions as Kannel's `post-url` does, and returns the HTTP status. */
export async function sendToWebhook({
  from,
  to,
  text,
  id = randomUUID(),
  secret = ALIAS_SETTINGS.SMS_WEBHOOK_SECRET,
}: InboundSms): Promise<number> {
  const url = ALIAS_SETTINGS.SMS_WEBHOOK_URL.replace('//', `//kannel:${secret}@`);
  const response = await requestWebhook(`${url}?id=${id}&coding=2`, {
    method: 'POST',
    headers: {
      'Content-Type': 'text/plain; charset="UTF-16BE"',
      'X-Kannel-From': from,
      'X-Kannel-To': to,
    },
    body: Buffer.from(text, 'utf16le').swap16(),
  });
  return response.status;
}
