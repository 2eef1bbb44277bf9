import {parseWordSet} from './wordSet';

/** Programs, installers and scripts that run when they are opened. */
const EXECUTABLE_EXTENSIONS = parseWordSet(`
  apk apks appx bat cmd cpl dmg exe hta ipa jar jse lnk mobileconfig msi msix pif pkg ps1 scr vbe
  vbs wsf xapk
`);
/** Common as web resources or archives, so they count only behind a decoy extension. */
const DISGUISED_ONLY_EXTENSIONS = parseWordSet('com img iso js');
const DECOY_EXTENSIONS = parseWordSet(
  'avi csv doc docx gif jpeg jpg mov mp3 mp4 pdf png ppt pptx rtf txt xls xlsx',
);

export interface ExecutableFile {
  extension: string;
  hasDoubleExtension: boolean;
}

/** Recognizes an executable by the end of a canonical URL `path`. */
export function findExecutableFile(path: string): ExecutableFile | null {
  const fileName = path.slice(path.lastIndexOf('/') + 1).toLowerCase();
  const extensions = fileName.replace(/%20|_/g, '').split('.').slice(1).filter(Boolean);
  const extension = extensions.pop() ?? '';
  const hasDoubleExtension = DECOY_EXTENSIONS.has(extensions.pop() ?? '');
  const isExecutable =
    EXECUTABLE_EXTENSIONS.has(extension) ||
    (hasDoubleExtension && DISGUISED_ONLY_EXTENSIONS.has(extension));
  return isExecutable ? {extension, hasDoubleExtension} : null;
}
