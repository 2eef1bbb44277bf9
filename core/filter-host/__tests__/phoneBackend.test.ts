import {HOUR_MS} from '../../time';
import {encodeJson} from '../../jsonBytes';
import {createPhoneBackend} from '../phoneBackend';

const CONFIG = {
  functions_url: 'https://functions.test',
  token_url: 'https://token.test',
  refresh_token: 'a+b/c',
};

function setUp() {
  const server = {now: 0, tokenStatus: 200, listStatus: 304, tokenRequests: [], authorizations: []};
  async function sendHttpRequest(request) {
    if (request.url !== CONFIG.token_url) {
      server.authorizations.push(request.headers.Authorization);
      return {status: server.listStatus, body: new Uint8Array()};
    }
    const tokenNumber = server.tokenRequests.push(request);
    return {
      status: server.tokenStatus,
      body: encodeJson({id_token: `token-${tokenNumber}`, expires_in: '3600'}),
    };
  }
  const backend = createPhoneBackend(CONFIG, sendHttpRequest, () => server.now);
  return {server, download: () => backend.downloadList('list-id')};
}

it('exchanges the refresh token once for concurrent and later requests', async () => {
  const {server, download} = setUp();

  await Promise.all([download(), download()]);
  await download();

  expect(server.tokenRequests.map(({body}) => body)).toEqual([
    'grant_type=refresh_token&refresh_token=a%2Bb%2Fc',
  ]);
});

it('replaces the ID token before it expires', async () => {
  const {server, download} = setUp();
  await download();

  server.now = HOUR_MS - 1;
  await download();

  expect(server.authorizations).toEqual(['Bearer token-1', 'Bearer token-2']);
});

it('replaces an ID token that the server refused', async () => {
  const {server, download} = setUp();
  server.listStatus = 401;
  await expect(download()).rejects.toThrow('401');

  server.listStatus = 304;
  await download();

  expect(server.authorizations).toEqual(['Bearer token-1', 'Bearer token-2']);
});

it('sends no request with a revoked refresh token', async () => {
  const {server, download} = setUp();
  server.tokenStatus = 400;

  await expect(download()).rejects.toThrow('The token endpoint answered HTTP 400');
  expect(server.authorizations).toEqual([]);
});
