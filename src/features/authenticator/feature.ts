import type {Feature} from '../../services/feature';
import type {ScreenDefinition} from '../../shared/navigation/routes';
import {OpenCodesButton} from './components/OpenCodesButton';
import {authenticatorProtection} from './protection';
import {AddAccountScreen} from './screens/AddAccountScreen';
import {BackupScreen} from './screens/BackupScreen';
import {CodesScreen} from './screens/CodesScreen';
import {EditAccountScreen} from './screens/EditAccountScreen';
import {ImportScreen} from './screens/ImportScreen';
import {ManageScreen} from './screens/ManageScreen';
import {ManualEntryScreen} from './screens/ManualEntryScreen';
import {ScanScreen} from './screens/ScanScreen';

declare global {
  interface AppRoutes {
    Codes: {isBackupOffered: boolean} | undefined;
    CodesAdd: undefined;
    CodesScan: {isTransfer: boolean} | undefined;
    CodesManualEntry: undefined;
    CodesImport: undefined;
    CodesBackup: undefined;
    CodesManage: undefined;
    CodesEdit: {accountId: string};
  }
}

const SCREENS: ScreenDefinition[] = [
  {name: 'Codes', component: CodesScreen},
  {name: 'CodesAdd', component: AddAccountScreen},
  {name: 'CodesScan', component: ScanScreen},
  {name: 'CodesManualEntry', component: ManualEntryScreen},
  {name: 'CodesImport', component: ImportScreen},
  {name: 'CodesBackup', component: BackupScreen},
  {name: 'CodesManage', component: ManageScreen},
  {name: 'CodesEdit', component: EditAccountScreen},
];

/** It has no `clearUserData`: the vault belongs to the phone and outlives every session. */
export const authenticatorFeature: Feature = {
  screens: SCREENS,
  signedOutScreens: SCREENS,
  tab: {route: 'Codes', label: 'Codes', icon: 'key-outline', activeIcon: 'key'},
  protection: authenticatorProtection,
  slots: {welcomeAction: OpenCodesButton},
};
