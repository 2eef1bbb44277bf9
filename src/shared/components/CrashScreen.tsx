import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {Screen} from './Screen';
import {StateView} from './StateView';

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  return (
    <Screen>
      <StateView
        icon="lamp"
        tone="warning"
        title="Something went wrong"
        message="This screen could not be shown. Nothing you saved has been lost."
        action={{label: 'Try again', onPress: resetErrorBoundary}}
      />
    </Screen>
  );
}
