import {useEffect, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {getUnreadAlertsQuery, markAlertsRead} from '../../../services/alerts';
import {runDetached} from '../../../services/log';
import {Button} from '../../../shared/components/Button';
import {QueryPlaceholder} from '../../../shared/components/QueryPlaceholder';
import {Screen} from '../../../shared/components/Screen';
import {StateView} from '../../../shared/components/StateView';
import {useIsScreenActive} from '../../../shared/hooks/useIsScreenActive';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {CallRelativeButton, HelperDetails, RelativeDetails} from '../components/ActiveLink';
import {LinkAlerts} from '../components/LinkAlerts';
import {AwaitedConfirmation, HelperRequest} from '../components/PendingLink';
import {getFamilyLinksQuery, useFamilyLinks} from '../familyLinks';

/** The screen shows all that a link's `info` alerts say, so they need no second reading. */
function useMarkNoticesRead(linkId: string): void {
  const session = useSession();
  const isActive = useIsScreenActive();
  const unreadAlerts = useStore(getUnreadAlertsQuery(session));
  useEffect(() => {
    if (isActive) {
      runDetached(
        'family_alert_update_failed',
        markAlertsRead(session, alert => alert.ref_id === linkId && alert.severity === 'info'),
      );
    }
  }, [isActive, linkId, session, unreadAlerts]);
}

/** Follows one link through its states, on either side. */
export function FamilyLinkScreen({navigation, route}: ScreenProps<'FamilyLink'>): ReactElement {
  const {linkId} = route.params;
  const query = getFamilyLinksQuery(useSession());
  const {status} = useStore(query);
  const link = useFamilyLinks().find(({id}) => id === linkId);
  useMarkNoticesRead(linkId);

  if (status !== 'ready') {
    return (
      <Screen title="Family">
        <QueryPlaceholder status={status} subject="your family" onRetry={query.refresh} />
      </Screen>
    );
  }
  if (!link) {
    return (
      <Screen title="Family">
        <StateView
          icon="account-off"
          title="Sharing has stopped"
          message="To start again, use a new invitation."
        />
        <LinkAlerts linkId={linkId} />
        <CallRelativeButton linkId={linkId} />
        <Button variant="tonal" label="Done" onPress={() => navigation.goBack()} />
      </Screen>
    );
  }
  const isHelper = link.role === 'helper';
  if (!link.summary) {
    return isHelper ? <AwaitedConfirmation link={link} /> : <HelperRequest link={link} />;
  }
  const Details = isHelper ? RelativeDetails : HelperDetails;
  return <Details link={link} summary={link.summary} />;
}
