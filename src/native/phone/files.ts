import {requireNativeModule} from 'expo';
import {getDocumentAsync} from 'expo-document-picker';
import {Directory, File, Paths} from 'expo-file-system';
import Share, {type ShareOptions} from 'react-native-share';
import type {Files, PickedFile, PrivateDirectory, SharedFile, ShareResult} from '../files';

async function pickFile(maxBytes: number): Promise<PickedFile> {
  // Exports such as .2fas have no registered MIME type, so the picker cannot filter by type.
  const result = await getDocumentAsync({type: '*/*', copyToCacheDirectory: true});
  const asset = result.assets?.[0];
  if (!asset) {
    return {status: 'cancelled'};
  }
  const cachedCopy = new File(asset.uri);
  try {
    return cachedCopy.size > maxBytes
      ? {status: 'too_large'}
      : {status: 'picked', bytes: await cachedCopy.bytes()};
  } finally {
    // The copy can hold secrets in plain text.
    cachedCopy.delete();
  }
}

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  const result = await Share.open({...options, failOnCancel: false});
  return result.success ? 'shared' : 'cancelled';
}

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

async function shareFile({name, mimeType, text}: SharedFile): Promise<ShareResult> {
  // The file stays in the cache: on Android the sheet resolves before the receiver has read it.
  const file = new File(getShareDirectory(), name);
  file.create({intermediates: true, overwrite: true});
  file.write(text);
  return openShareSheet({url: file.uri, type: mimeType});
}

function deleteSharedFiles(): void {
  const directory = getShareDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

export function createPhoneFiles(): Files {
  return {
    privateDirectory: requireNativeModule<PrivateDirectory>('PrivateDirectory'),
    pickFile,
    shareFile,
    deleteSharedFiles: () => Promise.resolve().then(deleteSharedFiles),
    shareText: text => openShareSheet({message: text}),
  };
}
