import {accountFeature} from './features/account';
import {appSecurityFeature} from './features/appSecurity';
import {breachFeature} from './features/breaches';
import type {DevFeature} from './features/devFeature';
import {mailFeature} from './features/mail';

export const DEV_FEATURES: DevFeature[] = [
  mailFeature,
  accountFeature,
  appSecurityFeature,
  breachFeature,
];
