import type {ProtectionSummary} from '../../services/feature';
import type {Session} from '../../services/session';
import {getNetworkMonitor} from './networkMonitor';
import {FINDING_MESSAGES} from './networkText';
import {CONNECT_VPN_ROUTE, getIsVpnConnected} from './vpn';

export function getNetworkSummary(session: Session): ProtectionSummary | null {
  const state = getNetworkMonitor(session).state.getState();
  if (state.type === 'loading') {
    return null;
  }
  const check = state.type === 'wifi' ? state.check : null;
  const finding = check?.findings[0];
  if (finding && !getIsVpnConnected(session).getState()) {
    return {
      isOn: true,
      label: finding === 'open' ? 'Open Wi-Fi' : 'Risky Wi-Fi',
      tone: 'warning',
      concerns: [
        {
          level: 'attention',
          reason: FINDING_MESSAGES[finding],
          actionLabel: 'Turn on VPN',
          route: CONNECT_VPN_ROUTE,
        },
      ],
    };
  }
  return state.type === 'failed' || check?.security === 'unknown'
    ? {isOn: false, label: 'Could not check', tone: 'neutral', concerns: []}
    : {isOn: true, label: 'On', tone: 'success', concerns: []};
}
