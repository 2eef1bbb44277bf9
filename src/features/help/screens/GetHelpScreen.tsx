import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Hero} from '../../../shared/components/Hero';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {Screen} from '../../../shared/components/Screen';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {CallButton} from '../components/CallButton';
import {ContactRow} from '../components/ContactRow';
import {getRecoveryProgress} from '../recoveryProgress';

export function GetHelpScreen({navigation}: ScreenProps<'GetHelp'>): ReactElement {
  const hasChecklist = useStore(getRecoveryProgress(useSession())) !== null;
  return (
    <Screen title="Get help">
      <Hero
        kind="vpn"
        icon="lifebuoy"
        title="Take your time"
        message="It is always fine to hang up. Only scammers rush you."
      />
      <SectionLabel>What is happening?</SectionLabel>
      <ListGroup>
        <ListRow
          title="Someone is asking me for money or a code"
          subtitle="Answer a few questions"
          icon="phone-alert"
          tone="warning"
          onPress={() => navigation.navigate('RequestQuestions')}
        />
        <ListRow
          title="I think I was scammed"
          subtitle={hasChecklist ? 'Continue your checklist' : 'See what to do first'}
          icon="medical-bag"
          tone="danger"
          onPress={() => navigation.navigate(hasChecklist ? 'RecoveryChecklist' : 'RecoveryStart')}
        />
      </ListGroup>
      <CallButton role="trusted_person" />
      <SectionLabel>Your numbers</SectionLabel>
      <ListGroup>
        <ContactRow role="trusted_person" />
        <ContactRow role="bank" />
      </ListGroup>
    </Screen>
  );
}
