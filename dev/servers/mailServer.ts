import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {buffer} from 'node:stream/consumers';
import {Router} from 'express';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';
import type {Service} from '../features/devFeature';
import {DEV_PORTS} from '../ports';
import type {ReceivedMail} from './receivedMail';

const MAX_STORED_MESSAGES = 2000;

/** Newest first, with one entry for each envelope recipient. */
const inbox: {mail: ReceivedMail; raw: Buffer}[] = [];

async function storeMessage(raw: Buffer, recipients: string[]): Promise<void> {
  const {from, subject = '', text = '', html = ''} = await PostalMime.parse(raw);
  for (const recipient of recipients) {
    const mail = {
      id: randomUUID(),
      from: from?.address ?? '',
      to: recipient.toLowerCase(),
      subject,
      text,
      html,
      receivedAt: Date.now(),
    };
    inbox.unshift({mail, raw});
  }
  inbox.splice(MAX_STORED_MESSAGES);
}

/** Accepts mail for every address, keeps it in memory and delivers none. */
export async function startMailServer(): Promise<Service> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, {envelope}, callback) {
      const recipients = envelope.rcptTo.map(recipient => recipient.address);
      buffer(stream)
        .then(raw => storeMessage(raw, recipients))
        .then(() => callback(), callback);
    },
  });
  server.on('error', error => console.error(`SMTP server: ${error.message}`));
  await once(server.listen(DEV_PORTS.smtp, '127.0.0.1'), 'listening');
  return {stop: () => new Promise(resolve => server.close(resolve))};
}

export function createMailRouter(): Router {
  return Router()
    .get('/mail', ({query: {to}}, response) => {
      const messages = inbox.map(entry => entry.mail);
      response.json(
        typeof to === 'string' ? messages.filter(mail => mail.to === to.toLowerCase()) : messages,
      );
    })
    .get('/mail/:id/raw', ({params}, response) => {
      const entry = inbox.find(({mail}) => mail.id === params.id);
      if (entry) {
        response.type('message/rfc822').send(entry.raw);
      } else {
        response.sendStatus(404);
      }
    });
}
