import type {ReactElement} from 'react';
import {Card} from '../../../shared/components/Card';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {IconLines, type IconLine} from '../../../shared/components/Steps';
import type {Tone} from '../../../shared/theme/palette';

export interface LineSectionProps {
  label: string;
  tone: Tone;
  lines: IconLine[];
}

/** A labelled card of short statements. */
export function LineSection({label, tone, lines}: LineSectionProps): ReactElement {
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <Card>
        <IconLines lines={lines} tone={tone} />
      </Card>
    </>
  );
}
