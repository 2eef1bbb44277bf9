import {SECOND_MS} from '@porchlight/core/time';
import type {SendMailOptions, Transporter} from 'nodemailer';
import {z} from 'zod';
import {defineSettings} from './settings';

const SMTP_TIMEOUT_MS = 15 * SECOND_MS;
const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];

export const mailSettings = defineSettings({
  variables: {MAIL_FROM: z.email()},
  secrets: {SMTP_URL: z.url({protocol: /^smtps?$/})},
});

export interface Mailer {
  /** Resolves once the SMTP server has accepted `message`. `from` defaults to MAIL_FROM. */
  send(message: SendMailOptions): Promise<void>;
}

async function createSmtpTransport(): Promise<Transporter> {
  const {createTransport} = await import('nodemailer');
  const {SMTP_URL, MAIL_FROM} = mailSettings.get();
  const {protocol, hostname, port, username, password} = new URL(SMTP_URL);
  return createTransport(
    {
      host: hostname,
      port: port ? Number(port) : undefined,
      secure: protocol === 'smtps:',
      // Mail holds sign-in codes, so it never leaves the machine unencrypted.
      requireTLS: !LOOPBACK_HOSTS.includes(hostname),
      auth: username
        ? {user: decodeURIComponent(username), pass: decodeURIComponent(password)}
        : undefined,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
      disableFileAccess: true,
      disableUrlAccess: true,
    },
    {from: {name: 'Porchlight', address: MAIL_FROM}},
  );
}

export function createSmtpMailer(): Mailer {
  let transport: Transporter | undefined;
  return {
    async send(message) {
      transport ??= await createSmtpTransport();
      await transport.sendMail(message);
    },
  };
}
