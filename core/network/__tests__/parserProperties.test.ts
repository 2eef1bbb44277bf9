import fc from 'fast-check';
import {ZodError} from 'zod';
import {catchParseError, corruptJson, getRunParameters} from '../../../dev/testing/properties';
import {wifiSecuritySchema} from '../../schemas/networkCheck';
import {parseAndroidNetwork, parseGateway, parseIosNetwork} from '../networkFacts';

const WIFI = {type: 'wifi', ssid: '"Home"', gatewayAddresses: ['192.168.1.1', 'fe80::1%wlan0']};
const ANDROID_WIFI = {
  ...WIFI,
  connectionId: '100',
  securityType: 2,
  scanCapabilities: '[WPA2-PSK-CCMP][ESS]',
  hasCaptivePortal: false,
  isValidated: true,
};

it('recovers every MAC address from its link-local address', () => {
  const property = fc.property(fc.uint8Array({minLength: 6, maxLength: 6}), mac => {
    const interfaceId = Buffer.of(mac[0] ^ 2, mac[1], mac[2], 0xff, 0xfe, ...mac.subarray(3));
    const groups = interfaceId.toString('hex').match(/..../g).join(':');
    const address = new URL(`http://[fe80::${groups}]`).hostname.slice(1, -1);

    expect(parseGateway([`${address}%wlan0`]).mac_address).toBe(
      Buffer.from(mac).toString('hex').match(/../g).join(':'),
    );
  });

  fc.assert(property, {...getRunParameters(300), examples: [[Uint8Array.of(2, 0, 0, 1, 2, 3)]]});
});

it.each([
  ['Android', ANDROID_WIFI, parseAndroidNetwork],
  ['iOS', {...WIFI, securityType: 'personal'}, parseIosNetwork],
])('reads a known security type from a corrupt %s result, or refuses it', (_name, wifi, parse) => {
  const property = fc.property(corruptJson(wifi), result => {
    const facts = catchParseError(ZodError, () => parse(result));

    expect([undefined, ...wifiSecuritySchema.options]).toContain(facts?.security);
  });

  fc.assert(property, getRunParameters());
});
