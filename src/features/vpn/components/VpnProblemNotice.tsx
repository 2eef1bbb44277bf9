import {MAX_VPN_PEERS_PER_USER} from '@porchlight/core/api/vpn';
import type {ReactElement} from 'react';
import type {VpnProblem} from '../../../services/tunnel/tunnelIntent';
import {Notice} from '../../../shared/components/Notice';
import {TunnelSettingNotice} from '../../../shared/components/TunnelSettingNotice';

const RETRYABLE_PROBLEMS = {
  denied: {
    title: 'The VPN needs your permission',
    message: 'Tap Retry, then choose OK or Allow when your phone asks.',
  },
  revoked: {
    title: 'The VPN was turned off in your phone’s settings',
    message: 'Tap Retry to turn it back on.',
  },
  replaced: {
    title: 'Another VPN app took over',
    message: 'A phone can run only one at a time. Retry turns the other app off.',
  },
  system_error: {title: 'Your phone stopped the VPN', message: 'Tap Retry to start it again.'},
  handshake_timeout: {
    title: 'The VPN server stopped answering',
    message: 'Your phone is using its normal connection. Some Wi-Fi networks block VPNs.',
  },
  server_unreachable: {
    title: 'We couldn’t reach Porchlight',
    message: 'Check your internet connection and try again.',
  },
  peer_limit: {
    title: `The VPN is already on ${MAX_VPN_PEERS_PER_USER} of your phones`,
    message: 'Disconnect it on one of them, or sign that phone out in Settings.',
  },
  region_unavailable: {
    title: 'That location is not available',
    message: 'Choose another location below.',
  },
};

interface VpnProblemNoticeProps {
  problem: VpnProblem | 'system_error';
  onRetry: () => void;
}

export function VpnProblemNotice({problem, onRetry}: VpnProblemNoticeProps): ReactElement {
  return problem === 'other_app_always_on' ? (
    <TunnelSettingNotice problem={problem} />
  ) : (
    <Notice
      tone="warning"
      {...RETRYABLE_PROBLEMS[problem]}
      action={{label: 'Retry', onPress: onRetry}}
    />
  );
}
