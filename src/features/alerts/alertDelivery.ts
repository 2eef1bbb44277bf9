import {APP_LINK_PREFIX} from '../../native/links';
import {runDetached} from '../../services/log';
import {memoizeByObject} from '../../services/memoize';
import type {PushMessage} from '../../services/pushGateway';
import type {Session} from '../../services/session';
import {showBanner} from '../../shared/components/Banner';
import {formatCount} from '../../shared/format/count';
import {openRoute} from '../../shared/navigation/openRoute';
import {findOtherDeviceName, getAlertPresentation, SEVERITY_TONES} from './alertPresentation';
import {getNotificationLevel, selectAnnouncedAlerts} from './notificationLevel';

/** Alerts that arrive together make one banner or one notification. */
async function announceAlerts(session: Session, message: PushMessage): Promise<void> {
  const {appState, notifications} = session.services;
  const level = getNotificationLevel(session).getState();
  const [alert, ...otherAlerts] = selectAnnouncedAlerts(message.alerts, level, session.device.id);
  if (!alert) {
    return;
  }
  const presentation = getAlertPresentation(session, alert);
  const {label, icon} = presentation;
  const deviceName = findOtherDeviceName(session, alert);
  const origin = deviceName ? `${label}, on ${deviceName}` : label;
  const hasOthers = otherAlerts.length > 0;
  const body = hasOthers
    ? `And ${formatCount(otherAlerts.length, 'more alert')}. Tap to see them.`
    : (presentation.findMessage?.(session, alert) ?? `${origin}. Tap to see more.`);
  const alertId = hasOthers ? undefined : alert.id;

  if (appState.getState().isForeground) {
    showBanner({
      title: alert.title,
      message: body,
      icon,
      tone: SEVERITY_TONES[alert.severity],
      onPress: () => openRoute({name: 'Alerts', params: {alertId}}),
    });
  } else {
    const url = `${APP_LINK_PREFIX}alerts/${alertId ?? ''}`;
    await notifications.show({id: alert.id, title: alert.title, body, url});
  }
}

const getDelivery = memoizeByObject((session: Session) => {
  const gateway = session.services.createPushGateway(session);
  const announcements = new Set<Promise<void>>();
  session.addCleanup(
    gateway.onMessage(message => {
      const announcement = announceAlerts(session, message);
      announcements.add(announcement);
      runDetached(
        'alert_announcement_failed',
        announcement.finally(() => announcements.delete(announcement)),
      );
    }),
  );
  return {gateway, announcements};
});

/** Waits for the notifications too, because the system suspends the app when its task resolves. */
export async function deliverAlerts(session: Session): Promise<void> {
  const {gateway, announcements} = getDelivery(session);
  try {
    await gateway.register();
  } finally {
    await Promise.allSettled([...announcements]);
  }
}
