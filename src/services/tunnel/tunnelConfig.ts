import {FILTER_MODE} from '@porchlight/core/filter-host/tunnelMode';
import type {TunnelConfig} from '@porchlight/core/schemas/tunnelConfig';
import type {Session} from '../session';
import type {TunnelIntent} from './tunnelIntent';

export function createTunnelConfig(
  session: Session,
  intent: TunnelIntent,
  refreshToken: string,
): TunnelConfig {
  const {functionsUrl, tokenUrl, apiKey} = session.services.backend.settings;
  const {vpn} = intent;
  return {
    device_id: session.device.id,
    safe_mode_on: intent.safe_mode.state === 'on',
    adult_filter_on: intent.adult_filter_on,
    overrides: intent.overrides,
    vpn:
      vpn.state === 'on'
        ? {
            peer: vpn.peer,
            requested_at: vpn.requested_at,
            paused_until: vpn.paused_until,
            excluded_apps: intent.is_android_auto_excluded ? FILTER_MODE.excludedApps : [],
          }
        : null,
    backend: {
      functions_url: functionsUrl,
      token_url: `${tokenUrl}?key=${encodeURIComponent(apiKey)}`,
      refresh_token: refreshToken,
    },
  };
}
