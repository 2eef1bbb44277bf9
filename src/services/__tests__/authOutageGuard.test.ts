import {installAuthOutageGuard} from '../authOutageGuard';

const LOOKUP_URL = 'https://identitytoolkit.googleapis.com/v1/accounts:lookup?key=key';
const TOKEN_URL = 'https://securetoken.googleapis.com/v1/token?key=key';

const sendRequest = jest.spyOn(globalThis, 'fetch').mockImplementation();
installAuthOutageGuard();

function fetchWithStatus(url: string, status: number) {
  sendRequest.mockResolvedValue(new Response('{}', {status}));
  return fetch(url);
}

it.each([
  [503, LOOKUP_URL],
  [429, TOKEN_URL],
])('turns a %i from %s into a network error', async (status, url) => {
  await expect(fetchWithStatus(url, status)).rejects.toThrow(TypeError);
});

it.each([
  [200, LOOKUP_URL],
  [400, TOKEN_URL],
  [503, 'https://functions.example/checkUrl'],
])('passes on a %i from %s', async (status, url) => {
  expect(await fetchWithStatus(url, status)).toMatchObject({status});
});
