import {
  differsFromBaseline,
  getActiveFinding,
  isCurrentNetworkMultiSite,
} from '@porchlight/core/network/networkHistory';
import type {NetworkCheck} from '@porchlight/core/schemas/networkCheck';
import {useEffect, type ReactElement} from 'react';
import {useStore} from 'zustand';
import type {LocationAccess} from '../../../native/wifi';
import {markAlertsRead} from '../../../services/alerts';
import {runDetached} from '../../../services/log';
import {Hero} from '../../../shared/components/Hero';
import {Notice} from '../../../shared/components/Notice';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import {openRoute} from '../../../shared/navigation/openRoute';
import {CheckList} from './CheckList';
import {NetworkChangeCard} from './NetworkChangeCard';
import {getNetworkHistory, getNetworkMonitor} from '../networkMonitor';
import {FINDING_MESSAGES, getNetworkName} from '../wording';
import {CONNECT_VPN_ROUTE, getIsVpnConnected} from '../vpn';

const LOCATION_ACTION_LABELS = {
  requestable: 'Allow location',
  blocked: 'Open settings',
  switched_off: 'Turn on location',
} as const;

function WifiHero({check}: {check: NetworkCheck}): ReactElement {
  const isVpnConnected = useStore(getIsVpnConnected(useSession()));
  const title = getNetworkName(check);
  const finding = getActiveFinding(check, isVpnConnected);
  if (finding) {
    const vpnAction = {label: 'Turn on VPN', onPress: () => openRoute(CONNECT_VPN_ROUTE)};
    return (
      <Hero
        kind="attention"
        icon="wifi-alert"
        title={title}
        message={FINDING_MESSAGES[finding]}
        action={isVpnConnected ? undefined : vpnAction}
      />
    );
  }
  if (check.findings.length > 0) {
    const message = 'This Wi-Fi has a warning, but your VPN keeps what you do private.';
    return <Hero kind="vpn" icon="shield-lock" title={title} message={message} />;
  }
  if (check.security === 'unknown' || check.outcomes.captive_portal === 'unknown') {
    const message =
      check.security === 'unknown'
        ? 'We can’t tell if this Wi-Fi is protected.'
        : 'We could not reach the internet to finish checking.';
    return <Hero kind="inactive" icon="wifi" title={title} message={message} />;
  }
  return <Hero kind="protected" icon="wifi-check" title={title} message="No problems found." />;
}

interface WifiReportProps {
  check: NetworkCheck;
  locationAccess: LocationAccess;
}

export function WifiReport({check, locationAccess}: WifiReportProps): ReactElement {
  const session = useSession();
  const monitor = getNetworkMonitor(session);
  const isMultiSite = useStore(getNetworkHistory(session), isCurrentNetworkMultiSite);
  const clearMultiSite = useAsyncAction(() => monitor.setMultiSite(false));
  const requestLocation = useAsyncAction(async () => {
    await session.services.wifi.requestLocationAccess();
    await monitor.checkNetwork();
  });
  useEffect(() => {
    runDetached(
      'alert_read_failed',
      markAlertsRead(session, ({id}) => id === check.id),
    );
  }, [session, check.id]);

  return (
    <>
      <WifiHero check={check} />
      {differsFromBaseline(check) && <NetworkChangeCard check={check} />}
      {check.findings.includes('captive_portal') && (
        <Notice message="Sign in to this Wi-Fi first. Then the VPN can connect." />
      )}
      {check.ssid === null && locationAccess !== 'granted' && (
        <Notice
          icon="map-marker"
          title="See this Wi-Fi’s name"
          message="The name helps us spot fakes. Your phone shares it only if you allow precise location. We never look at where you are."
          action={{label: LOCATION_ACTION_LABELS[locationAccess], onPress: requestLocation.run}}
        />
      )}
      {isMultiSite && (
        <Notice
          icon="store"
          title="You said this Wi-Fi has branches"
          message="We don’t warn you when its router is different."
          action={{label: 'Warn me again', onPress: clearMultiSite.run}}
        />
      )}
      <CheckList check={check} />
    </>
  );
}
