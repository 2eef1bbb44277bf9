import {createProblemNotification} from './notifications';
import {listProblems} from './sessionStatus';
import {STATE_FILE, writeJsonFile, type TunnelState} from './tunnelFiles';
import type {TunnelHost} from './tunnelHost';

/**
 * Returns a function that stores a state if it differs from the last one, and notifies the user of
 * each problem that is new. It never rejects: a full disk must not stop the tunnel.
 */
export function createStatePublisher(
  host: TunnelHost,
  storedState: TunnelState,
): (state: TunnelState) => Promise<void> {
  let storedJson = JSON.stringify(storedState);
  let knownProblems = listProblems(storedState);

  return async state => {
    const problems = listProblems(state);
    for (const problem of problems.filter(candidate => !knownProblems.includes(candidate))) {
      host.showNotification(createProblemNotification(problem));
    }
    knownProblems = problems;

    const json = JSON.stringify(state);
    if (json === storedJson) return;
    try {
      await writeJsonFile(host, STATE_FILE, state);
      storedJson = json;
    } catch (error) {
      host.logError('state_write_failed', error);
    }
  };
}
