import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {VpnView} from '../../../services/tunnel/tunnelView';
import {Card} from '../../../shared/components/Card';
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

export function SessionDetails({vpn}: {vpn: VpnView}): ReactElement | null {
  const hasSession = vpn.state === 'connected' || vpn.state === 'reconnecting';
  if (!hasSession && vpn.state !== 'off') {
    return null;
  }
  return (
    <View style={styles.figures}>
      <Figure
        label="Visible IP address"
        value={hasSession ? (vpn.visible_ip ?? 'Checking') : 'Not hidden'}
      />
      <Figure label="Used this session" value={formatByteCount(hasSession ? vpn.byte_count : 0)} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The cards wrap rather than shrink, so that an address stays on one line.
  figures: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  card: {flexGrow: 1, maxWidth: '100%', gap: 0, padding: SPACING.md + 2},
});
