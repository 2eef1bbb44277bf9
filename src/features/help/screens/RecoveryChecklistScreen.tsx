import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {Button} from '../../../shared/components/Button';
import {CheckboxRow} from '../../../shared/components/CheckboxRow';
import {Heading} from '../../../shared/components/Heading';
import {ListGroup} from '../../../shared/components/ListGroup';
import {Notice} from '../../../shared/components/Notice';
import {Screen} from '../../../shared/components/Screen';
import {Text} from '../../../shared/components/Text';
import {runUserAction, useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {SPACING} from '../../../shared/theme/metrics';
import {CallButton} from '../components/CallButton';
import {listRecoverySteps} from '../recoveryPlan';
import {getRecoveryProgress, setMembership} from '../recoveryProgress';

export function RecoveryChecklistScreen({
  navigation,
}: ScreenProps<'RecoveryChecklist'>): ReactElement {
  const progressStore = getRecoveryProgress(useSession());
  const {exposures = [], completed_step_ids: completedIds = []} = useStore(progressStore) ?? {};
  const steps = listRecoverySteps(exposures);
  const completedCount = steps.filter(({id}) => completedIds.includes(id)).length;
  const setCompleted = (id: string, isCompleted: boolean): void =>
    runUserAction(() =>
      progressStore.write({
        exposures,
        completed_step_ids: setMembership(completedIds, id, isCompleted),
      }),
    );
  const finish = useAsyncAction(() => {
    navigation.popTo('GetHelp');
    return progressStore.write(null);
  });

  const stepActions: Record<string, ReactNode> = {
    call_bank: <CallButton role="bank" isCompact />,
    tell_someone: <CallButton role="trusted_person" variant="tonal" isCompact />,
    report: (
      <Button
        variant="tonal"
        isCompact
        label="See who to contact"
        onPress={() => navigation.navigate('ReportScam')}
      />
    ),
  };

  return (
    <Screen title="Your checklist">
      <View>
        <Heading aria-live="polite">{`${completedCount} of ${steps.length} done`}</Heading>
        <Text variant="secondary">Start at the top. We save your progress.</Text>
      </View>
      <ListGroup>
        {steps.map(({id, title, detail}, index) => (
          <View key={id}>
            <CheckboxRow
              title={`${index + 1}. ${title}`}
              subtitle={detail}
              isChecked={completedIds.includes(id)}
              onChange={isChecked => setCompleted(id, isChecked)}
            />
            {stepActions[id] && <View style={styles.action}>{stepActions[id]}</View>}
          </View>
        ))}
      </ListGroup>
      <Notice
        tone="warning"
        title="Expect a second scam"
        message="Never pay anyone to get your money back, even if they say they are a lawyer or the police."
      />
      {completedCount === steps.length && (
        <Button label="Finish" icon="check" onPress={finish.run} />
      )}
      <Button
        variant="text"
        label="Change my answers"
        onPress={() => navigation.navigate('RecoveryStart')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
});
