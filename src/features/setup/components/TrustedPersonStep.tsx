import {isActiveHelperLink} from '@porchlight/core/schemas/familyLink';
import type {ReactElement} from 'react';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {formatCount} from '../../../shared/format/count';
import {useAppNavigation} from '../../../shared/navigation/routes';
import {useFamilyLinks} from '../../family/familyLinks';
import {ContactRow} from '../../help/components/ContactRow';
import {StepLayout} from './StepLayout';

export function TrustedPersonStep(): ReactElement {
  const navigation = useAppNavigation();
  const helperCount = useFamilyLinks().filter(isActiveHelperLink).length;
  return (
    <StepLayout step="trusted_person">
      <ListGroup>
        <ContactRow role="trusted_person" />
        <ListRow
          title={helperCount > 0 ? formatCount(helperCount, 'family helper') : 'Invite a helper'}
          subtitle="They hear when you need help"
          icon="link-variant"
          onPress={() => navigation.navigate(helperCount > 0 ? 'Family' : 'InviteHelper')}
        />
      </ListGroup>
    </StepLayout>
  );
}
