import {DAY_MS} from '@porchlight/core/time';
import {z} from 'zod';
import {shallow} from 'zustand/shallow';
import {markAlertsRead, raiseDeviceAlert} from '../../services/alerts';
import {updateOwnDevice} from '../../services/devices';
import type {Session} from '../../services/session';
import {defineStoredValue} from '../../services/storage';
import {getTunnelManager} from '../../services/tunnel/tunnelManager';
import {isSwitchedOn, type SafeModeView} from '../../services/tunnel/tunnelView';

export const STOP_ALERT_REF_ID = 'safe-mode';

const getReportedFields = defineStoredValue({
  key: 'reported_tunnel_fields',
  version: 1,
  schema: z
    .object({
      safe_mode_on: z.boolean(),
      adult_filter_on: z.boolean(),
      vpn_region: z.string().nullable(),
    })
    .nullable(),
  initialValue: null,
});

/** False when the user turned Safe Mode off in the app, which needs no alert. */
function isInterrupted(safeMode: SafeModeView): boolean {
  return safeMode.state === 'bypassed' || (safeMode.state === 'off' && safeMode.problem !== null);
}

/** Mirrors the tunnel's real state in the device document, and alerts when Safe Mode stops by itself. */
export async function reportTunnelState(session: Session): Promise<void> {
  const {safeMode, vpn, intent} = getTunnelManager(session).getState();
  if (safeMode.state === 'unknown' || safeMode.state === 'starting') {
    return;
  }
  const reportedFields = getReportedFields(session);
  const previousFields = reportedFields.getState();
  const fields = {
    safe_mode_on: safeMode.state === 'filtering',
    adult_filter_on: intent.adult_filter_on,
    vpn_region: isSwitchedOn(vpn) ? (intent.region?.id ?? null) : null,
  };
  if (shallow(fields, previousFields)) {
    return;
  }
  // Every step starts before the first await, so that a stop and a restart apply in their order.
  const steps = [reportedFields.write(fields), updateOwnDevice(session, fields)];
  if (fields.safe_mode_on) {
    steps.push(
      markAlertsRead(
        session,
        alert => alert.ref_id === STOP_ALERT_REF_ID && alert.device_id === session.device.id,
      ),
    );
  } else if (previousFields?.safe_mode_on && isInterrupted(safeMode)) {
    const id = session.services.crypto.randomUUID();
    steps.push(raiseDeviceAlert(session, 'safeModeStopped', {id, refId: STOP_ALERT_REF_ID}));
  }
  await Promise.all(steps);
}

/** The link check needs the list too, and a tunnel that is off does not download it. */
export async function synchronizeTunnel(session: Session): Promise<void> {
  const {tunnel, connectivity, getNowMs} = session.services;
  const manager = getTunnelManager(session);
  await manager.synchronize();
  await reportTunnelState(session);
  const listAgeMs = getNowMs() - (manager.getState().status?.list_built_at ?? 0);
  if (listAgeMs >= DAY_MS && connectivity.getState().isOnline) {
    await tunnel.updateBlocklist();
  }
}
