import type {ReactElement} from 'react';
import {Card} from './Card';
import {SectionLabel} from './SectionLabel';
import {IconLines, type IconLine} from './Steps';
import type {Tone} from '../theme/palette';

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
