import fc from 'fast-check';
import {getTunnelCidrs} from '@porchlight/core/api/vpnGateway';
import {getRunParameters} from '../../../../dev/testing/properties';
import {listPeerChanges} from '../wireGuard';

it('changes nothing when `wg show` lists the expected peers', () => {
  const keys = fc.base64String({minLength: 44, maxLength: 44});
  const peerMaps = fc.map(keys, fc.nat(0xffff).map(getTunnelCidrs));
  const property = fc.property(peerMaps, peers => {
    const lines = [...peers].map(([key, cidrs]) => `${key}\t${cidrs.toReversed().join(' ')}\n`);

    expect(listPeerChanges(lines.join(''), peers)).toEqual([]);
  });

  fc.assert(property, getRunParameters());
});
