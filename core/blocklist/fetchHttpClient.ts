import type {HttpRequest, HttpResponse} from './backendClient';

/** `SendHttpRequest` for hosts that have `fetch`: Node, browsers and React Native. */
export async function sendFetchRequest(request: HttpRequest): Promise<HttpResponse> {
  const {url, method, headers, body, timeoutMs} = request;
  // React Native has no AbortSignal.timeout.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {method, headers, body, signal: controller.signal});
    return {status: response.status, body: new Uint8Array(await response.arrayBuffer())};
  } finally {
    clearTimeout(timer);
  }
}
