import {MINUTE_MS} from '@porchlight/core/time';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {getTunnelManager} from '../../../services/tunnel/tunnelManager';
import {Button} from '../../../shared/components/Button';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {Screen} from '../../../shared/components/Screen';
import {StateView} from '../../../shared/components/StateView';
import {Text} from '../../../shared/components/Text';
import {formatClockTime} from '../../../shared/format/time';
import {runUserAction} from '../../../shared/hooks/useAsyncAction';
import {useNow} from '../../../shared/hooks/useNow';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {listActiveOverrides, removeOverrides} from '../overrides';

export function AllowedSitesScreen({navigation}: ScreenProps<'AllowedSites'>): ReactElement {
  const session = useSession();
  const {intent} = useStore(getTunnelManager(session));
  const overrides = listActiveOverrides(intent.overrides, useNow(MINUTE_MS));

  return (
    <Screen title="Websites you allowed">
      {overrides.length === 0 ? (
        <StateView
          icon="lock-check-outline"
          title="No allowed websites"
          message="If you open a blocked website anyway, you can undo it here."
          action={{label: 'Back to Safe Mode', onPress: () => navigation.goBack()}}
        />
      ) : (
        <>
          <Text variant="secondary">You chose to open these blocked websites.</Text>
          <ListGroup>
            {overrides.map(({domain, expires_at: expiresAt}) => (
              <ListRow
                key={`${domain} ${expiresAt}`}
                title={domain}
                subtitle={
                  expiresAt === null
                    ? 'Always allowed'
                    : `Allowed until ${formatClockTime(expiresAt)}`
                }
                icon="lock-open-variant"
                tone="warning"
                trailing={
                  <Button
                    isCompact
                    variant="tonal"
                    label="Block"
                    accessibilityLabel={`Block ${domain}`}
                    onPress={() => runUserAction(() => removeOverrides(session, domain))}
                  />
                }
              />
            ))}
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
