import express from 'express';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {deliverMessage, MailStore} from '../../../../dev/mail-providers/mailStore';
import {createMailProvidersRouter} from '../../../../dev/mail-providers/router';
import {
  createLocalMailSettings,
  MAIL_PROVIDERS_PATH,
} from '../../../../dev/mail-providers/settings';
import {createAccessTokenSource} from '../providers/accessTokenSource';
import {createMailProviderAdapters} from '../providers/mailProviders';

export const PROVIDERS = ['gmail', 'outlook'];

/** Submits the consent form as a user would, and returns the redirect URL. */
export async function submitConsent({authorizationUrl}, form) {
  const response = await fetch(authorizationUrl, {
    method: 'POST',
    body: new URLSearchParams({decision: 'allow', mailScope: 'on', ...form}),
    redirect: 'manual',
  });
  return response.headers.get('Location');
}

/** Runs the local provider server on a free loopback port for the tests of one file. */
export function setUpProviderServer() {
  const store = new MailStore();
  const requests = [];
  let server;
  let settings;

  beforeAll(async () => {
    server = express()
      .use((request, _response, next) => {
        requests.push(request);
        next();
      })
      .use(MAIL_PROVIDERS_PATH, createMailProvidersRouter(store))
      .listen(0, '127.0.0.1');
    await once(server, 'listening');
    const serverUrl = `http://127.0.0.1:${server.address().port}`;
    settings = createLocalMailSettings(serverUrl, 'porchlight://oauth/test');
  });
  beforeEach(() => {
    requests.length = 0;
  });
  afterAll(async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  });

  function createAdapter(provider, openConsentPage) {
    const consent = {googleAuthorization: null, openSystemBrowser: openConsentPage};
    return createMailProviderAdapters(settings, consent, openConsentPage)[provider];
  }

  async function connectMailbox(provider, transportOptions = {}) {
    const address = `${randomUUID()}@${provider}.example`;
    const account = store.getAccount(provider, address);
    const adapter = createAdapter(provider, request => submitConsent(request, {address}));
    const grant = await adapter.authorizer.requestConsent(null);
    const savedRefreshTokens = [];
    const delaysMs = [];
    const tokenSource = createAccessTokenSource({
      authorizer: adapter.authorizer,
      account: {address, refreshToken: grant.refreshToken},
      accessToken: grant.accessToken,
      saveRefreshToken: async token => savedRefreshTokens.push(token),
    });
    const wait = async delayMs => delaysMs.push(delayMs);
    return {
      account,
      grant,
      savedRefreshTokens,
      delaysMs,
      authorizer: adapter.authorizer,
      client: adapter.createClient({tokenSource, wait, ...transportOptions}),
      deliver: (rawMessage, ageMs = 0) => deliverMessage(account, rawMessage, Date.now() - ageMs),
    };
  }

  return {store, requests, getSettings: () => settings, createAdapter, connectMailbox};
}
