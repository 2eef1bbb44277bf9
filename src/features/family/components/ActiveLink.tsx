import type {FamilyLink, FamilySummary} from '@porchlight/core/schemas/familyLink';
import type {ReactElement} from 'react';
import {createCallUrl} from '../../../services/contacts';
import {Button} from '../../../shared/components/Button';
import {IconWell} from '../../../shared/components/IconWell';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {Screen} from '../../../shared/components/Screen';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import {useAppNavigation} from '../../../shared/navigation/routes';
import {getFamilyLinksQuery, useRelativeContact} from '../familyLinks';
import {EndLinkButton} from './EndLinkButton';
import {LinkAlerts} from './LinkAlerts';
import {SharingRules} from './SharingRules';
import {ProtectionList, SummaryHero} from './SummaryDetails';

interface ActiveLinkProps {
  link: FamilyLink;
  summary: FamilySummary;
}

export function CallRelativeButton({linkId}: {linkId: string}): ReactElement | null {
  const {links} = useSession().services;
  const contact = useRelativeContact(linkId);
  const call = useAsyncAction((phoneNumber: string) => links.openUrl(createCallUrl(phoneNumber)));
  return (
    contact && (
      <Button
        icon="phone"
        label={`Call ${contact.name}`}
        onPress={() => call.run(contact.phone_number)}
      />
    )
  );
}

/** The helper's side. */
export function RelativeDetails({link, summary}: ActiveLinkProps): ReactElement {
  const navigation = useAppNavigation();
  const query = getFamilyLinksQuery(useSession());
  const contact = useRelativeContact(link.id);
  const email = link.other_email ?? '';
  return (
    <Screen title="Your relative" onRefresh={query.refresh}>
      <ListGroup>
        <ListRow
          title={contact?.name ?? email}
          subtitle={contact ? email : 'Add their name and number'}
          leading={<IconWell initialOf={contact?.name ?? email} />}
          onPress={() => navigation.navigate('RelativeContact', {linkId: link.id})}
        />
      </ListGroup>
      <SummaryHero summary={summary} />
      <CallRelativeButton linkId={link.id} />
      <LinkAlerts linkId={link.id} />
      <ProtectionList label="Their protection" summary={summary} />
      <EndLinkButton link={link} />
    </Screen>
  );
}

/** The protected user's side: the helper's own components, on the same summary. */
export function HelperDetails({link, summary}: ActiveLinkProps): ReactElement {
  const query = getFamilyLinksQuery(useSession());
  const email = link.other_email ?? '';
  return (
    <Screen title="Your helper" onRefresh={query.refresh}>
      <ListGroup>
        <ListRow
          title={email}
          subtitle="Looks out for you"
          leading={<IconWell initialOf={email} />}
        />
      </ListGroup>
      <SectionLabel>What they see right now</SectionLabel>
      <SummaryHero summary={summary} />
      <ProtectionList summary={summary} />
      <SharingRules />
      <EndLinkButton link={link} />
    </Screen>
  );
}
