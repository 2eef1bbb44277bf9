import {sha256} from '@noble/hashes/sha2.js';
import {randomBytes, utf8ToBytes} from '@noble/hashes/utils.js';
import {base64urlnopad} from '@scure/base';
import {z} from 'zod';
import type {MailProviderSettings} from '../../../config/mailProviders';
import type {ConsentRequest} from '../../../native/mailConsent';
import {decodeJsonBody, parseJsonBody, sendHttpRequest, type HttpResponse} from './http';
import type {MailAuthorizer, MailGrant} from './mailAuthorizer';
import {MailError} from './mailError';

const RANDOM_BYTE_COUNT = 32;
const EXPIRED_GRANT_ERRORS = ['invalid_grant', 'interaction_required', 'consent_required'];
const DENIED_CONSENT_ERRORS = ['access_denied', 'consent_required', 'admin_policy_enforced'];

const tokenResponseSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string().optional(),
  scope: z.string().optional(),
});
const errorResponseSchema = z.object({error: z.string()});

export interface OAuthScopes {
  /** The scope that allows reading, labelling and moving mail. The user can withhold it. */
  mailScope: string;
  additionalScopes: string[];
}

export interface OAuthAuthorizerOptions extends OAuthScopes {
  settings: MailProviderSettings;
  /** Resolves to the redirect URL, or to null if the user closes the page. */
  openConsentPage: (request: ConsentRequest) => Promise<string | null>;
}

function generateRandomText(): string {
  return base64urlnopad.encode(randomBytes(RANDOM_BYTE_COUNT));
}

function postForm(url: string, fields: Record<string, string>): Promise<HttpResponse> {
  return sendHttpRequest(url, {
    method: 'POST',
    headers: {'Content-Type': 'application/x-www-form-urlencoded'},
    body: new URLSearchParams(fields).toString(),
  });
}

function parseAuthorizationCode(redirectUrl: string, expectedState: string): string {
  const parameters = new URL(redirectUrl).searchParams;
  if (parameters.get('state') !== expectedState) {
    throw new MailError('provider', 'Redirect parameter state differs from the request');
  }
  const code = parameters.get('code');
  if (code === null) {
    const error = parameters.get('error') ?? 'none';
    const kind = DENIED_CONSENT_ERRORS.includes(error) ? 'consent_denied' : 'provider';
    throw new MailError(kind, `Redirect has no code, and error is ${error}`);
  }
  return code;
}

/** The authorization code flow for a public client, with PKCE (RFC 7636) and `state`. */
export function createOAuthAuthorizer(options: OAuthAuthorizerOptions): MailAuthorizer {
  const {settings, mailScope, additionalScopes, openConsentPage} = options;

  /** An absent `scope` means "as requested". Microsoft may prefix a name with its resource. */
  function includesMailScope(grantedScope = mailScope): boolean {
    const scopeNames = grantedScope.toLowerCase().split(' ');
    return scopeNames.some(scopeName => scopeName.endsWith(mailScope.toLowerCase()));
  }

  async function requestTokens(
    fields: Record<string, string>,
    refusalKind: 'access_expired' | 'consent_denied',
  ): Promise<MailGrant> {
    const response = await postForm(settings.tokenUrl, {...fields, client_id: settings.clientId});
    if (response.status !== 200) {
      const error = decodeJsonBody(response, errorResponseSchema)?.error ?? 'none';
      const kind = EXPIRED_GRANT_ERRORS.includes(error) ? refusalKind : 'provider';
      throw new MailError(kind, `Token endpoint returned ${response.status} with error ${error}`);
    }
    const tokens = parseJsonBody(response, tokenResponseSchema);
    if (!includesMailScope(tokens.scope)) {
      throw new MailError(refusalKind, `Granted scope lacks ${mailScope}`);
    }
    return {accessToken: tokens.access_token, refreshToken: tokens.refresh_token ?? null};
  }

  return {
    async requestConsent(address) {
      const state = generateRandomText();
      const codeVerifier = generateRandomText();
      const query = new URLSearchParams({
        response_type: 'code',
        client_id: settings.clientId,
        redirect_uri: settings.redirectUri,
        scope: [mailScope, ...additionalScopes].join(' '),
        state,
        code_challenge: base64urlnopad.encode(sha256(utf8ToBytes(codeVerifier))),
        code_challenge_method: 'S256',
        ...(address === null ? {prompt: 'select_account'} : {login_hint: address}),
      });
      const redirectUrl = await openConsentPage({
        authorizationUrl: `${settings.authorizationUrl}?${query.toString()}`,
        redirectUri: settings.redirectUri,
      });
      if (redirectUrl === null) {
        return null;
      }
      const fields = {
        grant_type: 'authorization_code',
        code: parseAuthorizationCode(redirectUrl, state),
        code_verifier: codeVerifier,
        redirect_uri: settings.redirectUri,
      };
      return requestTokens(fields, 'consent_denied');
    },

    async refreshGrant({refreshToken}) {
      if (refreshToken === null) {
        throw new MailError('access_expired', 'refreshToken is null');
      }
      const fields = {grant_type: 'refresh_token', refresh_token: refreshToken};
      return requestTokens(fields, 'access_expired');
    },

    async revokeGrant({refreshToken}) {
      if (settings.revocationUrl === null || refreshToken === null) {
        return;
      }
      const {status} = await postForm(settings.revocationUrl, {token: refreshToken});
      // Status 400 means that the token is already invalid.
      if (status !== 200 && status !== 400) {
        throw new MailError('provider', `Revocation endpoint returned ${status}`);
      }
    },
  };
}
