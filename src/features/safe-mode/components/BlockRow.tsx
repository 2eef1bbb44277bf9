import type {BlockEvent} from '@porchlight/core/schemas/blockEvent';
import type {ReactElement} from 'react';
import {ListRow} from '../../../shared/components/ListRow';
import {formatDayAndTime} from '../../../shared/format/time';
import {openRoute} from '../../../shared/navigation/openRoute';
import {BLOCK_CATEGORIES} from '../wording';

export function BlockRow({event, nowMs}: {event: BlockEvent; nowMs: number}): ReactElement {
  const {name, icon, tone} = BLOCK_CATEGORIES[event.category];
  const isOverride = event.action === 'overridden';
  return (
    <ListRow
      title={event.domain}
      subtitle={`${isOverride ? 'Opened anyway' : name} · ${formatDayAndTime(event.at, nowMs)}`}
      icon={isOverride ? 'lock-open-variant' : icon}
      tone={isOverride ? 'warning' : tone}
      onPress={() => openRoute({name: 'Block', params: {eventId: event.id}})}
    />
  );
}
