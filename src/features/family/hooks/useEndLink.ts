import {endFamilyLinkCallable} from '@porchlight/core/api/family';
import {useAsyncAction, type AsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';

/** It is not queued: a link must never look ended while the helper still has access. */
export function useEndLink(linkId: string, onError?: (error: unknown) => void): AsyncAction<[]> {
  const session = useSession();
  return useAsyncAction(() => session.call(endFamilyLinkCallable, {link_id: linkId}), onError);
}
