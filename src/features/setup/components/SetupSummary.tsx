import type {ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {Screen} from '../../../shared/components/Screen';
import {StateView} from '../../../shared/components/StateView';
import {formatCount} from '../../../shared/format/count';
import {useAppNavigation} from '../../../shared/navigation/routes';
import {SETUP_STEPS} from '../setupProgress';
import {STEP_TEXTS} from '../wording';
import {useSetup} from '../hooks/useSetup';

export function SetupSummary(): ReactElement {
  const navigation = useAppNavigation();
  const {isStepDone, updateProgress} = useSetup();
  const remainingCount = SETUP_STEPS.filter(step => !isStepDone[step]).length;

  function finishSetup(): void {
    updateProgress({is_finished: true});
    navigation.goBack();
  }

  return (
    <Screen title="Set-up" footer={<Button label="Finish" onPress={finishSetup} />}>
      {remainingCount === 0 ? (
        <StateView
          isCompact
          icon="check-bold"
          tone="success"
          title="You’re all set"
          message="You can close the app. Porchlight keeps working."
        />
      ) : (
        <StateView
          isCompact
          icon="flag-checkered"
          title={`${formatCount(remainingCount, 'step')} left for later`}
          message="Tap one now, or find them again in Settings."
        />
      )}
      <ListGroup>
        {SETUP_STEPS.map(step => (
          <ListRow
            key={step}
            title={STEP_TEXTS[step].name}
            subtitle={isStepDone[step] ? 'Done' : 'Not done yet'}
            icon={isStepDone[step] ? 'check-bold' : STEP_TEXTS[step].icon}
            tone={isStepDone[step] ? 'success' : 'primary'}
            onPress={() => updateProgress({step})}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
