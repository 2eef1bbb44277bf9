import type {Alert, AlertSeverity} from '@porchlight/core/schemas/alert';
import {markAlertRead} from '../../services/alerts';
import {getLoadedItems} from '../../services/cachedQuery';
import {getDevicesQuery} from '../../services/devices';
import type {AlertPresentation} from '../../services/feature';
import type {Session} from '../../services/session';
import {openRoute} from '../../shared/navigation/openRoute';
import type {Tone} from '../../shared/theme/palette';

export const SEVERITY_TONES: Record<AlertSeverity, Tone> = {
  info: 'primary',
  warn: 'warning',
  critical: 'danger',
};

/** For a source that this phone's platform lacks. */
const GENERAL_PRESENTATION = {label: 'Porchlight', icon: 'bell', findRoute: () => null} as const;

export function getAlertPresentation(
  session: Session,
  alert: Alert,
): Omit<AlertPresentation, 'source'> {
  const feature = session.features.find(({alerts}) => alerts?.source === alert.source);
  return feature?.alerts ?? GENERAL_PRESENTATION;
}

/** Returns the name of the phone that raised `alert`, or null for this phone and the account. */
export function findOtherDeviceName(session: Session, alert: Alert): string | null {
  if (alert.device_id === null || alert.device_id === session.device.id) {
    return null;
  }
  const devices = getLoadedItems(getDevicesQuery(session).getState());
  return devices.find(({id}) => id === alert.device_id)?.name ?? 'another phone';
}

export async function openAlert(session: Session, alert: Alert): Promise<void> {
  const route = await getAlertPresentation(session, alert).findRoute(session, alert);
  openRoute(route ?? {name: 'AlertExplanation', params: {alert}});
  if (!alert.read) {
    await markAlertRead(session, alert.id);
  }
}
