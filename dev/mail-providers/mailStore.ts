import type {MailProvider} from '@porchlight/core/schemas/mailbox';
import {randomBytes} from 'node:crypto';
import type {MailFault} from './commands';
import {formatSampleMessage, listSampleInbox} from './sampleMessages';

export interface StoredMessage {
  id: string;
  rawMessage: Buffer;
  receivedAt: number;
  location: 'inbox' | 'junk';
  /** Gmail label names or Outlook categories. */
  labels: string[];
}

export interface MessageChange {
  sequenceNumber: number;
  type: 'delivered' | 'moved' | 'updated';
  message: StoredMessage;
}

export interface Grant {
  account: MailAccount;
  scope: string;
}

export interface MailAccount {
  provider: MailProvider;
  address: string;
  messages: StoredMessage[];
  labelNames: string[];
  changes: MessageChange[];
  sequenceNumber: number;
  /** A cursor below this sequence number has expired. */
  oldestCursor: number;
  fault: MailFault | null;
}

/** The in-memory state of both providers. */
export class MailStore {
  readonly accessTokens = new Map<string, Grant>();
  readonly refreshTokens = new Map<string, Grant>();
  private readonly accounts = new Map<string, MailAccount>();

  /** Creates an empty account on first use. */
  getAccount(provider: MailProvider, address: string): MailAccount {
    const key = `${provider}/${address.toLowerCase()}`;
    const account = this.accounts.get(key) ?? {
      provider,
      address,
      messages: [],
      labelNames: [],
      changes: [],
      sequenceNumber: 1,
      oldestCursor: 0,
      fault: null,
    };
    this.accounts.set(key, account);
    return account;
  }

  expireAccessTokens(account: MailAccount): void {
    deleteTokens(this.accessTokens, account);
  }

  revokeGrants(account: MailAccount): void {
    deleteTokens(this.accessTokens, account);
    deleteTokens(this.refreshTokens, account);
  }

  listRefreshTokens(account: MailAccount): string[] {
    return [...this.refreshTokens].flatMap(([token, grant]) =>
      grant.account === account ? token : [],
    );
  }
}

function deleteTokens(tokens: Map<string, Grant>, account: MailAccount): void {
  for (const [token, grant] of tokens) {
    if (grant.account === account) {
      tokens.delete(token);
    }
  }
}

export function recordChange(
  account: MailAccount,
  type: MessageChange['type'],
  message: StoredMessage,
): void {
  account.changes.push({sequenceNumber: ++account.sequenceNumber, type, message});
}

export function deliverMessage(
  account: MailAccount,
  rawMessage: Buffer | string,
  receivedAt: number,
): StoredMessage {
  // Graph ids are base64 with characters that need percent-encoding in a path.
  const id =
    account.provider === 'gmail'
      ? randomBytes(8).toString('hex')
      : `AAkALg/${randomBytes(40).toString('base64')}`;
  const message: StoredMessage = {
    id,
    rawMessage: Buffer.from(rawMessage),
    receivedAt,
    location: 'inbox',
    labels: [],
  };
  account.messages.push(message);
  recordChange(account, 'delivered', message);
  return message;
}

export function fillSampleInbox(account: MailAccount): void {
  for (const {name, ageMs} of listSampleInbox()) {
    deliverMessage(account, formatSampleMessage(name, account), Date.now() - ageMs);
  }
}

export function expireCursors(account: MailAccount): void {
  account.oldestCursor = ++account.sequenceNumber;
}

/** Returns the inbox messages received at or after `sinceTime`, newest first. */
export function listInbox(account: MailAccount, sinceTime: number): StoredMessage[] {
  return account.messages
    .filter(({location, receivedAt}) => location === 'inbox' && receivedAt >= sinceTime)
    .sort((first, second) => second.receivedAt - first.receivedAt);
}

/** Far below the providers' page sizes, so that a small mailbox exercises paging. */
const PAGE_SIZE = 10;

export function getPage<Item>(items: Item[], offset: number): {items: Item[]; nextOffset?: number} {
  const nextOffset = offset + PAGE_SIZE;
  return {items: items.slice(offset, nextOffset), ...(nextOffset < items.length && {nextOffset})};
}
