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
