import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useServices} from '../hooks/useRuntime';
import {Skeleton} from './Skeleton';
import {StateView} from './StateView';

interface QueryPlaceholderProps {
  status: 'loading' | 'error';
  /** Completes "We couldn’t load …", such as "your alerts". */
  subject: string;
  onRetry: () => Promise<unknown>;
}

/** The skeleton or the error state of a result that is not ready. */
export function QueryPlaceholder({status, subject, onRetry}: QueryPlaceholderProps): ReactElement {
  const {isOnline} = useStore(useServices().connectivity);
  const retry = useAsyncAction(onRetry);
  if (status === 'loading') {
    return <Skeleton />;
  }
  return (
    <StateView
      icon={isOnline ? 'cloud-alert' : 'cloud-off-outline'}
      tone="warning"
      title={`We couldn’t load ${subject}`}
      message={
        isOnline
          ? 'We can’t reach Porchlight right now.'
          : 'This phone is not connected to the internet.'
      }
      action={{label: 'Retry', onPress: retry.run, isLoading: retry.isPending}}
    />
  );
}
