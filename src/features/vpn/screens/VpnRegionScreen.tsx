import {useEffect, useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {logFailure} from '../../../services/log';
import {getTunnelManager} from '../../../services/tunnel/tunnelManager';
import {QueryPlaceholder} from '../../../shared/components/QueryPlaceholder';
import {RadioGroup} from '../../../shared/components/RadioGroup';
import {Screen} from '../../../shared/components/Screen';
import {StateView} from '../../../shared/components/StateView';
import {Text} from '../../../shared/components/Text';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {getRegions, refreshRegions, selectRegion} from '../regions';

export function VpnRegionScreen({navigation}: ScreenProps<'VpnRegion'>): ReactElement {
  const session = useSession();
  const regions = useStore(getRegions(session));
  const {intent} = useStore(getTunnelManager(session));
  const [hasFailed, setHasFailed] = useState(false);
  const refresh = useAsyncAction(() => refreshRegions(session));
  const select = useAsyncAction(async (regionId: string) => {
    const region = regions?.find(({id}) => id === regionId);
    navigation.goBack();
    if (region && region.id !== intent.region?.id) {
      await selectRegion(session, region);
    }
  });

  useEffect(() => {
    refreshRegions(session).catch((error: unknown) => {
      logFailure('vpn_regions_failed', error);
      setHasFailed(true);
    });
  }, [session]);

  return (
    <Screen title="Location" onRefresh={() => refreshRegions(session)}>
      {regions === null && (
        <QueryPlaceholder
          status={hasFailed ? 'error' : 'loading'}
          subject="the locations"
          onRetry={() => refreshRegions(session)}
        />
      )}
      {regions?.length === 0 && (
        <StateView
          icon="map-marker-off"
          title="No locations right now"
          message="Our VPN servers are not available. Safe Mode works without them."
          action={{label: 'Retry', onPress: refresh.run, isLoading: refresh.isPending}}
        />
      )}
      {regions && regions.length > 0 && (
        <>
          <Text variant="secondary">
            Websites will think you are here. The nearest place is fastest.
          </Text>
          <RadioGroup
            label="Location"
            options={regions.map(({id, name}) => ({value: id, title: name, icon: 'map-marker'}))}
            value={intent.region?.id ?? null}
            onChange={select.run}
          />
        </>
      )}
    </Screen>
  );
}
