import {createStore, type StoreApi} from 'zustand';
import type {Files, PrivateDirectory, SharedFile, ShareResult} from '../../src/native/files';
import {createMemoryStorage, type KeyValueStorage} from './keyValueStorage';

interface FilesControls {
  /** What the picker returns. Null makes the user cancel it. */
  fileToPick: Uint8Array | null;
  shareResult: ShareResult;
  isDiskFull: boolean;
  sharedFile: SharedFile | null;
  sharedText: string | null;
}

export interface FilesStandIn extends Files {
  controls: StoreApi<FilesControls>;
}

function getStorageKey(name: string): string {
  return `stand-in/files/${name}`;
}

function createDirectory(storage: KeyValueStorage, isDiskFull: () => boolean): PrivateDirectory {
  return {
    readText: name => Promise.resolve(storage.getItem(getStorageKey(name))),

    writeText(name, text) {
      storage.setItem(getStorageKey(name), isDiskFull() ? text.slice(0, text.length / 2) : text);
      return isDiskFull() ? Promise.reject(new Error(`ENOSPC: ${name}`)) : Promise.resolve();
    },

    renameFile(sourceName, targetName) {
      const text = storage.getItem(getStorageKey(sourceName));
      if (text === null) {
        return Promise.reject(new Error(`ENOENT: ${sourceName}`));
      }
      storage.setItem(getStorageKey(targetName), text);
      storage.removeItem(getStorageKey(sourceName));
      return Promise.resolve();
    },
  };
}

export function createFilesStandIn(storage = createMemoryStorage()): FilesStandIn {
  const controls = createStore<FilesControls>(() => ({
    fileToPick: null,
    shareResult: 'shared',
    isDiskFull: false,
    sharedFile: null,
    sharedText: null,
  }));

  function shareContent(content: Partial<FilesControls>): Promise<ShareResult> {
    const {shareResult} = controls.getState();
    if (shareResult === 'shared') {
      controls.setState(content);
    }
    return Promise.resolve(shareResult);
  }

  return {
    controls,
    privateDirectory: createDirectory(storage, () => controls.getState().isDiskFull),
    pickFile(maxBytes) {
      const bytes = controls.getState().fileToPick;
      if (!bytes) {
        return Promise.resolve({status: 'cancelled'});
      }
      return Promise.resolve(
        bytes.length > maxBytes ? {status: 'too_large'} : {status: 'picked', bytes},
      );
    },
    shareFile: sharedFile => shareContent({sharedFile}),
    deleteSharedFiles: () => Promise.resolve(controls.setState({sharedFile: null})),
    shareText: sharedText => shareContent({sharedText}),
  };
}
