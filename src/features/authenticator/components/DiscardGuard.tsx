import {usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Dialog} from '../../../shared/components/Dialog';
import {useAppNavigation} from '../../../shared/navigation/routes';

/** Asks before Back discards input. Leaving after a save, which is `popTo`, is not a discard. */
export function DiscardGuard({hasInput}: {hasInput: boolean}): ReactElement {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasInput, ({data: {action}}) =>
    action.type === 'POP_TO' ? navigation.dispatch(action) : setBlockedAction(action),
  );

  function discardInput(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <Dialog
      isVisible={blockedAction !== null}
      icon="alert-outline"
      tone="warning"
      title="Leave without saving?"
      message="What you entered here will be lost."
      actions={[
        {label: 'Stay here', onPress: () => setBlockedAction(null)},
        {label: 'Leave', variant: 'text', tone: 'danger', onPress: discardInput},
      ]}
      dismissLabel={null}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
