import {clearSharedPayloads, getSharedPayloads} from 'expo-sharing';
import {AppState, Linking} from 'react-native';
import {logFailure} from '../../services/log';
import type {SharedText} from '../sharedText';

/** Never use `getResolvedSharedPayloadsAsync` or `useIncomingShare`: they fetch a shared URL. */
function takeSharedText(): string {
  const payloads = getSharedPayloads();
  if (payloads.length > 0) {
    clearSharedPayloads();
  }
  return payloads
    .filter(({shareType}) => shareType === 'text' || shareType === 'url')
    .map(({value}) => value)
    .join('\n');
}

export const phoneSharedText: SharedText = {
  onReceive(listener) {
    function deliverSharedText(): void {
      try {
        const text = takeSharedText();
        if (text !== '') {
          listener(text);
        }
      } catch (error) {
        logFailure('shared_text_unreadable', error);
      }
    }

    // A share opens porchlight://expo-sharing. If the system drops that link, as it does when
    // Android recreates the activity, the payload is found on the return to the foreground.
    const subscriptions = [
      Linking.addEventListener('url', deliverSharedText),
      AppState.addEventListener('change', state => state === 'active' && deliverSharedText()),
    ];
    deliverSharedText();
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};
