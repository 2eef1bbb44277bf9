import type {Alias, AliasType} from '@porchlight/core/schemas/alias';
import type {Feature, ProtectionSummary} from '../../services/feature';
import type {AliasRequest} from './actions';
import {AliasesScreen} from './screens/AliasesScreen';
import {AliasLabelScreen} from './screens/AliasLabelScreen';
import {AliasScreen} from './screens/AliasScreen';
import {ForwardingNumberScreen} from './screens/ForwardingNumberScreen';
import {NewAliasScreen} from './screens/NewAliasScreen';
import {getAliasesQuery} from './queries';
import {VerifyNumberScreen} from './screens/VerifyNumberScreen';

declare global {
  interface AppRoutes {
    Aliases: {type: AliasType} | undefined;
    Alias: {aliasId: string; isNew?: boolean};
    NewAlias: {type: AliasType};
    AliasLabel: {alias: Alias};
    /** `pendingAlias` is created once the number is verified. */
    ForwardingNumber: {pendingAlias: AliasRequest | null};
    VerifyForwardingNumber: {
      number: string;
      resendAfterSeconds: number;
      pendingAlias: AliasRequest | null;
    };
  }
}

function summarizeAliases(aliases: Alias[]): ProtectionSummary {
  const activeCount = aliases.filter(({state}) => state === 'active').length;
  return activeCount > 0
    ? {isOn: true, label: `${activeCount} active`, tone: 'success', concerns: []}
    : {
        isOn: false,
        label: aliases.length > 0 ? 'Paused' : 'Not set up',
        tone: 'neutral',
        concerns: [],
      };
}

export const aliasesFeature: Feature = {
  screens: [
    {name: 'Aliases', component: AliasesScreen},
    {name: 'Alias', component: AliasScreen},
    {name: 'NewAlias', component: NewAliasScreen},
    {name: 'AliasLabel', component: AliasLabelScreen},
    {name: 'ForwardingNumber', component: ForwardingNumberScreen},
    {name: 'VerifyForwardingNumber', component: VerifyNumberScreen},
  ],
  protection: {
    title: 'Aliases',
    icon: 'at',
    route: {name: 'Aliases'},
    getStores: session => [getAliasesQuery(session)],
    getSummary(session) {
      const state = getAliasesQuery(session).getState();
      return state.status === 'ready' ? summarizeAliases(state.items) : null;
    },
  },
  alerts: {
    source: 'alias',
    label: 'Aliases',
    icon: 'at',
    findRoute: (_session, alert) => ({name: 'Alias', params: {aliasId: alert.ref_id}}),
  },
};
