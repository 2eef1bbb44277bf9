import {FAMILY_EVENTS} from '@porchlight/core/family/events';
import {MINUTE_MS} from '@porchlight/core/time';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {getInboxQuery} from '../../../services/alerts';
import {getLoadedItems} from '../../../services/cachedQuery';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {formatDayAndTime} from '../../../shared/format/time';
import {useNow} from '../../../shared/hooks/useNow';
import {useSession} from '../../../shared/hooks/useSession';
import {SEVERITY_TONES} from '../../alerts/alertPresentation';

const MAX_ALERT_COUNT = 3;

function findAdvice(alertTitle: string): string[] {
  return Object.values(FAMILY_EVENTS).flatMap(({title, advice}) =>
    title === alertTitle ? advice : [],
  );
}

/** The newest warnings of one link, each with what to do. */
export function LinkAlerts({linkId}: {linkId: string}): ReactElement | null {
  const nowMs = useNow(MINUTE_MS);
  const alerts = getLoadedItems(useStore(getInboxQuery(useSession())))
    .filter(alert => alert.ref_id === linkId && alert.severity !== 'info')
    .slice(0, MAX_ALERT_COUNT);
  return alerts.length === 0 ? null : (
    <>
      <SectionLabel>What happened</SectionLabel>
      <ListGroup>
        {alerts.map(({id, title, severity, at}) => (
          <ListRow
            key={id}
            title={title}
            subtitle={[formatDayAndTime(at, nowMs), ...findAdvice(title)]}
            icon="bell-ring-outline"
            tone={SEVERITY_TONES[severity]}
          />
        ))}
      </ListGroup>
    </>
  );
}
