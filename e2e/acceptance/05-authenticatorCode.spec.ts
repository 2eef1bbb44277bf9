import {createHmac} from 'node:crypto';
import {SECRET, submitSecret} from '../support/authenticator';
import {expect, test} from '../support/fixtures';

const SECRET_BYTES = Buffer.from('48656c6c6f21deadbeef', 'hex');
const PERIOD_MS = 30_000;

/** RFC 6238 on Node's HMAC, sharing no code with the app. Returns the code as it is shown. */
function generateReferenceCode(timeMs: number) {
  const counter = Buffer.alloc(8);
  counter.writeBigUInt64BE(BigInt(Math.floor(timeMs / PERIOD_MS)));
  const digest = createHmac('sha1', SECRET_BYTES).update(counter).digest();
  const code = String(digest.readUInt32BE(digest[19] & 15) & 0x7fffffff).slice(-6);
  return new RegExp(`^${code.slice(0, 3)} ${code.slice(3)}$`);
}

test('5. A typed secret shows the reference code, which refreshes on the boundary', async ({
  phone,
}) => {
  await phone.signIn();
  await phone.openTab('Codes');
  await expect(phone.getHeading('No codes yet')).toBeVisible();
  await submitSecret(phone, SECRET);
  await phone.getButton('Not now').click();
  const boundaryMs = Math.ceil(Date.now() / PERIOD_MS) * PERIOD_MS;

  await phone.page.clock.setFixedTime(boundaryMs - 1);
  await expect(phone.getText(generateReferenceCode(boundaryMs - 1))).toBeVisible();
  await expect(phone.getText(/^1$/)).toBeVisible();

  await phone.page.clock.setFixedTime(boundaryMs);
  await expect(phone.getText(generateReferenceCode(boundaryMs))).toBeVisible();
  await expect(phone.getText(/^30$/)).toBeVisible();
});
