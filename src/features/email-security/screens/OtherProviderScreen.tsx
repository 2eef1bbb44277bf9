import type {ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {Card} from '../../../shared/components/Card';
import {Screen} from '../../../shared/components/Screen';
import {StateView} from '../../../shared/components/StateView';
import {Steps} from '../../../shared/components/Steps';
import {openRoute} from '../../../shared/navigation/openRoute';

const STEPS = [
  'Copy the text of the email.',
  'Open Check and tap “Paste”.',
  'We say if it looks like a scam.',
];

export function OtherProviderScreen(): ReactElement {
  return (
    <Screen
      title="Another provider"
      footer={<Button label="Open the Check tab" onPress={() => openRoute({name: 'Check'})} />}>
      <StateView
        isCompact
        icon="email-search"
        title="Only Gmail and Outlook connect"
        message="You can still check any email yourself."
      />
      <Card>
        <Steps steps={STEPS} />
      </Card>
    </Screen>
  );
}
