import {extractLinks} from './extractLinks';

/** Rewrites each link in `text` so that no app makes it tappable: `hxxps://example[.]com`. */
export function defangLinks(text: string): string {
  let result = '';
  let copiedLength = 0;
  for (const {url, start, end} of extractLinks(text)) {
    result += text.slice(copiedLength, start) + url.replace(/http/gi, 'hxxp').replace(/\./g, '[.]');
    copiedLength = end;
  }
  return result + text.slice(copiedLength);
}
