import type {ReactElement} from 'react';
import {Notice} from '../../../shared/components/Notice';

export function CallerWarning(): ReactElement {
  return (
    <Notice
      tone="warning"
      icon="phone-cancel"
      title="Never add someone who phoned you"
      message="No bank, company or police officer needs to be your helper. If a caller asks, hang up."
    />
  );
}
