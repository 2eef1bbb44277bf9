import {MINUTE_MS} from '@porchlight/core/time';
import type {ReactElement} from 'react';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {useNow} from '../../../shared/hooks/useNow';
import {useAppNavigation} from '../../../shared/navigation/routes';
import {isHelperRequest, useFamilyLinks} from '../familyLinks';
import {getStatusAppearance} from '../wording';
import {LinkCard} from './LinkCard';

/** At most one row above the tiles, and only when the family needs an answer or a call. */
export function FamilyHomeNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const nowMs = useNow(MINUTE_MS);
  const links = useFamilyLinks();
  const request = links.find(isHelperRequest);
  if (request) {
    return <LinkCard link={request} />;
  }
  const concerns = links
    .flatMap(({id, role, summary}) =>
      role === 'helper' && summary ? {id, tone: getStatusAppearance(summary, nowMs).tone} : [],
    )
    .filter(({tone}) => tone !== 'success');
  const [concern] = concerns;
  if (!concern) {
    return null;
  }
  const isSingle = concerns.length === 1;
  return (
    <ListGroup>
      <ListRow
        title={`${isSingle ? 'A relative' : `${concerns.length} relatives`} may need you`}
        icon="account-alert"
        tone={concerns.some(({tone}) => tone === 'danger') ? 'danger' : 'warning'}
        onPress={() =>
          isSingle
            ? navigation.navigate('FamilyLink', {linkId: concern.id})
            : navigation.navigate('Family')
        }
      />
    </ListGroup>
  );
}

/** Every link is always on Home, so nobody can be a helper unnoticed. */
export function FamilyHomeSection(): ReactElement {
  const navigation = useAppNavigation();
  const allLinks = useFamilyLinks();
  // FamilyHomeNotice shows the first request.
  const firstRequest = allLinks.find(isHelperRequest);
  const links = allLinks.filter(link => link !== firstRequest);
  return (
    <>
      <SectionLabel>Your family</SectionLabel>
      {links.map(link => (
        <LinkCard key={link.id} link={link} />
      ))}
      <ListGroup>
        <ListRow
          title={links.length === 0 ? 'Look out for each other' : 'Add family'}
          subtitle="Invite a helper, or help a relative"
          icon="account-heart"
          onPress={() => navigation.navigate('Family')}
        />
      </ListGroup>
    </>
  );
}
