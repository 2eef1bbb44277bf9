import {parseAuthenticationResults} from '../authentication';

describe('parseAuthenticationResults', () => {
  it.each([
    [
      'mx.google.com',
      'mx.google.com; dkim=pass header.i=@a.example; spf=softfail (a; b); dmarc=fail (p=NONE)',
    ],
    [
      'mx.microsoft.com',
      'mx.microsoft.com 1; spf=fail; dkim=fail; dkim=pass; dmarc=fail action=none',
    ],
    [
      'mx.microsoft.com',
      'spf=fail (sender IP is 192.0.2.1) smtp.mailfrom=a.example; dkim=pass (verified);dmarc=fail',
    ],
  ])('reads the results of %s', (authservId, headerValue) => {
    expect(parseAuthenticationResults(headerValue, authservId)).toEqual({
      spf: 'fail',
      dkim: 'pass',
      dmarc: 'fail',
    });
  });

  it.each(['mx.google.com.evil.example; dmarc=pass', 'spf=pass; dmarc=pass'])(
    'ignores "%s" in Gmail',
    headerValue => {
      expect(parseAuthenticationResults(headerValue, 'mx.google.com').dmarc).toBe('unknown');
    },
  );

  it.each(['(a; dmarc=pass )', 'smtp.mailfrom="a; dmarc=pass "@a.example'])(
    'ignores a result inside %s',
    injection => {
      const headerValue = `mx.google.com; spf=pass ${injection}; dmarc=fail`;

      expect(parseAuthenticationResults(headerValue, 'mx.google.com').dmarc).toBe('fail');
    },
  );
});
