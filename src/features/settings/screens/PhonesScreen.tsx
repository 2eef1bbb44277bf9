import {signOutDeviceCallable} from '@porchlight/core/api/auth';
import type {Device} from '@porchlight/core/schemas/device';
import {MINUTE_MS} from '@porchlight/core/time';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {getLoadedItems} from '../../../services/cachedQuery';
import {getDevicesQuery} from '../../../services/devices';
import {showBanner} from '../../../shared/components/Banner';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {Notice} from '../../../shared/components/Notice';
import {QueryPlaceholder} from '../../../shared/components/QueryPlaceholder';
import {Screen} from '../../../shared/components/Screen';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {formatTimeAgo} from '../../../shared/format/time';
import {useNow} from '../../../shared/hooks/useNow';
import {useSession} from '../../../shared/hooks/useSession';
import {getPhoneStatus} from '../phoneStatus';
import {SignOutButton} from '../components/SignOutButton';

const STATUS_CHIPS = {
  protected: {label: 'Protected', tone: 'success'},
  off: {label: 'Safe Mode off', tone: 'warning'},
  unknown: {label: 'Unknown', tone: 'neutral'},
} as const;

function PhoneList({label, devices}: {label: string; devices: Device[]}): ReactElement {
  const nowMs = useNow(MINUTE_MS);
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <ListGroup>
        {devices.map(device => (
          <ListRow
            key={device.id}
            icon={device.platform === 'ios' ? 'apple' : 'android'}
            title={device.name}
            subtitle={`Seen ${formatTimeAgo(device.last_contact_at, nowMs)}`}
            chip={STATUS_CHIPS[getPhoneStatus(device, nowMs)]}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function PhonesScreen(): ReactElement {
  const session = useSession();
  const query = getDevicesQuery(session);
  const state = useStore(query);
  const isThisPhone = (device: Device): boolean => device.id === session.device.id;

  async function signOutOtherPhones(): Promise<void> {
    // The cached list could lack the very phone that the user wants to remove.
    await query.refresh();
    for (const device of getLoadedItems(query.getState()).filter(item => !isThisPhone(item))) {
      await session.call(signOutDeviceCallable, {device_id: device.id});
    }
    showBanner({title: 'Your other phones are signed out', tone: 'success'});
  }

  if (state.status !== 'ready') {
    return (
      <Screen title="Phones">
        <QueryPlaceholder status={state.status} subject="your phones" onRetry={query.refresh} />
      </Screen>
    );
  }
  const otherPhones = state.items
    .filter(device => !isThisPhone(device))
    .sort((first, second) => second.last_contact_at - first.last_contact_at);
  return (
    <Screen title="Phones" onRefresh={query.refresh}>
      <PhoneList label="This phone" devices={state.items.filter(isThisPhone)} />
      {otherPhones.length > 0 ? (
        <>
          <PhoneList label="Other phones" devices={otherPhones} />
          <SignOutButton
            label="Sign out other phones"
            question="Sign out your other phones?"
            consequence="They won’t be protected until someone signs in again. This phone stays signed in."
            onConfirm={signOutOtherPhones}
          />
        </>
      ) : (
        <Notice
          icon="cellphone-check"
          title="No other phones are signed in"
          message="To protect another phone, install Porchlight on it and sign in with the same email."
        />
      )}
    </Screen>
  );
}
