import type {Feature} from '../../services/feature';
import {HomeScreen} from './screens/HomeScreen';

export const homeFeature: Feature = {
  screens: [{name: 'Home', component: HomeScreen}],
  tab: {route: 'Home', label: 'Home', icon: 'home-outline', activeIcon: 'home'},
};
