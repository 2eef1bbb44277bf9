import {createDraft, OTHER_SECRET, SECRET} from '@porchlight/core/otp/__tests__/fixtures';
import {createStore} from 'zustand';
import {createFilesStandIn} from '../../../../dev/stand-ins/files';
import {createMemoryStorage} from '../../../../dev/stand-ins/keyValueStorage';
import {createSecureStoreStandIn} from '../../../../dev/stand-ins/secureStore';
import {addAccounts, deleteAccount, renameAccount} from '../accountChanges';
import {getVault, VaultUnreadableError} from '../vault';
import {readArchivedAccounts, VAULT_FILE_NAME} from '../vaultStorage';

const SHOP = createDraft();
const BANK = createDraft({issuer: 'Bank', secret_enc: OTHER_SECRET});

/** Starts the app on a phone whose disk and keychain are `storedValues`. */
function startApp(storedValues = new Map()) {
  const storage = createMemoryStorage(storedValues);
  const clock = {nowMs: 1_000_000};
  const services = {
    crypto,
    getNowMs: () => clock.nowMs,
    appState: createStore(() => ({isForeground: true})),
    files: createFilesStandIn(storage),
    secureStore: createSecureStoreStandIn(storage),
  };
  return {services, clock, storedValues, vault: getVault(services)};
}

async function startAppWithAccounts(drafts) {
  const {services, storedValues} = startApp();
  await addAccounts(services, drafts);
  return startApp(storedValues);
}

async function readIssuersAfterRestart(storedValues) {
  const accounts = await startApp(storedValues).vault.unlock();
  return accounts.map(account => account.issuer);
}

