import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {useSession} from '../../../shared/hooks/useSession';
import {useAppNavigation} from '../../../shared/navigation/routes';
import {describeStepPosition, getSetupProgress, SETUP_STEPS} from '../setupProgress';

/** One row, so that the status and the first tiles stay in view. */
export function SetupCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const {step, is_finished: isFinished} = useStore(getSetupProgress(useSession()));
  if (isFinished) {
    return null;
  }
  const position = step === 'summary' ? 'Almost done' : describeStepPosition(step);
  const isStarted = step !== SETUP_STEPS[0];
  return (
    <ListGroup>
      <ListRow
        title={isStarted ? 'Continue set-up' : 'Set up this phone'}
        subtitle={isStarted ? position : `${SETUP_STEPS.length} short steps`}
        icon="format-list-checks"
        onPress={() => navigation.navigate('Setup')}
      />
    </ListGroup>
  );
}
