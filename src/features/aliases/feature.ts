import type {Alias, AliasType} from '@porchlight/core/schemas/alias';
import type {Feature} from '../../services/feature';
import type {AliasRequest} from './actions';
import {aliasProtection} from './protection';
import {AliasesScreen} from './screens/AliasesScreen';
import {AliasLabelScreen} from './screens/AliasLabelScreen';
import {AliasScreen} from './screens/AliasScreen';
import {ForwardingNumberScreen} from './screens/ForwardingNumberScreen';
import {NewAliasScreen} from './screens/NewAliasScreen';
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

export const aliasesFeature: Feature = {
  screens: [
    {name: 'Aliases', component: AliasesScreen},
    {name: 'Alias', component: AliasScreen},
    {name: 'NewAlias', component: NewAliasScreen},
    {name: 'AliasLabel', component: AliasLabelScreen},
    {name: 'ForwardingNumber', component: ForwardingNumberScreen},
    {name: 'VerifyForwardingNumber', component: VerifyNumberScreen},
  ],
  protection: aliasProtection,
  alerts: {
    source: 'alias',
    label: 'Aliases',
    icon: 'at',
    findRoute: (_session, alert) => ({name: 'Alias', params: {aliasId: alert.ref_id}}),
  },
};
