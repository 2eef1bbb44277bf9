import type {EmailSignal} from './emailVerdict';
import type {EmailAttachment} from './parseEmail';

const EXECUTABLE_EXTENSION =
  /^(?:exe|scr|pif|com|bat|cmd|msi|msix|appx|cpl|dll|hta|jar|jse?|vb[se]|ws[fh]|ps1|lnk|url|reg|chm|apk|xapk|mobileconfig|iso|img|vhdx?|one|xll|iqy)$/;
const WEB_PAGE_EXTENSION = /^(?:[sx]?html?|mht(?:ml)?|svg)$/;
const MACRO_EXTENSION = /^(?:docm|dotm|xlsm|xltm|xlam|xlsb|pptm|ppam)$/;
const ARCHIVE_EXTENSION = /^(?:zip|rar|r\d\d|7z|ace|arj|cab|lzh|z|gz|tar|tgz|xz|uue)$/;
const DOCUMENT_EXTENSION = /^(?:pdf|docx?|xlsx?|pptx?|rtf|txt|jpe?g|png|gif|mp[34]|wav)$/;
const EXECUTABLE_MIME_TYPE =
  /^application\/(?:x-msdownload|x-msdos-program|x-dosexec|x-ms-shortcut|hta|java-archive|vnd\.android\.package-archive|vnd\.microsoft\.portable-executable)$/;
const DIRECTION_OVERRIDE = /[\u202d\u202e]/;

const SNIFF_BYTE_COUNT = 64;
/** Hexadecimal signatures of PE, ELF, Mach-O, Dalvik and Windows shortcut files. */
const EXECUTABLE_SIGNATURE = /^(?:4d5a..00|7f454c46|c[ef]faedfe|6465780a|4c00000001140200)/;
/** Hexadecimal signatures of RAR, 7z and Cabinet files. ZIP is absent because Office files are ZIP. */
const ARCHIVE_SIGNATURE = /^(?:526172211a07|377abcaf271c|4d534346)/;
const HTML_SIGNATURE = /^\s*<(?:!doctype html|html|script)/i;

function classifyAttachment({
  fileName,
  mimeType,
  content,
  isEmbedded,
}: EmailAttachment): EmailSignal | null {
  const leadingBytes = Array.from(content.subarray(0, SNIFF_BYTE_COUNT));
  const leadingHex = leadingBytes.map(byte => byte.toString(16).padStart(2, '0')).join('');
  // Windows ignores trailing dots and spaces in a file name.
  const nameParts = fileName
    .toLowerCase()
    .split('.')
    .map(part => part.trim())
    .filter(Boolean);
  const [extension = '', innerExtension = ''] = nameParts.slice(1).reverse();
  const isExecutableName = EXECUTABLE_EXTENSION.test(extension);
  const isWebPageName = WEB_PAGE_EXTENSION.test(extension);

  const hasDoubleExtension =
    DOCUMENT_EXTENSION.test(innerExtension) && (isExecutableName || isWebPageName);
  // Report generators commonly save HTML tables as .xls and .doc, so only .pdf is checked for HTML.
  const hasMismatchedContent =
    (EXECUTABLE_SIGNATURE.test(leadingHex) && !isExecutableName) ||
    (ARCHIVE_SIGNATURE.test(leadingHex) && DOCUMENT_EXTENSION.test(extension)) ||
    (extension === 'pdf' && HTML_SIGNATURE.test(String.fromCharCode(...leadingBytes)));

  if (hasDoubleExtension || hasMismatchedContent || DIRECTION_OVERRIDE.test(fileName)) {
    return 'disguised_attachment';
  }
  if (isExecutableName || EXECUTABLE_MIME_TYPE.test(mimeType)) {
    return 'executable_attachment';
  }
  // Apple Mail stores the body text that follows an attachment as ATT00001.htm.
  if (isWebPageName && !isEmbedded && !/^att\d{5}\.htm$/i.test(fileName)) {
    return 'web_page_attachment';
  }
  if (MACRO_EXTENSION.test(extension)) {
    return 'macro_attachment';
  }
  return ARCHIVE_EXTENSION.test(extension) ? 'archive_attachment' : null;
}

export function findAttachmentSignals(attachments: readonly EmailAttachment[]): EmailSignal[] {
  return [...new Set(attachments.flatMap(attachment => classifyAttachment(attachment) ?? []))];
}
