import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AskSomeone} from '../../../shared/components/AskSomeone';
import {FadeIn} from '../../../shared/components/FadeIn';
import {Notice} from '../../../shared/components/Notice';
import {Skeleton} from '../../../shared/components/Skeleton';
import {SPACING} from '../../../shared/theme/metrics';
import type {CheckState} from '../checkStore';
import {LinkList} from './LinkList';
import {VerdictCard} from './VerdictCard';

interface CheckProgressViewProps extends CheckState {
  onRetry: () => void;
}

/** The loading state, the failure or the verdict. A refusal is shown beside the field instead. */
export function CheckProgressView({
  text,
  progress,
  onRetry,
}: CheckProgressViewProps): ReactElement | null {
  switch (progress.status) {
    case 'checking':
      return <Skeleton rowCount={2} />;
    case 'failed':
      return (
        <Notice
          tone="danger"
          title="The check didn’t finish"
          message="Don’t open the link or reply until it has been checked."
          action={{label: 'Retry', onPress: onRetry}}
        />
      );
    case 'done':
      return (
        <FadeIn style={styles.verdict}>
          <VerdictCard result={progress.result} />
          {progress.result.links.length > 1 && <LinkList links={progress.result.links} />}
          <AskSomeone question="I was sent this. Do you think it is a scam?" quotedText={text} />
        </FadeIn>
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({verdict: {gap: SPACING.md}});
