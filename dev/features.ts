import {accountFeature} from './features/account';
import type {DevFeature} from './features/devFeature';
import {mailFeature} from './features/mail';

export const DEV_FEATURES: DevFeature[] = [mailFeature, accountFeature];
