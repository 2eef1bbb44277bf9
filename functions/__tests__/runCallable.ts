/**
 * Runs an entry point with all its guards in this process, as `client` or signed out. The functions
 * emulator would start a process for each function that is called.
 */
export async function runCallable(entryPoint, client, data) {
  const headers = client ? {authorization: `Bearer ${await client.getIdToken()}`} : {};
  const rawBody = Buffer.from(JSON.stringify({data}));
  return entryPoint.run({data, rawRequest: {rawBody, socket: {}, get: name => headers[name]}});
}
