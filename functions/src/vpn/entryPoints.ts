import {
  listVpnRegionsCallable,
  registerVpnPeerCallable,
  removeVpnPeerCallable,
} from '@porchlight/core/api/vpn';
import {syncVpnGatewayCallable} from '@porchlight/core/api/vpnGateway';
import {z} from 'zod';
import {createCallable} from '../shared/callables';
import {createHttpEndpoint} from '../shared/httpEndpoints';
import {parseRequest} from '../shared/requests';
import {requireGatewayToken, identifyGateway} from './gatewayTokens';
import {readChangedLeases} from './leases';
import {listRegions} from './regions';
import {registerPeer} from './registerPeer';
import {removeVpnPeers} from './removePeers';

const syncBodySchema = z.object({data: syncVpnGatewayCallable.requestSchema});

export const listVpnRegions = createCallable(listVpnRegionsCallable, listRegions);

export const registerVpnPeer = createCallable(registerVpnPeerCallable, registerPeer);

export const removeVpnPeer = createCallable(
  removeVpnPeerCallable,
  async (dependencies, {userId}, request) => {
    await removeVpnPeers(dependencies, {userId, deviceId: request.device_id});
    return {};
  },
);

export const syncVpnGateway = createHttpEndpoint(
  requireGatewayToken,
  async (dependencies, request, response) => {
    const {data} = parseRequest(syncBodySchema, request.body);
    const regionId = await identifyGateway(dependencies, request);
    response.json({result: await readChangedLeases(dependencies, regionId, data.cursor)});
  },
);
