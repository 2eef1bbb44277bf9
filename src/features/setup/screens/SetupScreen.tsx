import type {ComponentType, ReactElement} from 'react';
import {useStore} from 'zustand';
import {useSession} from '../../../shared/hooks/useSession';
import {getSetupProgress, type SetupProgress} from '../setupProgress';
import {SetupSummary} from '../components/SetupSummary';
import {PhoneOwnerStep} from '../components/PhoneOwnerStep';
import {
  BreachCheckStep,
  MailboxStep,
  NotificationsStep,
  SafeModeStep,
} from '../components/ProtectionSteps';
import {TrustedPersonStep} from '../components/TrustedPersonStep';

const STEP_COMPONENTS: Record<SetupProgress['step'], ComponentType> = {
  phone_owner: PhoneOwnerStep,
  safe_mode: SafeModeStep,
  notifications: NotificationsStep,
  mailbox: MailboxStep,
  breach_check: BreachCheckStep,
  trusted_person: TrustedPersonStep,
  summary: SetupSummary,
};

export function SetupScreen(): ReactElement {
  const {step} = useStore(getSetupProgress(useSession()));
  const Step = STEP_COMPONENTS[step];
  return <Step />;
}
