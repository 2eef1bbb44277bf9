import type {Feature} from '../../services/feature';
import type {License} from './licenses';
import {AboutScreen} from './screens/AboutScreen';
import {AccountScreen} from './screens/AccountScreen';
import {AppearanceScreen} from './screens/AppearanceScreen';
import {DeleteDataScreen} from './screens/DeleteDataScreen';
import {LicenseScreen} from './screens/LicenseScreen';
import {LicensesScreen} from './screens/LicensesScreen';
import {NotificationsScreen} from './screens/NotificationsScreen';
import {PhonesScreen} from './screens/PhonesScreen';
import {PrivacyScreen} from './screens/PrivacyScreen';
import {SettingsScreen} from './screens/SettingsScreen';

declare global {
  interface AppRoutes {
    Settings: undefined;
    Account: undefined;
    Phones: undefined;
    Notifications: undefined;
    Appearance: undefined;
    Privacy: undefined;
    About: undefined;
    Licenses: undefined;
    License: License;
    DeleteData: undefined;
  }
}

export const settingsFeature: Feature = {
  screens: [
    {name: 'Settings', component: SettingsScreen},
    {name: 'Account', component: AccountScreen},
    {name: 'Phones', component: PhonesScreen},
    {name: 'Notifications', component: NotificationsScreen},
    {name: 'Appearance', component: AppearanceScreen},
    {name: 'Privacy', component: PrivacyScreen},
    {name: 'About', component: AboutScreen},
    {name: 'Licenses', component: LicensesScreen},
    {name: 'License', component: LicenseScreen},
    {name: 'DeleteData', component: DeleteDataScreen},
  ],
  tab: {route: 'Settings', label: 'Settings', icon: 'cog-outline', activeIcon: 'cog'},
  // "Export my data" leaves the account's data in the cache, in plain text.
  clearUserData: ({services}) => services.files.deleteSharedFiles(),
};
