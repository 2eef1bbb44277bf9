import {DEV_PORTS} from '../../../dev/ports';
import {LISTED_EXAMPLE_DOMAINS} from '../../../dev/sample-data/exampleDomains';
import {getFunctionUrl} from '../../../dev/testing/clients';
import {createTestUser} from '../../../dev/testing/users';
import {openBlocklist} from '../../blocklist/blocklist';
import {sendFetchRequest} from '../../blocklist/fetchHttpClient';
import {createPhoneBackend} from '../phoneBackend';

const AUTH_URL = `http://127.0.0.1:${DEV_PORTS.auth}`;

it('downloads the list with nothing but a refresh token', async () => {
  const {customToken} = await createTestUser();
  const signIn = await fetch(
    `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`,
    {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({token: customToken, returnSecureToken: true}),
    },
  );
  const config = {
    functions_url: getFunctionUrl('').replace(/\/$/, ''),
    token_url: `${AUTH_URL}/securetoken.googleapis.com/v1/token?key=emulator`,
    refresh_token: (await signIn.json()).refreshToken,
  };

  const bytes = await createPhoneBackend(config, sendFetchRequest, Date.now).downloadList(null);

  const [{domain, category}] = LISTED_EXAMPLE_DOMAINS;
  expect(openBlocklist(bytes).findHostCategory(domain, true)).toBe(category);
});
