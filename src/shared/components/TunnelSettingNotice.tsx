import type {ReactElement} from 'react';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useServices} from '../hooks/useRuntime';
import {Notice} from './Notice';

/** Problems that only a system setting can fix, so Retry is not offered. */
const SETTING_PROBLEMS = {
  other_app_always_on: {
    title: 'Another VPN app is in the way',
    message: 'In your phone’s VPN settings, turn off “Always-on VPN” for that app.',
    page: 'vpn',
  },
  lockdown: {
    title: 'A phone setting is blocking your internet',
    message:
      'In your phone’s VPN settings, choose Porchlight and turn off “Block connections without VPN”.',
    page: 'vpn',
  },
  private_dns: {
    title: 'A phone setting is going around Safe Mode',
    message: 'In your phone’s network settings, find “Private DNS” and choose Automatic.',
    page: 'private_dns',
  },
} as const;

export function TunnelSettingNotice({
  problem,
}: {
  problem: keyof typeof SETTING_PROBLEMS;
}): ReactElement {
  const {tunnel} = useServices();
  const {title, message, page} = SETTING_PROBLEMS[problem];
  const openSettings = useAsyncAction(() => tunnel.openSystemSettings(page));
  return (
    <Notice
      tone="warning"
      title={title}
      message={message}
      action={{label: 'Open phone settings', onPress: openSettings.run}}
    />
  );
}
