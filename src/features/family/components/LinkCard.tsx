import type {FamilyLink} from '@porchlight/core/schemas/familyLink';
import type {ReactElement} from 'react';
import {IconWell} from '../../../shared/components/IconWell';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow, type ListRowProps} from '../../../shared/components/ListRow';
import {useAppNavigation} from '../../../shared/navigation/routes';
import {RelativeCard} from './RelativeCard';

function getRowProps({role, state, other_email: email}: FamilyLink): ListRowProps {
  if (role === 'helper' || email === null) {
    return {
      title: 'Waiting for your relative',
      subtitle: 'They still need to confirm you',
      icon: 'timer-sand',
    };
  }
  return state === 'pending'
    ? {title: email, subtitle: 'Asks to be your helper', icon: 'account-question', tone: 'warning'}
    : {title: email, subtitle: 'Your family helper', leading: <IconWell initialOf={email} />};
}

/** One link in any state, from either side. */
export function LinkCard({link}: {link: FamilyLink}): ReactElement {
  const navigation = useAppNavigation();
  return link.role === 'helper' && link.summary ? (
    <RelativeCard link={link} summary={link.summary} />
  ) : (
    <ListGroup>
      <ListRow
        {...getRowProps(link)}
        onPress={() => navigation.navigate('FamilyLink', {linkId: link.id})}
      />
    </ListGroup>
  );
}
