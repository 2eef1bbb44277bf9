import type {NetworkCheck} from '@porchlight/core/schemas/networkCheck';
import type {ReactElement} from 'react';
import {Chip} from '../../../shared/components/Chip';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {describeChecks, type CheckDescription} from '../wording';

const STATUS_CHIPS = {
  pass: {label: 'Pass', tone: 'success'},
  warn: {label: 'Warn', tone: 'warning'},
} as const;

function CheckRow({title, icon, status, detail}: CheckDescription): ReactElement {
  if (status === 'unknown') {
    return (
      <ListRow title={title} subtitle={['Could not check', detail]} icon={icon} tone="neutral" />
    );
  }
  const chip = STATUS_CHIPS[status];
  return (
    <ListRow
      title={title}
      subtitle={detail}
      icon={icon}
      tone={chip.tone}
      trailing={<Chip {...chip} />}
    />
  );
}

export function CheckList({check}: {check: NetworkCheck}): ReactElement {
  return (
    <>
      <SectionLabel>Checks</SectionLabel>
      <ListGroup>
        {describeChecks(check).map(description => (
          <CheckRow key={description.title} {...description} />
        ))}
      </ListGroup>
    </>
  );
}
