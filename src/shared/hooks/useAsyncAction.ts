import {useRef, useState} from 'react';
import {logFailure} from '../../services/log';
import {showErrorBanner} from '../components/Banner';

export interface AsyncAction<Arguments extends unknown[]> {
  run: (...args: Arguments) => void;
  isPending: boolean;
}

/**
 * Starts `action` from an event handler and always reports its failure. Use it where every tap
 * counts, as on a switch or in a handler that several rows share.
 */
export function runUserAction(
  action: () => Promise<unknown>,
  onError: (error: unknown) => void = showErrorBanner,
): void {
  new Promise(resolve => resolve(action())).catch((error: unknown) => {
    logFailure('user_action_failed', error);
    onError(error);
  });
}

/** Like `runUserAction`, but it has a pending state and ignores a tap while `action` runs. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  onError: (error: unknown) => void = showErrorBanner,
): AsyncAction<Arguments> {
  const [isPending, setIsPending] = useState(false);
  // State lags by a render, so a double tap would pass a check of `isPending`.
  const isRunning = useRef(false);

  function run(...args: Arguments): void {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    runUserAction(async () => {
      try {
        await action(...args);
      } finally {
        isRunning.current = false;
        setIsPending(false);
      }
    }, onError);
  }

  return {run, isPending};
}
