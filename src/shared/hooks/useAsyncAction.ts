import {useRef, useState} from 'react';
import {logFailure} from '../../services/log';
import {showErrorBanner} from '../components/Banner';

export interface AsyncAction<Arguments extends unknown[]> {
  run: (...args: Arguments) => void;
  isPending: boolean;
}

/** Runs `action` from an event handler, one run at a time, and always reports its failure. */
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
    action(...args)
      .catch((error: unknown) => {
        logFailure('user_action_failed', error);
        onError(error);
      })
      .finally(() => {
        isRunning.current = false;
        setIsPending(false);
      });
  }

  return {run, isPending};
}
