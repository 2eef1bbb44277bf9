import {useIsFocused} from '@react-navigation/native';
import {useStore} from 'zustand';
import {useServices} from './useRuntime';

/** True while the calling screen has the focus and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const {isForeground} = useStore(useServices().appState);
  return isFocused && isForeground;
}
