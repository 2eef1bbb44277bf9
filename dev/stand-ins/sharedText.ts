import type {SharedText} from '../../src/native/sharedText';

export interface SharedTextStandIn extends SharedText {
  /** Shares `text` from another app. It waits, as on a phone, until the app listens. */
  share(text: string): void;
}

export function createSharedTextStandIn(): SharedTextStandIn {
  let currentListener: ((text: string) => void) | null = null;
  let pendingText: string | null = null;

  function deliverPendingText(): void {
    if (currentListener !== null && pendingText !== null) {
      currentListener(pendingText);
      pendingText = null;
    }
  }

  return {
    share(text) {
      pendingText = text;
      deliverPendingText();
    },
    onReceive(listener) {
      currentListener = listener;
      deliverPendingText();
      return () => {
        currentListener = null;
      };
    },
  };
}
