import {useEffect, useState} from 'react';
import {useServices} from './useRuntime';

/** Returns the time, renewed every `intervalMs` and when the app returns to the foreground. */
export function useNow(intervalMs: number): number {
  const {getNowMs, appState} = useServices();
  const [nowMs, setNowMs] = useState(getNowMs);
  useEffect(() => {
    const updateTime = (): void => setNowMs(getNowMs());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = appState.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState, getNowMs, intervalMs]);
  return nowMs;
}
