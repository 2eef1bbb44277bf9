import {accountFeature} from './features/account';
import {aliasFeature} from './features/aliases';
import {appSecurityFeature} from './features/appSecurity';
import {blocklistFeature} from './features/blocklist';
import {breachFeature} from './features/breaches';
import type {DevFeature} from './features/devFeature';
import {emailSecurityFeature} from './features/emailSecurity';
import {familyFeature} from './features/family';
import {mailFeature} from './features/mail';
import {vpnFeature} from './features/vpn';

export const DEV_FEATURES: DevFeature[] = [
  blocklistFeature,
  vpnFeature,
  mailFeature,
  accountFeature,
  appSecurityFeature,
  breachFeature,
  emailSecurityFeature,
  familyFeature,
  aliasFeature,
];
