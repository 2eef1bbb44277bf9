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
import {listAdvice, REMOTE_CONTROL_QUESTION} from '../wording';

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
          message="Did a stranger tell you to install the app? Then call your bank, using the number on your card."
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
        <Notice title="You trust this app" message="We’ll warn you if it gets riskier." />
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
