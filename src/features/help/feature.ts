import type {ContactRole} from '../../services/contacts';
import type {Feature} from '../../services/feature';
import {GetHelpButton} from './components/GetHelpButton';
import {ContactScreen} from './screens/ContactScreen';
import {GetHelpScreen} from './screens/GetHelpScreen';
import {RecoveryChecklistScreen} from './screens/RecoveryChecklistScreen';
import {RecoveryStartScreen} from './screens/RecoveryStartScreen';
import {ReportScamScreen} from './screens/ReportScamScreen';
import {RequestAdviceScreen} from './screens/RequestAdviceScreen';
import {RequestQuestionsScreen} from './screens/RequestQuestionsScreen';
import type {WarningSign} from './warningSigns';

declare global {
  interface AppRoutes {
    GetHelp: undefined;
    RequestQuestions: undefined;
    /** Null when the user answered no to every question. */
    RequestAdvice: {sign: WarningSign | null};
    RecoveryStart: undefined;
    RecoveryChecklist: undefined;
    ReportScam: undefined;
    Contact: {role: ContactRole; shouldCall?: boolean};
  }
}

/** Every screen here works offline. */
export const helpFeature: Feature = {
  screens: [
    {name: 'GetHelp', component: GetHelpScreen},
    {name: 'RequestQuestions', component: RequestQuestionsScreen},
    {name: 'RequestAdvice', component: RequestAdviceScreen},
    {name: 'RecoveryStart', component: RecoveryStartScreen},
    {name: 'RecoveryChecklist', component: RecoveryChecklistScreen},
    {name: 'ReportScam', component: ReportScamScreen},
    {name: 'Contact', component: ContactScreen},
  ],
  slots: {homeHeader: GetHelpButton},
};
