import {useState, type ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {CheckboxRow} from '../../../shared/components/CheckboxRow';
import {Heading} from '../../../shared/components/Heading';
import {ListGroup} from '../../../shared/components/ListGroup';
import {Notice} from '../../../shared/components/Notice';
import {Screen} from '../../../shared/components/Screen';
import {Text} from '../../../shared/components/Text';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {EXPOSURES, exposureSchema} from '../recoveryPlan';
import {getRecoveryProgress, setMembership} from '../recoveryProgress';

export function RecoveryStartScreen({navigation}: ScreenProps<'RecoveryStart'>): ReactElement {
  const progress = getRecoveryProgress(useSession());
  const [exposures, setExposures] = useState(progress.getState()?.exposures ?? []);
  const showChecklist = useAsyncAction(() => {
    const savePromise = progress.update(saved => ({
      exposures,
      completed_step_ids: saved?.completed_step_ids ?? [],
    }));
    // The checklist is urgent, so it opens even if it could not be saved.
    navigation.popTo('RecoveryChecklist');
    return savePromise;
  });
  return (
    <Screen
      title="I think I was scammed"
      footer={<Button label="Show me what to do" onPress={showChecklist.run} />}>
      <Notice
        icon="heart"
        title="This is not your fault"
        message="Scammers are professionals. Acting now can still help."
      />
      <Heading>What did they get?</Heading>
      <Text variant="secondary">Choose all that apply, or none if you are not sure.</Text>
      <ListGroup>
        {exposureSchema.options.map(exposure => (
          <CheckboxRow
            key={exposure}
            {...EXPOSURES[exposure]}
            isChecked={exposures.includes(exposure)}
            onChange={isChecked => setExposures(setMembership(exposures, exposure, isChecked))}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
