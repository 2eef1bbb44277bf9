import type {Feature} from '../../services/feature';
import {SignInCodeScreen} from './screens/SignInCodeScreen';
import {checkSession, watchAccount} from './watchAccount';
import {WelcomeScreen} from './screens/WelcomeScreen';

declare global {
  interface AppRoutes {
    Welcome: undefined;
    SignInCode: {email: string; resendAfterSeconds: number};
  }
}

export const authFeature: Feature = {
  signedOutScreens: [
    {name: 'Welcome', component: WelcomeScreen},
    {name: 'SignInCode', component: SignInCodeScreen},
  ],
  start: watchAccount,
  runBackgroundTask: checkSession,
};
