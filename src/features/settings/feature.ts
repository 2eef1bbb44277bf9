import type {Feature} from '../../services/feature';
import {AboutScreen, LicenseScreen} from './AboutScreen';
import {AccountScreen} from './AccountScreen';
import {AppearanceScreen} from './AppearanceScreen';
import {DeleteDataScreen} from './DeleteDataScreen';
import type {License} from './licenses';
import {NotificationsScreen} from './NotificationsScreen';
import {PhonesScreen} from './PhonesScreen';
import {PrivacyScreen} from './PrivacyScreen';
import {SettingsScreen} from './SettingsScreen';

declare global {
  interface AppRoutes {
    Settings: undefined;
    Account: undefined;
    Phones: undefined;
    Notifications: undefined;
    Appearance: undefined;
    Privacy: undefined;
    About: undefined;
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
    {name: 'License', component: LicenseScreen},
    {name: 'DeleteData', component: DeleteDataScreen},
  ],
  tab: {route: 'Settings', label: 'Settings', icon: 'cog-outline', activeIcon: 'cog'},
  // "Export my data" leaves the account's data in the cache, in plain text.
  clearUserData: ({services}) => services.files.deleteSharedFiles(),
};
