import {
  getUnreadAlertsQuery,
  getUnreadWarningsQuery,
  listUnreadAlerts,
} from '../../services/alerts';
import {memoizeByObject} from '../../services/memoize';
import type {Session} from '../../services/session';
import {deriveStore} from '../../services/store';

export const getUnreadCount = memoizeByObject((session: Session) =>
  deriveStore(
    session,
    [getUnreadAlertsQuery(session), getUnreadWarningsQuery(session)],
    () => listUnreadAlerts(session).length,
  ),
);
