import {sharedProtectionSchema, type FamilySummary} from '@porchlight/core/schemas/familyLink';
import {MINUTE_MS} from '@porchlight/core/time';
import type {ReactElement} from 'react';
import {Card} from '../../../shared/components/Card';
import {Hero} from '../../../shared/components/Hero';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {IconLines, type IconLine} from '../../../shared/components/Steps';
import {Text} from '../../../shared/components/Text';
import {useNow} from '../../../shared/hooks/useNow';
import {
  describeLastContact,
  getStatusAppearance,
  isSummaryStale,
  PROTECTION_NAMES,
} from '../wording';

export function SummaryHero({summary}: {summary: FamilySummary}): ReactElement {
  const nowMs = useNow(MINUTE_MS);
  const {hero, icon, label} = getStatusAppearance(summary, nowMs);
  return (
    <Hero kind={hero} icon={icon} title={label} message={describeLastContact(summary, nowMs)} />
  );
}

interface ProtectionListProps {
  summary: FamilySummary;
  label?: string;
}

export function ProtectionList({summary, label}: ProtectionListProps): ReactElement | null {
  const isStale = isSummaryStale(summary, useNow(MINUTE_MS));
  const lines = sharedProtectionSchema.options
    .filter(name => name in summary.protections)
    .map((name): IconLine => {
      const isOn = summary.protections[name];
      return {
        icon: isOn ? 'check-circle' : 'minus-circle-outline',
        tone: isOn && !isStale ? 'success' : 'neutral',
        text: `${PROTECTION_NAMES[name]} ${isStale ? 'was' : 'is'} ${isOn ? 'on' : 'off'}`,
      };
    });
  return lines.length === 0 ? null : (
    <>
      {label && <SectionLabel>{label}</SectionLabel>}
      <Card>
        {isStale && <Text variant="secondary">When the phone was last seen:</Text>}
        <IconLines lines={lines} />
      </Card>
    </>
  );
}
