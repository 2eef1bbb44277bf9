import {parseArgs} from 'node:util';
import {vpnRegionSchema} from '@porchlight/core/schemas/vpnRegion';
import type {Dependencies} from '../src/shared/dependencies';
import {parseRequest} from '../src/shared/requests';
import {readRegions} from '../src/vpn/documents';
import {deleteRegion, saveRegion} from '../src/vpn/regions';
import type {OperatorCommand} from './command';

export const VPN_COMMANDS: OperatorCommand[] = [
  {
    name: 'list-vpn-regions',
    usage: '',
    summary: 'Shows each VPN region with its endpoint.',
    async run(dependencies: Dependencies): Promise<void> {
      for (const {id, name, country_code, endpoint} of await readRegions(dependencies)) {
        console.log(`${id}: ${name} (${country_code}) ${endpoint}`);
      }
    },
  },
  {
    name: 'set-vpn-region',
    usage: '<id> --name <name> --country <code> --endpoint <host:port> --public-key <key>',
    summary: "Adds or replaces a VPN region, and prints its gateway's new token.",
    async run(dependencies: Dependencies, args: string[]): Promise<void> {
      const {values, positionals} = parseArgs({
        args,
        allowPositionals: true,
        options: {
          name: {type: 'string'},
          country: {type: 'string'},
          endpoint: {type: 'string'},
          'public-key': {type: 'string'},
        },
      });
      const region = parseRequest(vpnRegionSchema.omit({token_hash: true}), {
        id: positionals[0],
        name: values.name,
        country_code: values.country?.toUpperCase(),
        endpoint: values.endpoint,
        server_public_key: values['public-key'],
      });
      console.log(`GATEWAY_TOKEN=${await saveRegion(dependencies, region)}`);
    },
  },
  {
    name: 'remove-vpn-region',
    usage: '<id>',
    summary: "Removes a VPN region, which voids its gateway's token.",
    async run(dependencies: Dependencies, [regionId]: string[]): Promise<void> {
      if (!regionId) throw new Error('Expected the id of a region');
      await deleteRegion(dependencies, regionId);
      console.log(`Removed the region ${regionId}.`);
    },
  },
];
