import {randomUUID} from 'node:crypto';
import {aliasSchema, type Alias, type AliasType} from '@porchlight/core/schemas/alias';
import {addAlias} from '../../functions/src/aliases/createAlias';
import {getAliasReference} from '../../functions/src/aliases/documents';
import {getDependencies} from '../../functions/src/shared/dependencies';
import {parseDocument} from '../../functions/src/shared/documents';
import type {Caller} from '../../functions/src/shared/sessions';
import type {ReceivedSms} from '../aliases/settings';
import {saveNumberWithoutCode} from '../sample-data/accounts';
import {DEV_SERVER_URL} from './mail';
import {createTestUser, type TestUser} from './users';
import {waitUntil} from './waitUntil';

export async function createTestAlias(
  user: Caller,
  type: AliasType = 'email',
  dependencies = getDependencies(),
): Promise<Alias> {
  return (await addAlias(dependencies, user, {alias_id: randomUUID(), type, label: null})).alias;
}

export async function createUserWithNumber(number: string, country = 'US'): Promise<TestUser> {
  const user = await createTestUser();
  await saveNumberWithoutCode(getDependencies(), user.userId, {number, country});
  return user;
}

/** Returns `alias` as it is stored now, or null once it is deleted. */
export async function readAlias(alias: Alias): Promise<Alias | null> {
  const snapshot = await getAliasReference(getDependencies().firestore, alias).get();
  return parseDocument(snapshot, aliasSchema);
}

/** Returns the texts that the local SMS endpoint delivered to `number`, newest first. */
export async function readSms(number: string): Promise<ReceivedSms[]> {
  const response = await fetch(`${DEV_SERVER_URL}/sms?to=${encodeURIComponent(number)}`);
  return (await response.json()) as ReceivedSms[];
}

export function readTextedCode(number: string): Promise<string> {
  return waitUntil(async () => (await readSms(number))[0]?.text.match(/^\d{6}/)?.[0]);
}
