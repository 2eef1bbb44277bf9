import {createSecureStoreStandIn} from '../../../../dev/stand-ins/secureStore';
import {getCredentialStore} from '../credentials';

const CREDENTIALS = {
  'mailbox-1': {
    provider: 'gmail',
    address: 'ruth@gmail.example',
    refreshToken: 'token',
    grantedAt: 1,
  },
};

let secureStore;
const openStore = (userId = 'ruth') => getCredentialStore({userId, services: {secureStore}});

beforeEach(async () => {
  secureStore = createSecureStoreStandIn();
  await openStore().update(() => CREDENTIALS);
});

it('reads the credentials after a restart', async () => {
  await expect(openStore().read()).resolves.toEqual(CREDENTIALS);
});

it("hides another user's credentials", async () => {
  await expect(openStore('anna').read()).resolves.toEqual({});
});

it('does not mistake a locked store for an empty one', async () => {
  const store = openStore();
  jest.spyOn(secureStore, 'getSecret').mockRejectedValueOnce(new Error('Device is locked'));

  await expect(store.read()).rejects.toThrow('Device is locked');
  await expect(store.read()).resolves.toEqual(CREDENTIALS);
});

it('stores nothing after sign-out, even for a refresh that ends late', async () => {
  const store = openStore();

  await store.destroy();
  await store.update(() => CREDENTIALS);

  await expect(secureStore.getSecret('mail-credentials')).resolves.toBeNull();
});
