import type {ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {Card} from '../../../shared/components/Card';
import {Screen} from '../../../shared/components/Screen';
import {StateView} from '../../../shared/components/StateView';
import {Steps} from '../../../shared/components/Steps';
import {openRoute} from '../../../shared/navigation/openRoute';

const STEPS = [
  'In your mail app, copy the text of the email.',
  'Open the Check tab here and tap Paste.',
  'We tell you whether it looks like a scam.',
];

export function OtherProviderScreen(): ReactElement {
  return (
    <Screen
      title="Another provider"
      footer={<Button label="Open the Check tab" onPress={() => openRoute({name: 'Check'})} />}>
      <StateView
        isCompact
        icon="email-search"
        title="We can only connect to Gmail and Outlook"
        message="You can still check any email that worries you."
      />
      <Card>
        <Steps steps={STEPS} />
      </Card>
    </Screen>
  );
}
