import type {MailProvider} from '@porchlight/core/schemas/mailbox';
import express, {Router} from 'express';
import {createHash, randomUUID} from 'node:crypto';
import {z} from 'zod';
import {fillSampleInbox, type Grant, type MailStore} from './mailStore';
import {renderConsentPage} from './pages';

export const MAIL_SCOPE_PATTERN = /gmail\.modify|Mail\.ReadWrite/;

const authorizationRequestSchema = z.object({
  response_type: z.literal('code'),
  client_id: z.string(),
  redirect_uri: z.url(),
  scope: z.string(),
  state: z.string(),
  code_challenge: z.string().length(43),
  code_challenge_method: z.literal('S256'),
  login_hint: z.string().optional(),
});
type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;

const consentFormSchema = z.object({
  address: z.string(),
  decision: z.enum(['allow', 'deny']),
  mailScope: z.string().optional(),
  sampleInbox: z.string().optional(),
});

const tokenRequestSchema = z.discriminatedUnion('grant_type', [
  z.object({
    grant_type: z.literal('authorization_code'),
    client_id: z.string(),
    code: z.string(),
    code_verifier: z.string(),
    redirect_uri: z.string(),
  }),
  z.object({
    grant_type: z.literal('refresh_token'),
    client_id: z.string(),
    refresh_token: z.string(),
  }),
]);
type TokenRequest = z.infer<typeof tokenRequestSchema>;

/** Consent, token and revocation endpoints. Outlook rotates refresh tokens and Gmail does not. */
export function createOAuthRouter(provider: MailProvider, store: MailStore): Router {
  const codes = new Map<string, {grant: Grant; request: AuthorizationRequest}>();

  /** Consumes the code or the rotating refresh token of `request`. */
  function redeemGrant(request: TokenRequest): Grant | undefined {
    if (request.grant_type === 'refresh_token') {
      const grant = store.refreshTokens.get(request.refresh_token);
      if (provider === 'outlook') {
        store.refreshTokens.delete(request.refresh_token);
      }
      return grant;
    }
    const issued = codes.get(request.code);
    codes.delete(request.code);
    const challenge = createHash('sha256').update(request.code_verifier).digest('base64url');
    const isValid =
      issued?.request.code_challenge === challenge &&
      issued.request.client_id === request.client_id &&
      issued.request.redirect_uri === request.redirect_uri;
    return isValid ? issued.grant : undefined;
  }

  function issueToken(tokens: Map<string, Grant>, prefix: string, grant: Grant): string {
    const token = `${prefix}-${randomUUID()}`;
    tokens.set(token, grant);
    return token;
  }

  const router = Router().use(express.urlencoded());

  router.get('/authorize', (request, response) => {
    const {login_hint: address} = authorizationRequestSchema.parse(request.query);
    response.send(renderConsentPage(provider, address ?? `ruth@${provider}.example`));
  });

  router.post('/authorize', (request, response) => {
    const authorization = authorizationRequestSchema.parse(request.query);
    const form = consentFormSchema.parse(request.body);
    const redirectUrl = new URL(authorization.redirect_uri);
    redirectUrl.searchParams.set('state', authorization.state);
    if (form.decision === 'deny') {
      redirectUrl.searchParams.set('error', 'access_denied');
    } else {
      const account = store.getAccount(provider, form.address);
      if (form.sampleInbox && account.messages.length === 0) {
        fillSampleInbox(account);
      }
      const scope = authorization.scope
        .split(' ')
        .filter(scopeName => form.mailScope || !MAIL_SCOPE_PATTERN.test(scopeName))
        .join(' ');
      const code = randomUUID();
      codes.set(code, {grant: {account, scope}, request: authorization});
      redirectUrl.searchParams.set('code', code);
    }
    response.redirect(redirectUrl.href);
  });

  router.post('/token', (request, response) => {
    const tokenRequest = tokenRequestSchema.parse(request.body);
    const grant = redeemGrant(tokenRequest);
    if (!grant) {
      response.status(400).json({error: 'invalid_grant'});
      return;
    }
    const issuesRefreshToken =
      provider === 'outlook'
        ? grant.scope.includes('offline_access')
        : tokenRequest.grant_type === 'authorization_code';
    response.json({
      token_type: 'Bearer',
      expires_in: 3599,
      scope: grant.scope,
      access_token: issueToken(store.accessTokens, 'access', grant),
      ...(issuesRefreshToken && {refresh_token: issueToken(store.refreshTokens, 'refresh', grant)}),
    });
  });

  if (provider === 'gmail') {
    router.post('/revoke', (request, response) => {
      const {token} = z.object({token: z.string()}).parse(request.body);
      const grant = store.refreshTokens.get(token) ?? store.accessTokens.get(token);
      if (grant) {
        store.revokeGrants(grant.account);
      }
      response.status(grant ? 200 : 400).json(grant ? {} : {error: 'invalid_token'});
    });
  }

  return router;
}
