import {randomBytes} from 'node:crypto';
import {saveRegion} from '../../functions/src/vpn/regions';
import type {DevFeature} from './devFeature';

/** No gateway runs at these endpoints, which are documentation addresses (RFC 5737). */
const REGIONS = [
  {id: 'us-east', name: 'United States (East)', country_code: 'US', endpoint: '203.0.113.10:51820'},
  {id: 'us-west', name: 'United States (West)', country_code: 'US', endpoint: '203.0.113.11:51820'},
  {id: 'uk', name: 'United Kingdom', country_code: 'GB', endpoint: '203.0.113.12:51820'},
  {id: 'canada', name: 'Canada', country_code: 'CA', endpoint: '203.0.113.13:51820'},
  {id: 'australia', name: 'Australia', country_code: 'AU', endpoint: '203.0.113.14:51820'},
];

export const vpnFeature: DevFeature = {
  async seedSharedData(dependencies) {
    await Promise.all(
      REGIONS.map(region =>
        saveRegion(dependencies, {
          ...region,
          server_public_key: randomBytes(32).toString('base64'),
        }),
      ),
    );
  },
};
