/** The two requests with which Firebase Auth verifies a stored sign-in. */
const VERIFICATION_URL =
  /\/(identitytoolkit\.googleapis\.com\/v1\/accounts:lookup|securetoken\.googleapis\.com\/v1\/token)\?/;

/** The status of a revoked token, and of a disabled or deleted user. */
const REFUSAL_STATUS = 400;

let isInstalled = false;

/**
 * At start-up the Auth SDK discards the stored sign-in after any failure but a network error, so a
 * 503 or 429 would sign the user out, stop the tunnel and erase the queue. The SDK has no option for
 * this and no transport but the global `fetch`, so such a response becomes a network error there.
 */
export function installAuthOutageGuard(): void {
  if (isInstalled) {
    return;
  }
  isInstalled = true;
  const sendRequest = globalThis.fetch.bind(globalThis);
  globalThis.fetch = async (input, options) => {
    const response = await sendRequest(input, options);
    const isVerification = typeof input === 'string' && VERIFICATION_URL.test(input);
    if (isVerification && !response.ok && response.status !== REFUSAL_STATUS) {
      throw new TypeError(`Firebase Auth answered with status ${response.status}`);
    }
    return response;
  };
}
