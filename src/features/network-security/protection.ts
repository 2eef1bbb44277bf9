import {getActiveFinding} from '@porchlight/core/network/networkHistory';
import type {ProtectionModule, ProtectionSummary} from '../../services/feature';
import type {Session} from '../../services/session';
import {getNetworkMonitor} from './networkMonitor';
import {FINDING_MESSAGES} from './wording';
import {CONNECT_VPN_ROUTE, getIsVpnConnected} from './vpn';

export function getNetworkSummary(session: Session): ProtectionSummary | null {
  const state = getNetworkMonitor(session).state.getState();
  if (state.type === 'loading') {
    return null;
  }
  const check = state.type === 'wifi' ? state.check : null;
  const isVpnConnected = getIsVpnConnected(session).getState();
  const finding = check && getActiveFinding(check, isVpnConnected);
  if (finding) {
    // A changed router is often harmless, and only the report lets the user say so.
    const opensReport = isVpnConnected || finding === 'gateway_changed';
    return {
      isOn: true,
      label: finding === 'open' ? 'Open Wi-Fi' : 'Risky Wi-Fi',
      tone: 'warning',
      concerns: [
        {
          level: 'attention',
          reason: FINDING_MESSAGES[finding],
          actionLabel: opensReport ? 'See what to do' : 'Turn on VPN',
          route: opensReport ? {name: 'NetworkSecurity'} : CONNECT_VPN_ROUTE,
        },
      ],
    };
  }
  return state.type === 'failed' || check?.security === 'unknown'
    ? {isOn: false, label: 'Couldn’t check', tone: 'neutral', concerns: []}
    : {isOn: true, label: 'On', tone: 'success', concerns: []};
}

export const networkSecurityProtection: ProtectionModule = {
  title: 'Network Security',
  icon: 'wifi',
  route: {name: 'NetworkSecurity'},
  getStores: session => [getNetworkMonitor(session).state, getIsVpnConnected(session)],
  getSummary: getNetworkSummary,
};
