import {createMailSettings} from '../../../../config/mailProviders';
import {PROVIDERS, setUpProviderServer, submitConsent} from '../../__tests__/providerServer';
import {createMailProviderAdapters} from '../mailProviders';
import {createPlayServicesAuthorizer} from '../playServicesAuthorizer';

const {store, requests, getSettings, createAdapter, connectMailbox} = setUpProviderServer();
const address = 'ruth@mail.example';

describe.each(PROVIDERS)('%s consent', provider => {
  const requestConsent = openPage =>
    createAdapter(provider, openPage).authorizer.requestConsent(null);

  it('exchanges the code for tokens', async () => {
    const grant = await requestConsent(request => submitConsent(request, {address}));

    expect(store.accessTokens.get(grant.accessToken).account.address).toBe(address);
    expect(store.refreshTokens.has(grant.refreshToken)).toBe(true);
  });

  it('resolves to null when the user closes the page', async () => {
    await expect(requestConsent(async () => null)).resolves.toBeNull();
  });

  it.each([
    ['denies consent', {decision: 'deny'}],
    ['withholds the mail scope', {mailScope: ''}],
  ])('throws consent_denied when the user %s', async (_name, form) => {
    const consent = requestConsent(request => submitConsent(request, {address, ...form}));

    await expect(consent).rejects.toMatchObject({kind: 'consent_denied'});
  });

  it('does not redeem a code that arrives with another state', async () => {
    const consent = requestConsent(async request =>
      (await submitConsent(request, {address})).replace('state=', 'state=x'),
    );

    await expect(consent).rejects.toThrow('state differs');
    expect(requests.filter(({originalUrl}) => originalUrl.endsWith('/token'))).toEqual([]);
  });

  it('cannot redeem a code that was issued for another PKCE challenge', async () => {
    const consent = requestConsent(({authorizationUrl}) => {
      const url = new URL(authorizationUrl);
      url.searchParams.set('code_challenge', 'a'.repeat(43));
      return submitConsent({authorizationUrl: url.href}, {address});
    });

    await expect(consent).rejects.toThrow('invalid_grant');
  });

  it('shares one refresh between concurrent requests after a 401', async () => {
    const {account, client} = await connectMailbox(provider);
    store.expireAccessTokens(account);
    requests.length = 0;

    await Promise.all([client.getAddress(), client.getAddress(), client.getAddress()]);

    expect(requests.filter(({originalUrl}) => originalUrl.endsWith('/token'))).toHaveLength(1);
  });

  it('throws access_expired once the grant has lapsed', async () => {
    const {account, client} = await connectMailbox(provider);
    store.revokeGrants(account);

    await expect(client.getAddress()).rejects.toMatchObject({kind: 'access_expired'});
  });
});

it('opens Google in the system browser and Microsoft in the embedded page', async () => {
  const openSystemBrowser = jest.fn(async () => null);
  const openEmbeddedPage = jest.fn(async () => null);
  const consent = {openSystemBrowser, googleAuthorization: null};
  const adapters = createMailProviderAdapters(getSettings(), consent, openEmbeddedPage);

  await adapters.gmail.authorizer.requestConsent(null);
  await adapters.outlook.authorizer.requestConsent(null);

  expect(openSystemBrowser.mock.calls).toMatchObject([
    [{authorizationUrl: expect.stringContaining('/gmail/')}],
  ]);
  expect(openEmbeddedPage.mock.calls).toMatchObject([
    [{authorizationUrl: expect.stringContaining('/outlook/')}],
  ]);
});

it('derives the iOS redirect URI from the Google client id', () => {
  const {gmail} = createMailSettings({googleClientId: '12-ab.apps.googleusercontent.com'});

  expect(gmail.redirectUri).toBe('com.googleusercontent.apps.12-ab:/oauth2redirect');
});

it('saves each rotated Outlook refresh token and uses the latest', async () => {
  const {account, client, savedRefreshTokens} = await connectMailbox('outlook');

  for (let refreshCount = 0; refreshCount < 2; refreshCount++) {
    store.expireAccessTokens(account);
    await client.getAddress();
  }

  expect(savedRefreshTokens.map(token => store.refreshTokens.has(token))).toEqual([false, true]);
});

it('revokes a Gmail grant, also a second time', async () => {
  const {account, authorizer, grant} = await connectMailbox('gmail');

  await authorizer.revokeGrant({address, refreshToken: grant.refreshToken});
  await authorizer.revokeGrant({address, refreshToken: grant.refreshToken});

  expect(store.listRefreshTokens(account)).toEqual([]);
});

describe('Play services', () => {
  const account = {address, refreshToken: null};

  function createAuthorizer(authorize) {
    const googleAuthorization = {
      authorize: jest.fn(authorize),
      clearToken: jest.fn(async () => {}),
    };
    return {googleAuthorization, ...createPlayServicesAuthorizer(googleAuthorization, 'mail')};
  }

  it('clears a rejected token and authorizes the account without a dialog', async () => {
    const {refreshGrant, googleAuthorization} = createAuthorizer(async () => ({
      accessToken: 'new',
      grantedScopes: ['mail'],
    }));

    await expect(refreshGrant(account, 'old')).resolves.toMatchObject({accessToken: 'new'});
    expect(googleAuthorization.clearToken).toHaveBeenCalledWith('old');
    expect(googleAuthorization.authorize).toHaveBeenCalledWith({
      scope: 'mail',
      address,
      isInteractive: false,
    });
  });

  it('throws access_expired when a refresh needs consent', async () => {
    const {refreshGrant} = createAuthorizer(async () => null);

    await expect(refreshGrant(account, null)).rejects.toMatchObject({kind: 'access_expired'});
  });

  it('does not treat a failure of Play services as a lapsed grant', async () => {
    const {refreshGrant} = createAuthorizer(() => Promise.reject(new Error('7: NETWORK_ERROR')));

    await expect(refreshGrant(account, null)).rejects.toMatchObject({kind: 'provider'});
  });

  it('throws consent_denied when the user withholds the scope', async () => {
    const {requestConsent} = createAuthorizer(async () => ({
      accessToken: 'new',
      grantedScopes: [],
    }));

    await expect(requestConsent(null)).rejects.toMatchObject({kind: 'consent_denied'});
  });
});
