import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../../shared/components/Card';
import {Columns} from '../../../shared/components/Columns';
import {Text} from '../../../shared/components/Text';
import {SPACING} from '../../../shared/theme/metrics';
import {formatByteCount} from '../formatByteCount';

function Figure({label, value}: {label: string; value: string}): ReactElement {
  return (
    <Card accessible style={styles.card}>
      <Text variant="secondary">{label}</Text>
      <Text variant="button">{value}</Text>
    </Card>
  );
}

interface SessionDetailsProps {
  visibleIp: string | null;
  byteCount: number;
}

export function SessionDetails({visibleIp, byteCount}: SessionDetailsProps): ReactElement {
  return (
    <Columns gap={SPACING.md}>
      <Figure label="Visible IP address" value={visibleIp ?? 'Checking'} />
      <Figure label="Used this session" value={formatByteCount(byteCount)} />
    </Columns>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1, gap: 0, padding: SPACING.md + 2}});
