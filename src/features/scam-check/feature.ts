import type {Feature} from '../../services/feature';
import {runDetached} from '../../services/log';
import type {Session} from '../../services/session';
import {openRoute} from '../../shared/navigation/openRoute';
import {getCheckTabStore} from './checkStore';
import {CheckScanScreen} from './screens/CheckScanScreen';
import {CheckScreen} from './screens/CheckScreen';

declare global {
  interface AppRoutes {
    Check: undefined;
    CheckScan: undefined;
  }
}

function checkSharedText(session: Session, text: string): void {
  runDetached('scam_check_failed', getCheckTabStore(session).checkText(text));
  openRoute({name: 'Check'});
}

export const scamCheckFeature: Feature = {
  screens: [
    {name: 'Check', component: CheckScreen, path: 'check'},
    {name: 'CheckScan', component: CheckScanScreen},
  ],
  tab: {route: 'Check', label: 'Check', icon: 'magnify-scan', activeIcon: 'magnify-scan'},
  start(session) {
    session.addCleanup(
      session.services.sharedText.onReceive(text => checkSharedText(session, text)),
    );
  },
};
