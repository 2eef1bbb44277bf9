import {MINUTE_MS} from '@porchlight/core/time';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import {useStore} from 'zustand';
import {Button} from '../../../shared/components/Button';
import {Hero} from '../../../shared/components/Hero';
import {formatCount} from '../../../shared/format/count';
import {formatTimeAgo} from '../../../shared/format/time';
import {useNow} from '../../../shared/hooks/useNow';
import {useSession} from '../../../shared/hooks/useSession';
import {RADIUS, SPACING} from '../../../shared/theme/metrics';
import {HERO_COLORS} from '../../../shared/theme/palette';
import {getAppScanner} from '../appScanner';
import {getScanResult, needsAttention} from '../findingStore';

function ScanProgress(): ReactElement {
  const progress = useStore(getAppScanner(useSession()).progress);
  return (
    <Hero
      kind="vpn"
      icon="magnify"
      title="Scanning…"
      message={`${Math.round(progress * 100)}% of your apps checked.`}>
      <View>
        <ProgressBar
          aria-label="Scan progress"
          progress={progress}
          color={HERO_COLORS.vpn.text}
          style={styles.progressBar}
        />
      </View>
    </Hero>
  );
}

interface ScanHeroProps {
  /** The user started a scan. Automatic scans leave the last result in view. */
  isScanRequested: boolean;
  onScan: () => void;
}

export function ScanHero({isScanRequested, onScan}: ScanHeroProps): ReactElement {
  const session = useSession();
  const nowMs = useNow(MINUTE_MS);
  const result = useStore(getScanResult(session));
  const {hasFailed} = useStore(getAppScanner(session).lastScan);

  if (hasFailed && !isScanRequested) {
    return (
      <Hero
        kind="attention"
        icon="alert"
        title="Scan failed"
        message="We couldn’t see your apps. If it happens again, restart your phone."
        action={{label: 'Retry', onPress: onScan}}
      />
    );
  }
  if (isScanRequested || !result) {
    return <ScanProgress />;
  }
  const riskyApps = result.findings.filter(needsAttention);
  const message = `${formatCount(result.app_count, 'app')} checked ${formatTimeAgo(result.scanned_at, nowMs)}.`;
  return riskyApps.length === 0 ? (
    <Hero
      kind="protected"
      icon="cellphone-check"
      title="No risky apps"
      message={message}
      action={{label: 'Scan', onPress: onScan}}
    />
  ) : (
    <>
      <Hero
        kind={riskyApps.some(({risk}) => risk === 'high') ? 'atRisk' : 'attention'}
        icon="cellphone-remove"
        title={formatCount(riskyApps.length, 'risky app')}
        message={message}
      />
      {/* Secondary here, because the main action is the first app's Uninstall. */}
      <Button label="Scan" icon="magnify" variant="tonal" isCompact onPress={onScan} />
    </>
  );
}

const styles = StyleSheet.create({
  progressBar: {
    height: SPACING.md,
    borderRadius: RADIUS.full,
    backgroundColor: HERO_COLORS.vpn.shade,
  },
});
