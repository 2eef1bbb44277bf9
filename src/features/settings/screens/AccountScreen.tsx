import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {getUser} from '../../../services/user';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {Notice} from '../../../shared/components/Notice';
import {Screen} from '../../../shared/components/Screen';
import {useSession} from '../../../shared/hooks/useSession';

const PLAN_DESCRIPTIONS = {
  active: 'Active',
  none: 'No paid plan. Every protection is included.',
};

export function AccountScreen(): ReactElement {
  const user = useStore(getUser(useSession()));
  return (
    <Screen title="Account">
      {user ? (
        <ListGroup>
          <ListRow icon="email-outline" title="Email address" subtitle={user.email} />
          <ListRow
            icon="star-outline"
            title="Plan"
            subtitle={PLAN_DESCRIPTIONS[user.plan_status]}
          />
          <ListRow
            icon="calendar-outline"
            title="With Porchlight since"
            subtitle={format(user.created_at, 'd MMMM yyyy')}
          />
        </ListGroup>
      ) : (
        <Notice tone="warning" message="Your details will appear once this phone is online." />
      )}
      <Notice
        icon="key-outline"
        title="No password to remember"
        message="You sign in with a code that we email to you. Never tell that code to anyone."
      />
    </Screen>
  );
}
