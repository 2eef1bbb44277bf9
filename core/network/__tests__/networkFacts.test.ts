import {
  classifyProbeResult,
  parseAndroidNetwork,
  parseGateway,
  parseIosNetwork,
} from '../networkFacts';

const ANDROID_WIFI = {
  type: 'wifi',
  connectionId: '3-100',
  ssid: '"Maple House"',
  securityType: null,
  scanCapabilities: null,
  gatewayAddresses: [],
  hasCaptivePortal: false,
  isValidated: true,
};

describe('parseAndroidNetwork', () => {
  it.each([
    [{securityType: 0}, 'open'],
    [{securityType: 1}, 'wep'],
    [{securityType: 2}, 'wpa_unknown'],
    [{securityType: 4}, 'wpa3'],
    [{securityType: 6}, 'enhanced_open'],
    [{securityType: -1}, 'unknown'],
    [{scanCapabilities: '[ESS]'}, 'open'],
    [{scanCapabilities: '[WPS][ESS]'}, 'open'],
    [{scanCapabilities: '[RSN-OWE_TRANSITION-CCMP][ESS]'}, 'open'],
    [{scanCapabilities: '[RSN-OWE-CCMP][ESS]'}, 'enhanced_open'],
    [{scanCapabilities: '[WEP][ESS]'}, 'wep'],
    [{scanCapabilities: '[WPA-PSK-TKIP][ESS]'}, 'wpa'],
    [{scanCapabilities: '[WPA-PSK-TKIP][WPA2-PSK-CCMP][ESS]'}, 'wpa2'],
    [{scanCapabilities: '[RSN-PSK+SAE-CCMP][ESS]'}, 'wpa3'],
    [{}, 'unknown'],
  ])('reads the security of %j as %s', (facts, security) => {
    expect(parseAndroidNetwork({...ANDROID_WIFI, ...facts})).toMatchObject({security});
  });

  it.each([
    ['"Maple House"', 'Maple House'],
    ['"The "Best" Inn"', 'The "Best" Inn'],
    ['<unknown ssid>', null],
    [null, null],
  ])('reads the SSID %s as %s', (input, ssid) => {
    expect(parseAndroidNetwork({...ANDROID_WIFI, ssid: input})).toMatchObject({ssid});
  });

  it.each([
    [{hasCaptivePortal: true, isValidated: false}, 'present'],
    [{isValidated: false}, 'unknown'],
    [{isValidated: true}, 'absent'],
  ])('reads the captive portal of %j as %s', (facts, captivePortal) => {
    expect(parseAndroidNetwork({...ANDROID_WIFI, ...facts})).toMatchObject({captivePortal});
  });
});

describe('parseIosNetwork', () => {
  it('knows neither name nor security without location access', () => {
    const facts = parseIosNetwork({type: 'wifi', gatewayAddresses: []});

    expect(facts).toMatchObject({ssid: null, security: 'unknown'});
  });

  it('claims no WPA version for a personal network', () => {
    const facts = parseIosNetwork({type: 'wifi', securityType: 'personal', gatewayAddresses: []});

    expect(facts).toMatchObject({security: 'wpa_unknown'});
  });
});

it.each([
  [['fe80::200:5eff:fe00:5301%en0', '192.168.1.1'], '192.168.1.1', '00:00:5e:00:53:01'],
  [['fe80:0:0:0:3a:ff:fe0b:c'], null, '02:3a:00:0b:00:0c'],
  [['fe80::1', '10.0.0.1%en0'], '10.0.0.1', null],
  [['fe80::8d2c:41aa:9be0:77f1'], null, null],
  [[], null, null],
])('parses the gateway addresses %j', (addresses, ipAddress, macAddress) => {
  expect(parseGateway(addresses)).toEqual({ip_address: ipAddress, mac_address: macAddress});
});

it.each([
  [{statusCode: 204}, 'absent'],
  [{statusCode: 200}, 'present'],
  [{errorCode: -1202}, 'present'],
  [{statusCode: 503}, 'unknown'],
  [{errorCode: -1001}, 'unknown'],
])('classifies the probe result %j as %s', (result, expected) => {
  expect(classifyProbeResult(result)).toBe(expected);
});
