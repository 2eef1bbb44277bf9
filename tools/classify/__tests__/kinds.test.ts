import {MAX_MESSAGE_LENGTH} from '@porchlight/core/messages/messageVerdict';
import {classifyInput as classifyHostRecord} from '../kinds/hosts';
import {classifyInput as classifyLinkRecord} from '../kinds/links';

it('reports the riskiest of several links', () => {
  expect(classifyLinkRecord({url: 'usps.com/track paypa1.example'}).risk).toBe('high');
});

it('ignores punctuation after a download link', () => {
  expect(classifyLinkRecord({url: 'files.example/a.apk!'}).reasons).toEqual([
    'executable_download',
  ]);
});

it('refuses a url over the length limit', () => {
  const url = `example.com/${'a'.repeat(MAX_MESSAGE_LENGTH)}`;

  expect(() => classifyLinkRecord({url})).toThrow(/Too big/);
});

it('reads a defanged host', () => {
  expect(classifyHostRecord({host: 'hsbc-verify[.]test'}).risk).toBe('high');
});
