import {
  listVpnRegionsCallable,
  vpnRegionSummarySchema,
  type VpnRegionSummary,
} from '@porchlight/core/api/vpn';
import {z} from 'zod';
import type {Session} from '../../services/session';
import {defineStoredValue} from '../../services/storage';
import {getTunnelManager} from '../../services/tunnel/tunnelManager';
import {isSwitchedOn} from '../../services/tunnel/tunnelView';

export const getRegions = defineStoredValue<VpnRegionSummary[] | null>({
  key: 'cache/vpn_regions',
  version: 1,
  schema: z.array(vpnRegionSummarySchema).nullable(),
  initialValue: null,
});

export async function refreshRegions(session: Session): Promise<VpnRegionSummary[]> {
  const {regions} = await session.call(listVpnRegionsCallable, {});
  await getRegions(session).write(regions);
  return regions;
}

/** Banks and shops distrust visitors from abroad, so the default is in the phone's own country. */
async function findDefaultRegion(session: Session): Promise<VpnRegionSummary> {
  const regions = await refreshRegions(session);
  const {countryCode} = session.services.deviceInfo;
  const region = regions.find(({country_code}) => country_code === countryCode) ?? regions[0];
  if (!region) {
    throw new Error('listVpnRegions returned no region');
  }
  return region;
}

export function connectVpn(session: Session): Promise<void> {
  const manager = getTunnelManager(session);
  return manager.connectVpn(
    async () => manager.getState().intent.region ?? findDefaultRegion(session),
  );
}

/** Moves a running VPN to `region`, or remembers it for the next connection. */
export function selectRegion(session: Session, region: VpnRegionSummary): Promise<void> {
  const manager = getTunnelManager(session);
  return isSwitchedOn(manager.getState().vpn)
    ? manager.connectVpn(() => Promise.resolve(region))
    : manager.dispatch({type: 'region_selected', region});
}
