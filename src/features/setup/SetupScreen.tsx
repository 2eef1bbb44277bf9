import type {ComponentType, ReactElement} from 'react';
import {useStore} from 'zustand';
import {useSession} from '../../shared/hooks/useSession';
import {getSetupProgress, type SetupProgress} from './setupProgress';
import {SetupSummary} from './SetupSummary';
import {PhoneOwnerStep} from './steps/PhoneOwnerStep';
import {
  BreachCheckStep,
  MailboxStep,
  NotificationsStep,
  SafeModeStep,
} from './steps/ProtectionSteps';
import {TrustedPersonStep} from './steps/TrustedPersonStep';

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
