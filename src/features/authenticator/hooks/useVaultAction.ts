import {showBanner} from '../../../shared/components/Banner';
import {useAsyncAction, type AsyncAction} from '../../../shared/hooks/useAsyncAction';
import {describeVaultError} from '../wording';

/** `useAsyncAction` with the authenticator's own explanations of a failure. */
export function useVaultAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  return useAsyncAction(action, error =>
    showBanner({title: describeVaultError(error), tone: 'danger'}),
  );
}
