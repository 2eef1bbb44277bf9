import {createSignedInClient} from '../../dev/testing/clients';
import * as entryPoints from '../src/index';

const PUBLIC_NAMES = ['requestCode', 'verifyCode'];
const OVERSIZE_BYTES = 8 * 1024 * 1024;

/** Read from the deployed exports, so that a new callable is covered without being listed. */
const CALLABLE_NAMES = Object.keys(entryPoints).filter(
  name => entryPoints[name].__endpoint?.callableTrigger,
);

let idToken: string;

beforeAll(async () => {
  idToken = await (await createSignedInClient()).getIdToken();
});

/** Runs the entry point in this process, since the emulator would start a process for each one. */
function runCallable(name: string, {data = {}, byteCount = 2, isSignedIn = true}) {
  const headers = isSignedIn ? {authorization: `Bearer ${idToken}`} : {};
  const rawRequest = {rawBody: Buffer.alloc(byteCount), socket: {}, get: header => headers[header]};
  return entryPoints[name].run({data, rawRequest});
}

it.each(CALLABLE_NAMES.filter(name => !PUBLIC_NAMES.includes(name)))(
  '%s refuses a caller who is not signed in',
  async name => {
    await expect(runCallable(name, {isSignedIn: false})).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  },
);

it.each(CALLABLE_NAMES)('%s refuses an oversize request', async name => {
  await expect(runCallable(name, {byteCount: OVERSIZE_BYTES})).rejects.toMatchObject({
    details: {reason: 'request_too_large'},
  });
});

it.each(CALLABLE_NAMES)('%s refuses a request that is not an object', async name => {
  await expect(runCallable(name, {data: ['text']})).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});
