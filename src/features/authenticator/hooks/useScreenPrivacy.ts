import {createSerialQueue} from '@porchlight/core/serialQueue';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import type {ScreenPrivacy} from '../../../native/screenPrivacy';
import {runDetached} from '../../../services/log';
import {memoizeByObject} from '../../../services/memoize';
import type {Unsubscribe} from '../../../services/store';
import {useServices} from '../../../shared/hooks/useRuntime';

/** Counts holders, so that moving between two private screens never disables the protection. */
const getPrivacyLock = memoizeByObject((screenPrivacy: ScreenPrivacy) => {
  let holderCount = 0;
  let isEnabled = false;
  const enqueue = createSerialQueue();

  async function applyHolderCount(): Promise<void> {
    const shouldEnable = holderCount > 0;
    if (shouldEnable !== isEnabled) {
      await screenPrivacy.setEnabled(shouldEnable);
      isEnabled = shouldEnable;
    }
  }

  function changeHolderCount(change: number): void {
    holderCount += change;
    runDetached('screen_privacy_failed', enqueue(applyHolderCount));
  }

  return {
    acquire(): Unsubscribe {
      changeHolderCount(1);
      return () => changeHolderCount(-1);
    },
  };
});

/** Hides the calling screen from screenshots and the app switcher while it has the focus. */
export function useScreenPrivacy(): void {
  const {screenPrivacy} = useServices();
  useFocusEffect(useCallback(() => getPrivacyLock(screenPrivacy).acquire(), [screenPrivacy]));
}
