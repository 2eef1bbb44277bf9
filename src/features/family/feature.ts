import {getLoadedItems} from '../../services/cachedQuery';
import type {Feature} from '../../services/feature';
import {runDetached} from '../../services/log';
import {FamilyHomeNotice, FamilyHomeSection} from './components/HomeSections';
import {getFamilyLinksQuery, getRelativeContacts} from './familyLinks';
import {INVITATION_PATH} from './invitationUrl';
import {FamilyLinkScreen} from './screens/FamilyLinkScreen';
import {FamilyScreen} from './screens/FamilyScreen';
import {InviteHelperScreen} from './screens/InviteHelperScreen';
import {JoinFamilyScreen} from './screens/JoinFamilyScreen';
import {RelativeContactScreen} from './screens/RelativeContactScreen';
import {ScanInvitationScreen} from './screens/ScanInvitationScreen';
import {getStatusReporter} from './statusReport';

declare global {
  interface AppRoutes {
    Family: undefined;
    FamilyLink: {linkId: string};
    InviteHelper: undefined;
    JoinFamily: {code?: string} | undefined;
    ScanInvitation: undefined;
    RelativeContact: {linkId: string};
  }
}

export const familyFeature: Feature = {
  screens: [
    {name: 'Family', component: FamilyScreen},
    {name: 'FamilyLink', component: FamilyLinkScreen},
    {name: 'InviteHelper', component: InviteHelperScreen},
    {name: 'JoinFamily', component: JoinFamilyScreen, path: `${INVITATION_PATH}/:code`},
    {name: 'ScanInvitation', component: ScanInvitationScreen},
    {name: 'RelativeContact', component: RelativeContactScreen},
  ],
  slots: {homeCard: FamilyHomeNotice, homeFooter: FamilyHomeSection},
  alerts: {
    source: 'family',
    label: 'Family',
    icon: 'account-heart',
    findRoute: (_session, alert) => ({name: 'FamilyLink', params: {linkId: alert.ref_id}}),
    findMessage(session, {ref_id: linkId}) {
      const links = getLoadedItems(getFamilyLinksQuery(session).getState());
      const name =
        getRelativeContacts(session).getState()[linkId]?.name ??
        links.find(({id}) => id === linkId)?.other_email;
      return name ? `About ${name}. Tap to see more.` : null;
    },
  },
  start: session => runDetached('family_report_failed', getStatusReporter(session).reportStatus()),
  runBackgroundTask: session => getStatusReporter(session).reportStatus(),
};
