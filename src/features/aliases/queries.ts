import {
  ALIAS_LIMITS,
  aliasSchema,
  countsTowardLimit,
  type Alias,
  type AliasType,
} from '@porchlight/core/schemas/alias';
import {defineCachedQuery} from '../../services/cachedQuery';

export const getAliasesQuery = defineCachedQuery<Alias>({
  key: 'aliases',
  collection: 'aliases',
  schema: aliasSchema,
  // Hides an alias whose deletion is still queued.
  filter: {state: ['active', 'paused']},
});

export function countUsage(aliases: Alias[], type: AliasType): number {
  return aliases.filter(alias => alias.type === type && countsTowardLimit(alias)).length;
}

export function isAtLimit(aliases: Alias[], type: AliasType): boolean {
  return countUsage(aliases, type) >= ALIAS_LIMITS[type];
}
