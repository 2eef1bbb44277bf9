import {
  formatInvitationCode,
  INVITATION_LIFETIME_MINUTES,
} from '@porchlight/core/family/invitationCode';
import {MINUTE_MS, SECOND_MS} from '@porchlight/core/time';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {Card} from '../../../shared/components/Card';
import {Heading} from '../../../shared/components/Heading';
import {StateView} from '../../../shared/components/StateView';
import {Steps} from '../../../shared/components/Steps';
import {Text} from '../../../shared/components/Text';
import {formatClockTime} from '../../../shared/format/time';
import {useNow} from '../../../shared/hooks/useNow';
import {RADIUS, SPACING} from '../../../shared/theme/metrics';
import {createInvitationUrl} from '../invitationUrl';
import {CallerWarning} from './CallerWarning';

const QR_CODE_SIZE = 200;

const HELPER_STEPS = [
  'Your helper opens Porchlight on their own phone.',
  'They tap “Settings”, “Family helpers”, then “Enter an invitation”.',
  'They scan or type this code. Then you confirm them here.',
];

export interface Invitation {
  code: string;
  /** By this phone's clock, which can differ from the server's. */
  requestedAtMs: number;
}

export function InvitationCard({code, requestedAtMs}: Invitation): ReactElement {
  const nowMs = useNow(5 * SECOND_MS);
  const expiresAtMs = requestedAtMs + INVITATION_LIFETIME_MINUTES * MINUTE_MS;
  if (nowMs >= expiresAtMs) {
    return (
      <StateView
        icon="timer-off-outline"
        tone="warning"
        title="This invitation has run out"
        message={`A code works for only ${INVITATION_LIFETIME_MINUTES} minutes.`}
      />
    );
  }
  return (
    <>
      <Card style={styles.card}>
        <View accessible role="img" aria-label="Invitation QR code" style={styles.qrCode}>
          <QRCode value={createInvitationUrl(code)} size={QR_CODE_SIZE} quietZone={SPACING.xxl} />
        </View>
        <Heading
          variant="display"
          aria-label={`Invitation code ${[...code].join(' ')}`}
          selectable
          isCentered
          style={styles.code}>
          {formatInvitationCode(code)}
        </Heading>
        <Text variant="secondary" isCentered>
          {`It works once, until ${formatClockTime(expiresAtMs)}.`}
        </Text>
      </Card>
      <CallerWarning />
      <Card>
        <Steps steps={HELPER_STEPS} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: SPACING.sm},
  qrCode: {borderRadius: RADIUS.input, overflow: 'hidden'},
  code: {letterSpacing: 3},
});
