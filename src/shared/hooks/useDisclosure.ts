import {useEffect, useEffectEvent, useState} from 'react';
import {z} from 'zod';
import {runDetached} from '../../services/log';
import {defineStoredValue} from '../../services/storage';
import {useAsyncAction} from './useAsyncAction';
import {useSession} from './useSession';

const getAcceptedDisclosures = defineStoredValue<string[]>({
  key: 'accepted_disclosures',
  version: 1,
  schema: z.array(z.string()),
  initialValue: [],
});

interface DisclosureOptions {
  name: string;
  action: () => Promise<void> | void;
  /** Makes the request without a tap, for a screen that was opened in order to make it. */
  shouldRequest?: boolean;
  onRequested?: () => void;
}

export interface Disclosure {
  isVisible: boolean;
  /** Runs the action, or first shows the disclosure if the user has not accepted it yet. */
  request: () => void;
  accept: () => void;
  dismiss: () => void;
}

/** Puts the app's own explanation before the system's permission prompt, the first time. */
export function useDisclosure({
  name,
  action,
  shouldRequest,
  onRequested,
}: DisclosureOptions): Disclosure {
  const acceptedNames = getAcceptedDisclosures(useSession());
  const isAccepted = (): boolean => acceptedNames.getState().includes(name);
  const [isVisible, setIsVisible] = useState(false);
  // The request can also reach a screen that is already in the stack.
  const [wasRequested, setWasRequested] = useState(false);
  if (Boolean(shouldRequest) !== wasRequested) {
    setWasRequested(!wasRequested);
    if (shouldRequest && !isAccepted()) {
      setIsVisible(true);
    }
  }
  const {run} = useAsyncAction(async () => {
    if (!isAccepted()) {
      runDetached(
        'disclosure_save_failed',
        acceptedNames.update(names => [...names, name]),
      );
    }
    await action();
  });

  const handleOpenRequest = useEffectEvent(() => {
    onRequested?.();
    if (isAccepted()) {
      run();
    }
  });
  useEffect(() => {
    if (shouldRequest) {
      handleOpenRequest();
    }
  }, [shouldRequest]);

  return {
    isVisible,
    request: () => (isAccepted() ? run() : setIsVisible(true)),
    accept() {
      setIsVisible(false);
      run();
    },
    dismiss: () => setIsVisible(false),
  };
}
