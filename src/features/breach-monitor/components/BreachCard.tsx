import type {Breach} from '@porchlight/core/schemas/breach';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {getLoadedItems} from '../../../services/cachedQuery';
import {runDetached} from '../../../services/log';
import {showBanner} from '../../../shared/components/Banner';
import {Button} from '../../../shared/components/Button';
import {Card} from '../../../shared/components/Card';
import {Chip, ChipList} from '../../../shared/components/Chip';
import {ListRow} from '../../../shared/components/ListRow';
import {Steps} from '../../../shared/components/Steps';
import {Text} from '../../../shared/components/Text';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import {SPACING} from '../../../shared/theme/metrics';
import {setBreachResolved} from '../actions';
import {getSuggestedSteps, isSevereDataClass, sortDataClasses} from '../exposure';
import {getMonitoredEmailsQuery} from '../queries';
import {describeBreachDate} from '../wording';

export function BreachCard({breach}: {breach: Breach}): ReactElement {
  const session = useSession();
  const emails = getLoadedItems(useStore(getMonitoredEmailsQuery(session)));
  const address = emails.find(email => email.id === breach.monitored_email_id)?.address;
  const toggle = useAsyncAction(async () => {
    await setBreachResolved(session, breach, !breach.resolved);
    if (!breach.resolved) {
      session.services.haptics.play('success');
      showBanner({
        title: 'Marked resolved',
        message: 'Tap here to undo.',
        tone: 'success',
        onPress: () => runDetached('breach_undo_failed', setBreachResolved(session, breach, false)),
      });
    }
  });

  return (
    <Card>
      <View style={styles.header}>
        <ListRow
          icon={breach.resolved ? 'database-check' : 'database-alert'}
          tone={breach.resolved ? 'success' : 'danger'}
          title={breach.name}
          subtitle={[
            describeBreachDate(breach),
            ...(address && emails.length > 1 ? [address] : []),
          ]}
        />
      </View>
      <ChipList>
        {sortDataClasses(breach.data_classes).map(dataClass => (
          <Chip
            key={dataClass}
            label={dataClass}
            tone={isSevereDataClass(dataClass) ? 'danger' : 'neutral'}
          />
        ))}
      </ChipList>
      <Text variant="strong">What to do</Text>
      <Steps steps={getSuggestedSteps(breach.data_classes)} />
      <Button
        variant={breach.resolved ? 'outlined' : 'filled'}
        icon={breach.resolved ? 'undo' : 'check'}
        label={breach.resolved ? 'Mark as not resolved' : 'Mark resolved'}
        accessibilityLabel={`${breach.resolved ? 'Mark as not resolved' : 'Mark resolved'}, ${breach.name}`}
        onPress={toggle.run}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Cancels the row's own padding, which the card already has.
  header: {marginHorizontal: -SPACING.lg, marginVertical: -SPACING.md},
});
