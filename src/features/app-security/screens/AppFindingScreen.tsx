import type {AppFinding} from '@porchlight/core/schemas/appFinding';
import {useEffect, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {runDetached} from '../../../services/log';
import {Card} from '../../../shared/components/Card';
import {Heading} from '../../../shared/components/Heading';
import {HeroSurface} from '../../../shared/components/Hero';
import {Notice} from '../../../shared/components/Notice';
import {Screen} from '../../../shared/components/Screen';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {StateView} from '../../../shared/components/StateView';
import {Steps} from '../../../shared/components/Steps';
import {Text} from '../../../shared/components/Text';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {HERO_COLORS} from '../../../shared/theme/palette';
import {FindingCard} from '../components/FindingCard';
import {RemoveButton} from '../components/RemoveButton';
import {TrustButton} from '../components/TrustButton';
import {getScanResult, markFindingRead} from '../findingStore';
import {REMOTE_CONTROL_QUESTION} from '../wording';

const CALL_BANK_STEP = 'If you bank on this phone, call your bank. Use the number on your card.';
/** Removing stalkerware tells the person who installed it, so this step comes first. */
const STALKERWARE_STEP =
  'If someone close to you may be watching this phone, they could notice its removal. Get help first.';

function listAdvice({risk, reasons, is_system: isSystem}: AppFinding): string[] {
  const removeStep = isSystem ? 'Turn the app off.' : 'Uninstall the app.';
  if (reasons.includes('remote_control')) {
    return ['Hang up. Do not read out any code from the app.', removeStep, CALL_BANK_STEP];
  }
  if (risk === 'high') {
    return [...(reasons.includes('hidden') ? [STALKERWARE_STEP] : []), removeStep, CALL_BANK_STEP];
  }
  return [
    'If you do not remember installing it, or no longer use it, uninstall it.',
    'If you chose it yourself and know who makes it, you can trust it.',
  ];
}

export function AppFindingScreen({navigation, route}: ScreenProps<'AppFinding'>): ReactElement {
  const {findingId} = route.params;
  const session = useSession();
  const finding = useStore(getScanResult(session))?.findings.find(({id}) => id === findingId);
  useEffect(() => {
    runDetached('alert_read_failed', markFindingRead(session, findingId));
  }, [session, findingId]);

  if (!finding) {
    return (
      <Screen title="App Security">
        <StateView
          icon="check-circle"
          tone="success"
          title="That risk is gone"
          message="The app was removed, or no longer has risky access. If a stranger had you install it, call your bank on the number on your card."
          action={{label: 'Done', onPress: () => navigation.goBack()}}
        />
      </Screen>
    );
  }
  return (
    <Screen title="App Security">
      {!finding.trust && finding.reasons.includes('remote_control') && (
        <HeroSurface kind="atRisk">
          <Heading color={HERO_COLORS.atRisk.text}>{REMOTE_CONTROL_QUESTION}</Heading>
          <Text color={HERO_COLORS.atRisk.text}>
            If a stranger did, it is a scam. Hang up now. A real bank or company never calls to ask
            for this.
          </Text>
        </HeroSurface>
      )}
      <FindingCard finding={finding}>
        <RemoveButton finding={finding} />
      </FindingCard>
      {finding.trust ? (
        <Notice title="You trust this app" message="We will warn you if it gains a new risk." />
      ) : (
        <>
          <SectionLabel>What to do</SectionLabel>
          <Card>
            <Steps steps={listAdvice(finding)} />
          </Card>
        </>
      )}
      <TrustButton finding={finding} />
    </Screen>
  );
}
