import fc from 'fast-check';
import {z} from 'zod';
import {corruptBytes, corruptJson, getRunParameters, mixTokens} from '../../dev/testing/properties';
import {parseScannedText} from '../features/authenticator/scanResult';
import {createOAuthAuthorizer} from '../features/email-security/providers/oauthAuthorizer';
import {createInvitationUrl, parseInvitationUrl} from '../features/family/invitationUrl';
import {defineStoredValue} from '../services/storage';

jest.mock('@react-native-async-storage/async-storage', () => ({}));

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

it('answers any QR code on the authenticator’s scanner', () => {
  const schemes = fc.constantFrom('otpauth://totp/', 'otpauth-migration://offline?data=', '');
  const rests = mixTokens('?secret=JBSWY3DPEHPK3PXP', '&period=', 'CgoK', 'Cv//', '%3D', '%', '+');
  const property = fc.property(schemes, rests, (scheme, rest) => {
    expect(['account', 'batch', 'rejected']).toContain(parseScannedText(scheme + rest).kind);
  });

  fc.assert(property, getRunParameters(300));
});

it('reads a canonical code or none from a corrupt invitation', () => {
  const bytes = Uint8Array.from(Buffer.from(createInvitationUrl('7KQ4M2XD')));
  const property = fc.property(corruptBytes(bytes), corrupted => {
    const code = parseInvitationUrl(Buffer.from(corrupted).toString('latin1'));

    expect(code ?? 'none').toMatch(/^([0-9A-HJKMNP-TV-Z]{8}|none)$/);
  });

  fc.assert(property, getRunParameters(300));
});

it('refuses every consent redirect that lacks the request’s state', async () => {
  const queries = mixTokens('code=a', 'state=', 'error=access_denied', '&', '#', '?', '%');
  const property = fc.asyncProperty(queries, async query => {
    const authorizer = createOAuthAuthorizer({
      settings: {},
      mailScope: 'mail',
      additionalScopes: [],
      openConsentPage: async () => `porchlight://consent?${query}`,
    });

    await expect(authorizer.requestConsent(null)).rejects.toThrow('state differs');
  });

  await fc.assert(property, getRunParameters());
});

it('reads a valid value from any corruption of a stored one', () => {
  const schema = z.object({ids: z.array(z.string()), count: z.int()});
  const initialValue = {ids: [], count: 0};
  const getValue = defineStoredValue({key: 'key', version: 1, schema, initialValue});
  const envelope = {version: 1, value: {ids: ['a'], count: 1}};
  const texts = fc.oneof(
    corruptBytes(Buffer.from(JSON.stringify(envelope))).map(bytes => `${Buffer.from(bytes)}`),
    corruptJson(envelope).map(json => JSON.stringify(json)),
  );
  const property = fc.property(texts, text => {
    const storage = {getInitialText: () => text, writeText: async () => {}};

    expect(schema.safeParse(getValue({storage}).getState()).success).toBe(true);
  });

  fc.assert(property, getRunParameters());
});
