import type {NetworkFacts, WifiFacts} from '@porchlight/core/network/networkFacts';

export const HOME_WIFI: WifiFacts = {
  type: 'wifi',
  connectionId: 'home',
  ssid: 'Maple House',
  security: 'wpa2',
  gateway: {ip_address: '192.168.1.1', mac_address: '00:00:5e:00:53:01'},
  captivePortal: 'absent',
};

export const OPEN_WIFI: WifiFacts = {
  type: 'wifi',
  connectionId: 'cafe',
  ssid: 'Cafe Guest',
  security: 'open',
  gateway: {ip_address: '10.0.0.1', mac_address: null},
  captivePortal: 'absent',
};

/** The networks that the control panel can join, by the label of their button. */
export const SAMPLE_NETWORKS = {
  Home: HOME_WIFI,
  'Home, other access point': {...HOME_WIFI, security: 'wpa3'},
  'Home, other router': {
    ...HOME_WIFI,
    gateway: {ip_address: '192.168.1.1', mac_address: '00:00:5e:00:53:99'},
  },
  'Open copy of Home': {...HOME_WIFI, security: 'open', gateway: OPEN_WIFI.gateway},
  'Open cafe': OPEN_WIFI,
  'Hotel sign-in page': {
    ...OPEN_WIFI,
    ssid: 'Harbourview Hotel and Conference',
    captivePortal: 'present',
  },
  WEP: {...OPEN_WIFI, ssid: 'Village Hall', security: 'wep'},
  'Mobile data': {type: 'cellular'},
} satisfies Record<string, NetworkFacts>;
