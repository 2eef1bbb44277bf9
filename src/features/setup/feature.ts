import type {Feature} from '../../services/feature';
import {SetupCard} from './components/SetupCard';
import {SetupScreen} from './screens/SetupScreen';

declare global {
  interface AppRoutes {
    Setup: undefined;
  }
}

export const setupFeature: Feature = {
  screens: [{name: 'Setup', component: SetupScreen}],
  slots: {homeCard: SetupCard},
};
