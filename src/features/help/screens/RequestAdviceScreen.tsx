import type {ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {Card} from '../../../shared/components/Card';
import {Heading} from '../../../shared/components/Heading';
import {Hero} from '../../../shared/components/Hero';
import {Screen} from '../../../shared/components/Screen';
import {Steps} from '../../../shared/components/Steps';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {CallButton} from '../components/CallButton';
import {WARNING_SIGNS} from '../warningSigns';

const CAUTIOUS_STEPS = [
  'Don’t pay today. A real bill can wait until tomorrow.',
  'Hang up. Look up the company’s number yourself, and call it.',
  'Talk to someone you trust first. Take extra care if you met online, or they promise a profit.',
];

export function RequestAdviceScreen({
  navigation,
  route,
}: ScreenProps<'RequestAdvice'>): ReactElement {
  const sign = route.params.sign && WARNING_SIGNS[route.params.sign];
  return (
    <Screen title="Our advice">
      {sign ? (
        <Hero kind="atRisk" icon="phone-hangup" title="This is a scam" message={sign.reason} />
      ) : (
        <Hero
          kind="attention"
          icon="timer-sand"
          title="Check first"
          message="We found none of the usual signs, but it could still be a scam."
        />
      )}
      <Card>
        <Heading variant="button">What to do</Heading>
        <Steps steps={sign?.steps ?? CAUTIOUS_STEPS} />
      </Card>
      <CallButton role="trusted_person" />
      <CallButton role="bank" variant="tonal" />
      <Button
        variant="text"
        label="I already paid or shared something"
        onPress={() => navigation.navigate('RecoveryStart')}
      />
    </Screen>
  );
}
