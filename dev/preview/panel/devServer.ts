import {DEV_SERVER_URL} from '../../stand-ins/emulatorBackend';

/** GETs `path` from the development server, or POSTs `body` to it, also while the phone is offline. */
export async function requestDevServer<Response>(path: string, body?: object): Promise<Response> {
  const response = await window.parent.fetch(
    DEV_SERVER_URL + path,
    body && {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) {
    throw new Error(`${path} answered ${response.status}: ${await response.text()}`);
  }
  return (await response.json()) as Response;
}