function readVaultText({files}) {
  return files.privateDirectory.readText(VAULT_FILE_NAME);
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

describe('storage', () => {
  it('keeps additions, renames and deletions across a restart', async () => {
    const {services, vault, storedValues} = await startAppWithAccounts([SHOP, BANK]);
    const [shop, bank] = await vault.unlock();

    await renameAccount(services, shop.id, {issuer: 'Garden Shop', account: 'ann'});
    await deleteAccount(services, bank.id);

    expect(await readIssuersAfterRestart(storedValues)).toEqual(['Garden Shop']);
  });

  it('stores no secret or name in plain text', async () => {
    const {storedValues} = await startAppWithAccounts([createDraft({issuer: 'Garden Shop'})]);

    expect([...storedValues].join()).not.toMatch(new RegExp(`${SECRET}|Garden Shop`));
  });

  it('loses neither of two concurrent additions', async () => {
    const {services, storedValues} = startApp();

    await Promise.all([addAccounts(services, [SHOP]), addAccounts(services, [BANK])]);

    expect(await readIssuersAfterRestart(storedValues)).toEqual(['Shop', 'Bank']);
  });

  it('does not show an account that could not be saved', async () => {
    const {services, vault} = await startAppWithAccounts([SHOP]);
    services.files.controls.setState({isDiskFull: true});

    await expect(addAccounts(services, [BANK])).rejects.toThrow('ENOSPC');

    expect(vault.getState().accounts).toMatchObject([SHOP]);
  });

  it('keeps the previous file when the disk silently corrupts a write', async () => {
    const {services, storedValues} = await startAppWithAccounts([SHOP]);
    const {privateDirectory} = services.files;
    const {writeText} = privateDirectory;
    privateDirectory.writeText = (name, text) => writeText(name, text.slice(1));

    await expect(addAccounts(services, [BANK])).rejects.toThrow('differs');

    expect(await readIssuersAfterRestart(storedValues)).toEqual(['Shop']);
  });

  it('refuses more than 5,000 accounts', async () => {
    const drafts = Array.from({length: 5001}, (_, index) => createDraft({period: index + 1}));

    await expect(addAccounts(startApp().services, drafts)).rejects.toMatchObject({
      reason: 'too_many_accounts',
    });
  });
});

describe('an interrupted write', () => {
  /** Returns what the disk holds before, halfway through and after each write of `operation`. */
  async function captureDiskStates({storedValues}, operation) {
    const diskStates = [new Map(storedValues)];
    const {set, delete: remove} = Map.prototype;
    storedValues.set = (key, value) => {
      // Only a plain write can be torn; the OS makes a rename and a keychain write atomic.
      if (key.endsWith('.tmp')) {
        diskStates.push(new Map(storedValues).set(key, value.slice(0, value.length / 2)));
      }
      diskStates.push(new Map(set.call(storedValues, key, value)));
    };
    storedValues.delete = key => {
      remove.call(storedValues, key);
      diskStates.push(new Map(storedValues));
    };
    await operation();
    return diskStates;
  }

  it.each([
    ['the first account', [], ['', 'Bank']],
    ['a later account', [SHOP], ['Shop', 'Shop,Bank']],
  ])('of %s leaves the old or the new list, and can be repeated', async (_, saved, expected) => {
    const app = saved.length > 0 ? await startAppWithAccounts(saved) : startApp();

    const diskStates = await captureDiskStates(app, () => addAccounts(app.services, [BANK]));

    const outcomes = new Set();
    for (const diskState of diskStates) {
      outcomes.add((await readIssuersAfterRestart(diskState)).join());
      await addAccounts(startApp(diskState).services, [BANK]);
      expect((await readIssuersAfterRestart(diskState)).join()).toBe(expected[1]);
    }
    expect([...outcomes]).toEqual(expected);
  });
});

describe('the lock', () => {
  it.each(['cancelled', 'locked_out'])('stays locked when the prompt is %s', async failure => {
    const {services, vault} = await startAppWithAccounts([SHOP]);
    services.secureStore.controls.setState({promptResult: failure});

    await expect(vault.unlock()).rejects.toMatchObject({reason: failure});

    expect(vault.getState()).toEqual({status: 'locked', failure});
  });

  it('prompts once for concurrent unlocks', async () => {
    const {services, vault} = await startAppWithAccounts([SHOP]);

    await Promise.all([vault.unlock(), vault.unlock()]);

    expect(services.secureStore.controls.getState().promptCount).toBe(1);
  });

  it('locks when the app leaves the foreground', async () => {
    const {services, vault} = await startAppWithAccounts([SHOP]);
    await vault.unlock();

    services.appState.setState({isForeground: false});

    expect(vault.getState()).toEqual({status: 'locked', failure: null});
  });

  it('stays locked when a write finishes after the user has left', async () => {
    const {services, vault, storedValues} = await startAppWithAccounts([SHOP]);
    await vault.unlock();

    await vault.update(() => {
      services.appState.setState({isForeground: false});
      return [];
    });

    expect(vault.getState().status).toBe('locked');
    expect(await readIssuersAfterRestart(storedValues)).toEqual([]);
  });

  it.each([
    [100, 'unlocked'],
    [60_000, 'locked'],
  ])('%i ms after an unlock in the background, resumes %s', async (delayMs, expected) => {
    const {services, vault, clock} = await startAppWithAccounts([SHOP]);
    services.appState.setState({isForeground: false});
    await vault.unlock();

    clock.nowMs += delayMs;
    services.appState.setState({isForeground: true});

    expect(vault.getState().status).toBe(expected);
  });

  it('stores nothing on a phone without a screen lock', async () => {
    const {services, vault, storedValues} = startApp();
    services.secureStore.controls.setState({hasScreenLock: false});

    await expect(addAccounts(services, [SHOP])).rejects.toMatchObject({reason: 'no_screen_lock'});

    expect(vault.getState().status).toBe('no_screen_lock');
    expect(storedValues.size).toBe(0);
  });
});

describe('an unreadable vault', () => {
  const editFile = getText => async services =>
    services.files.privateDirectory.writeText(
      VAULT_FILE_NAME,
      getText(await readVaultText(services)),
    );

  function destroyKey({secureStore}) {
    secureStore.controls.setState({hasScreenLock: false});
    secureStore.controls.setState({hasScreenLock: true});
  }

  it.each([
    ['its key is gone', destroyKey],
    ['it is empty', editFile(() => '')],
    ['it is truncated', editFile(text => text.slice(0, -10))],
    ['it is altered', editFile(text => text.replace('"ciphertext":"', '"ciphertext":"AAAA'))],
    ['a later release wrote it', editFile(text => text.replace('"version":1', '"version":2'))],
  ])('is never overwritten when %s', async (_, corruptVault) => {
    const {services, vault, storedValues} = await startAppWithAccounts([SHOP]);
    await corruptVault(services);
    const valuesBefore = new Map(storedValues);

    await expect(addAccounts(services, [BANK])).rejects.toThrow(VaultUnreadableError);

    expect(vault.getState().status).toBe('unreadable');
    expect(storedValues).toEqual(valuesBefore);
  });

  it('opens on a retry after a temporary read error', async () => {
    const {services, vault} = await startAppWithAccounts([SHOP]);
    jest.spyOn(services.files.privateDirectory, 'readText').mockRejectedValueOnce(new Error('EIO'));
    await expect(vault.unlock()).rejects.toThrow(VaultUnreadableError);

    expect(await vault.unlock()).toMatchObject([SHOP]);
  });

  it('is kept when the user starts a new list', async () => {
    const {services, vault, storedValues} = await startAppWithAccounts([SHOP]);
    const previousText = await readVaultText(services);
    destroyKey(services);
    await expect(vault.unlock()).rejects.toThrow(VaultUnreadableError);

    await vault.archiveUnreadable();
    await addAccounts(services, [BANK]);

    expect([...storedValues.values()]).toContain(previousText);
    expect(await readIssuersAfterRestart(storedValues)).toEqual(['Bank']);
  });

  it('can be recovered from the archive if the failure was temporary', async () => {
    const {services, vault} = await startAppWithAccounts([SHOP]);
    jest.spyOn(services.secureStore, 'getProtectedSecret').mockRejectedValueOnce(new Error('EIO'));
    await expect(vault.unlock()).rejects.toThrow(VaultUnreadableError);
    await vault.archiveUnreadable();
    await addAccounts(services, [BANK]);

    expect(await readArchivedAccounts(services)).toMatchObject([SHOP]);
  });

  it('does not archive a readable vault', async () => {
    const {vault} = await startAppWithAccounts([SHOP]);

    await expect(vault.archiveUnreadable()).rejects.toThrow('Expected an unreadable vault');
  });
});
