import {MAX_NAME_LENGTH, type AccountName} from '../schemas/authAccount';

const SPACES_AND_CONTROLS = /[\s\p{Cc}]+/gu;
// Zero-width spaces and bidirectional overrides can make one name look like another.
const INVISIBLE_CHARACTERS = /[\u200B\u202A-\u202E\u2060\u2066-\u2069]/g;
const COMBINING_MARKS = /[\u0300-\u036F]/g;

/** Returns `text` as one line of at most `MAX_NAME_LENGTH` UTF-16 code units. */
export function normalizeName(text: string): string {
  return text
    .slice(0, 4 * MAX_NAME_LENGTH)
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(SPACES_AND_CONTROLS, ' ')
    .trim()
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\uD800-\uDBFF ]$/, '');
}

/** Splits an "issuer:account" label. Either part can contain colons, so a known issuer decides. */
export function splitLabel(label: string, issuer: string): AccountName {
  const prefix = `${issuer}:`;
  if (issuer && label.slice(0, prefix.length).toLowerCase() === prefix.toLowerCase()) {
    return {issuer, account: label.slice(prefix.length)};
  }
  const colonIndex = label.indexOf(':');
  if (colonIndex === -1) {
    return {issuer, account: label};
  }
  return {issuer: issuer || label.slice(0, colonIndex), account: label.slice(colonIndex + 1)};
}

/** Removes differences of case and accents, for searching and comparing. */
function foldName(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** Returns a string that is equal for two accounts that a user would read as the same. */
export function getNameKey({issuer, account}: AccountName): string {
  return foldName(`${issuer}\n${account}`);
}

/** Returns the accounts that match every word of `query`. */
export function searchAccounts<Account extends AccountName>(
  accounts: Account[],
  query: string,
): Account[] {
  const words = foldName(normalizeName(query)).split(' ');
  return accounts.filter(account => {
    const nameKey = getNameKey(account);
    return words.every(word => nameKey.includes(word));
  });
}

/** Sorts by the name that is shown first: the issuer, or the account if there is none. */
export function sortAccounts<Account extends AccountName>(accounts: Account[]): Account[] {
  return accounts
    .map(account => ({account, sortKey: getNameKey(account).trim()}))
    .sort((a, b) => Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey))
    .map(({account}) => account);
}
