import {DEV_PORTS} from '../ports';
import type {ReceivedMail} from '../servers/receivedMail';
import {waitUntil} from './waitUntil';

export const DEV_SERVER_URL = `http://127.0.0.1:${DEV_PORTS.devServer}`;

/** Returns the mail that the local SMTP server received for `address`, newest first. */
export async function readMail(address: string): Promise<ReceivedMail[]> {
  const response = await fetch(`${DEV_SERVER_URL}/mail?to=${encodeURIComponent(address)}`);
  return (await response.json()) as ReceivedMail[];
}

export async function readRawMail(mailId: string): Promise<Buffer> {
  const response = await fetch(`${DEV_SERVER_URL}/mail/${mailId}/raw`);
  return Buffer.from(await response.arrayBuffer());
}

export function findCode(text: string): string | undefined {
  return text.match(/^\d{6}$/m)?.[0];
}

/** Waits for a mailed verification code, and returns the newest one. */
export function readMailedCode(address: string): Promise<string> {
  return waitUntil(async () =>
    (await readMail(address)).map(mail => findCode(mail.text)).find(Boolean),
  );
}
