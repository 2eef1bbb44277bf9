import type {Feature} from '../../services/feature';
import {AppearanceScreen} from './AppearanceScreen';
import {SettingsScreen} from './SettingsScreen';

declare global {
  interface AppRoutes {
    Settings: undefined;
    Appearance: undefined;
  }
}

export const settingsFeature: Feature = {
  screens: [
    {name: 'Settings', component: SettingsScreen},
    {name: 'Appearance', component: AppearanceScreen},
  ],
  tab: {route: 'Settings', label: 'Settings', icon: 'cog-outline', activeIcon: 'cog'},
};
