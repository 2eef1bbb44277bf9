import {alertsFeature} from '../features/alerts/feature';
import {aliasesFeature} from '../features/aliases/feature';
import {appSecurityFeature} from '../features/app-security/feature';
import {authFeature} from '../features/auth/feature';
import {authenticatorFeature} from '../features/authenticator/feature';
import {breachMonitorFeature} from '../features/breach-monitor/feature';
import {emailSecurityFeature} from '../features/email-security/feature';
import {familyFeature} from '../features/family/feature';
import {helpFeature} from '../features/help/feature';
import {homeFeature} from '../features/home/feature';
import {safeModeFeature} from '../features/safe-mode/feature';
import {scamCheckFeature} from '../features/scam-check/feature';
import {networkSecurityFeature} from '../features/network-security/feature';
import {settingsFeature} from '../features/settings/feature';
import {setupFeature} from '../features/setup/feature';
import {syncFeature} from '../features/sync/feature';
import {vpnFeature} from '../features/vpn/feature';
import type {Feature} from '../services/feature';

/** The order of this list is the order of the tabs, and of the tiles on Home. */
export const FEATURES: readonly Feature[] = [
  authFeature,
  syncFeature,
  homeFeature,
  safeModeFeature,
  scamCheckFeature,
  emailSecurityFeature,
  breachMonitorFeature,
  vpnFeature,
  networkSecurityFeature,
  appSecurityFeature,
  aliasesFeature,
  authenticatorFeature,
  familyFeature,
  setupFeature,
  helpFeature,
  alertsFeature,
  settingsFeature,
];
