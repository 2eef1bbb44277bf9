import {base64} from '@scure/base';
import Pbf from 'pbf';

export const SECRET = 'JBSWY3DPEHPK3PXP';
export const OTHER_SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';

export function createDraft(overrides = {}) {
  return {
    issuer: 'Shop',
    account: 'ann',
    secret_enc: SECRET,
    algorithm: 'SHA1',
    digits: 6,
    period: 30,
    ...overrides,
  };
}

export function createAccount(overrides = {}) {
  return {...createDraft(), id: 'account-1', created_at: 1, ...overrides};
}

export function encodeText(text) {
  return new TextEncoder().encode(text);
}

/** Encodes a Google Authenticator transfer URI. Enum fields take their protobuf values. */
export function createTransferUri(entries, {batchCount = 1, batchIndex = 0, exportId = 7} = {}) {
  const writer = new Pbf();
  for (const entry of entries) {
    const {secret = encodeText('12345678901234567890'), name = 'ann', issuer = 'Shop'} = entry;
    writer.writeMessage(1, () => {
      writer.writeBytesField(1, secret);
      writer.writeStringField(2, name);
      writer.writeStringField(3, issuer);
      writer.writeVarintField(4, entry.algorithm ?? 1);
      writer.writeVarintField(5, entry.digits ?? 1);
      writer.writeVarintField(6, entry.type ?? 2);
    });
  }
  writer.writeVarintField(2, 1);
  writer.writeVarintField(3, batchCount);
  writer.writeVarintField(4, batchIndex);
  writer.writeVarintField(5, exportId);
  return `otpauth-migration://offline?data=${encodeURIComponent(base64.encode(writer.finish()))}`;
}
