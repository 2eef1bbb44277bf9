import type {Alias} from '@porchlight/core/schemas/alias';
import type {ProtectionModule, ProtectionSummary} from '../../services/feature';
import {getAliasesQuery} from './queries';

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

export const aliasProtection: ProtectionModule = {
  title: 'Aliases',
  icon: 'at',
  route: {name: 'Aliases'},
  getStores: session => [getAliasesQuery(session)],
  getSummary(session) {
    const state = getAliasesQuery(session).getState();
    return state.status === 'ready' ? summarizeAliases(state.items) : null;
  },
};
