import {vpnRegionSummarySchema, type VpnRegionSummary} from '@porchlight/core/api/vpn';
import type {VpnRegion} from '@porchlight/core/schemas/vpnRegion';
import type {Dependencies} from '../shared/dependencies';
import {getRegionCollection, readRegions} from './documents';
import {createGatewayToken, hashGatewayToken} from './gatewayTokens';

export async function listRegions(
  dependencies: Dependencies,
): Promise<{regions: VpnRegionSummary[]}> {
  const regions = await readRegions(dependencies);
  return {regions: regions.map(region => vpnRegionSummarySchema.parse(region))};
}

/** Creates or replaces a region, and keeps its leases. Returns its gateway's new token. */
export async function saveRegion(
  {firestore}: Dependencies,
  region: Omit<VpnRegion, 'token_hash'>,
): Promise<string> {
  const token = createGatewayToken();
  await getRegionCollection(firestore)
    .doc(region.id)
    .set({...region, token_hash: hashGatewayToken(token)});
  return token;
}

/** Its leases stay until their phones register elsewhere or sign out, which releases them. */
export async function deleteRegion({firestore}: Dependencies, regionId: string): Promise<void> {
  const reference = getRegionCollection(firestore).doc(regionId);
  if (!(await reference.get()).exists) throw new Error(`No region has the id ${regionId}`);
  await reference.delete();
}
