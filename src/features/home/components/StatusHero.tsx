import type {ReactElement} from 'react';
import {Hero} from '../../../shared/components/Hero';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import {openRoute} from '../../../shared/navigation/openRoute';
import type {ProtectionStatus} from '../protectionStatus';
import {refreshProtection} from '../protectionStore';

const CONCERN_APPEARANCES = {
  attention: {kind: 'attention', icon: 'shield-alert', title: 'Attention'},
  at_risk: {kind: 'atRisk', icon: 'shield-remove', title: 'At risk'},
} as const;

function FailedCheckHero(): ReactElement {
  const session = useSession();
  const retry = useAsyncAction(() => refreshProtection(session));
  return (
    <Hero
      kind="inactive"
      icon="shield-sync"
      title="Couldn’t check"
      message="We can’t reach your account to look for new warnings."
      action={{label: 'Check again', onPress: retry.run, isLoading: retry.isPending}}
    />
  );
}

export function StatusHero({status}: {status: ProtectionStatus}): ReactElement {
  switch (status.level) {
    case 'unknown':
      return status.hasFailed ? (
        <FailedCheckHero />
      ) : (
        <Hero
          kind="inactive"
          icon="shield-sync"
          title="Checking"
          message="Looking at your protection."
        />
      );
    case 'protected':
      return (
        <Hero
          kind="protected"
          icon="shield-check"
          title="Protected"
          message={status.highlight ?? 'Porchlight is watching out for you.'}
        />
      );
    default:
      return (
        <Hero
          {...CONCERN_APPEARANCES[status.level]}
          message={status.reason}
          action={{label: status.actionLabel, onPress: () => openRoute(status.route)}}
        />
      );
  }
}
