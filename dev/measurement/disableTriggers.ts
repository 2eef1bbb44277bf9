const EMULATOR_HUB_URL = 'http://127.0.0.1:4400';

/** For benchmarks. Deployed triggers run on other machines, but these would take the same cores. */
export async function disableTriggers(): Promise<void> {
  const url = `${EMULATOR_HUB_URL}/functions/disableBackgroundTriggers`;
  const {ok, status} = await fetch(url, {method: 'PUT'});
  if (!ok) throw new Error(`PUT ${url} answered with status ${status}`);
}
