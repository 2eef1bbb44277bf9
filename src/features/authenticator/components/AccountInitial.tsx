import type {AccountName} from '@porchlight/core/schemas/authAccount';
import type {ReactElement} from 'react';
import {IconWell} from '../../../shared/components/IconWell';
import type {Tone} from '../../../shared/theme/palette';
import {getAccountTitle} from '../wording';

const TONES: Tone[] = ['primary', 'warning', 'success'];

/** The colour depends only on the name, so an account looks the same on every screen. */
export function AccountInitial({name}: {name: AccountName}): ReactElement {
  const title = getAccountTitle(name);
  const toneIndex = (title.charCodeAt(0) + title.length) % TONES.length;
  return <IconWell initialOf={title} tone={TONES[toneIndex]} />;
}
