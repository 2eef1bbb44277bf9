import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {
  MAX_MESSAGE_BYTES,
  TEMPORARY_FAILURE_REPLY,
  type MailEnvelope,
  type SmtpReply,
} from '@porchlight/core/api/mailGateway';
import {MINUTE_MS, SECOND_MS} from '@porchlight/core/time';
import {SMTPServer, type SMTPServerDataStream, type SMTPServerSession} from 'smtp-server';
import {createConnectionLimit} from './connectionLimit';

const MAX_CONNECTIONS = 250;
const SOCKET_TIMEOUT_MS = 5 * MINUTE_MS;
const CLOSE_TIMEOUT_MS = 5 * SECOND_MS;

const TOO_LARGE_REPLY: SmtpReply = {
  code: 552,
  text: `5.3.4 The message exceeds ${MAX_MESSAGE_BYTES} bytes`,
};

/**
 * DATA has one reply for all recipients, and a gateway without a queue could not honour it if only
 * some deliveries succeeded. On 452 the client sends the rest separately (RFC 5321 section 4.5.3.1.10).
 */
const ONE_RECIPIENT_REPLY: SmtpReply = {code: 452, text: '4.5.3 One recipient per message'};

export type MailHandler = (
  envelope: MailEnvelope,
  messageBytes?: Buffer<ArrayBuffer>,
) => Promise<SmtpReply>;

export interface GatewayOptions {
  hostname: string;
  port: number;
  /** The default is every interface. */
  listenAddress?: string;
  /** STARTTLS is offered unless this is null. */
  tls: {key: Buffer; cert: Buffer} | null;
  handleMail: MailHandler;
}

export interface MailGateway {
  port: number;
  stop(): Promise<void>;
}

function createEnvelope(
  command: MailEnvelope['command'],
  session: SMTPServerSession,
  recipient: string,
): MailEnvelope {
  const {mailFrom} = session.envelope;
  return {
    command,
    transaction_id: getTransactionId(session),
    client_ip: session.remoteAddress,
    helo: session.hostNameAppearsAs,
    sender: mailFrom ? mailFrom.address : '',
    recipient,
  };
}

/** smtp-server replaces `session.envelope` for each transaction, also after RSET. */
const transactionIds = new WeakMap<object, string>();

function getTransactionId({envelope}: SMTPServerSession): string {
  const transactionId = transactionIds.get(envelope) ?? crypto.randomUUID();
  transactionIds.set(envelope, transactionId);
  return transactionId;
}

/** Returns null for a message over the limit, which is read to its end but not kept. */
async function readMessage(stream: SMTPServerDataStream): Promise<Buffer<ArrayBuffer> | null> {
  const chunks: Buffer[] = [];
  for await (const chunk of stream) {
    if (!stream.sizeExceeded) {
      chunks.push(chunk as Buffer);
    }
  }
  return stream.sizeExceeded ? null : Buffer.concat(chunks);
}

function sendReply(pendingReply: Promise<SmtpReply>, callback: (error?: Error) => void): void {
  void pendingReply
    .catch((error: unknown) => {
      console.error(`mail_deferred: ${String(error)}`);
      return TEMPORARY_FAILURE_REPLY;
    })
    .then(({code, text}) =>
      callback(code < 400 ? undefined : Object.assign(new Error(text), {responseCode: code})),
    );
}

/** Accepts a message only once `handleMail` has delivered it, and so stores nothing. */
export async function startMailGateway(options: GatewayOptions): Promise<MailGateway> {
  const {hostname, port, listenAddress, tls, handleMail} = options;

  async function checkRecipient(session: SMTPServerSession, address: string): Promise<SmtpReply> {
    return session.envelope.rcptTo.length > 0
      ? ONE_RECIPIENT_REPLY
      : handleMail(createEnvelope('RCPT', session, address));
  }

  async function deliverMessage(
    session: SMTPServerSession,
    stream: SMTPServerDataStream,
  ): Promise<SmtpReply> {
    const envelope = createEnvelope('DATA', session, session.envelope.rcptTo[0]?.address ?? '');
    const messageBytes = await readMessage(stream);
    return messageBytes ? handleMail(envelope, messageBytes) : TOO_LARGE_REPLY;
  }

  const server = new SMTPServer({
    ...tls,
    ...createConnectionLimit(),
    name: hostname,
    size: MAX_MESSAGE_BYTES,
    disabledCommands: tls ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    maxClients: MAX_CONNECTIONS,
    socketTimeout: SOCKET_TIMEOUT_MS,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onRcptTo: ({address}, session, callback) =>
      sendReply(checkRecipient(session, address), callback),
    onData: (stream, session, callback) => sendReply(deliverMessage(session, stream), callback),
  });
  // The message of a connection error can hold the client's address.
  server.on('error', (error: NodeJS.ErrnoException) => console.error(`smtp_error: ${error.code}`));
  const listener = server.listen(port, listenAddress);
  await once(listener, 'listening');
  return {
    port: (listener.address() as AddressInfo).port,
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
