import {z} from 'zod';

const resultSchema = z.enum(['pass', 'fail', 'none', 'unknown']);

export const authenticationSchema = z.object({
  spf: resultSchema,
  dkim: resultSchema,
  dmarc: resultSchema,
});

export type AuthenticationResult = z.infer<typeof resultSchema>;
export type Authentication = z.infer<typeof authenticationSchema>;

export const UNKNOWN_AUTHENTICATION: Authentication = {
  spf: 'unknown',
  dkim: 'unknown',
  dmarc: 'unknown',
};

const MICROSOFT_AUTHSERV_ID = 'mx.microsoft.com';

/** Reduces an RFC 8601 result keyword, such as `softfail` or `temperror`, to four values. */
export function toAuthenticationResult(keyword: string): AuthenticationResult {
  if (keyword === 'pass' || keyword === 'none') {
    return keyword;
  }
  return keyword === 'fail' || keyword === 'softfail' ? 'fail' : 'unknown';
}

/** Quoted strings and comments repeat sender-controlled text, which can contain `; dmarc=pass`. */
function removeCommentsAndQuotes(headerValue: string): string {
  let output = '';
  let commentDepth = 0;
  let isQuoted = false;
  for (let index = 0; index < headerValue.length; index++) {
    const character = headerValue.charAt(index);
    if (character === '\\') {
      index++;
    } else if (character === '"' && commentDepth === 0) {
      isQuoted = !isQuoted;
    } else if (character === '(' && !isQuoted) {
      commentDepth++;
    } else if (character === ')' && commentDepth > 0) {
      commentDepth--;
    } else if (!isQuoted && commentDepth === 0) {
      output += character;
    }
  }
  return output;
}

/**
 * Parses the topmost Authentication-Results header. A sender can add its own (RFC 8601 section
 * 7.1), so every result is `unknown` unless the header carries `authservId`. With `authservId`
 * `null`, any identifier is accepted.
 */
export function parseAuthenticationResults(
  headerValue: string,
  authservId: string | null,
): Authentication {
  const clauses = removeCommentsAndQuotes(headerValue.toLowerCase())
    .split(';')
    .map(clause => clause.trim());
  const [firstToken = ''] = (clauses[0] ?? '').split(/\s/);
  // Older Microsoft mail has no identifier and starts with its SPF result.
  const headerId = firstToken.startsWith('spf=') ? MICROSOFT_AUTHSERV_ID : firstToken;
  if (authservId !== null && headerId !== authservId) {
    return UNKNOWN_AUTHENTICATION;
  }

  function getResult(method: keyof Authentication): AuthenticationResult {
    const results = clauses
      .filter(clause => clause.startsWith(`${method}=`))
      .map(clause => toAuthenticationResult(clause.split(/[=\s]/)[1] ?? ''));
    // One valid DKIM signature among several is a pass.
    return method === 'dkim' && results.includes('pass') ? 'pass' : (results[0] ?? 'unknown');
  }

  return {spf: getResult('spf'), dkim: getResult('dkim'), dmarc: getResult('dmarc')};
}
