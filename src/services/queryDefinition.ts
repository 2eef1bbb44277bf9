import {limit, orderBy, query, where, type Query} from 'firebase/firestore';
import type {z} from 'zod';
import type {DocumentPatch} from './actionQueue';
import {getUserCollection, type Session} from './session';

export interface Identified {
  id: string;
}

type NumberField<Item> = {
  [Field in keyof Item]: Item[Field] extends number ? Field : never;
}[keyof Item];

/** A query on one subcollection of the signed-in user. */
export interface QueryDefinition<Item extends Identified> {
  key: string;
  collection: string;
  schema: z.ZodType<Item>;
  /** The values that each field may have. */
  filter?: {[Field in keyof Item]?: Item[Field][]};
  newestFirstBy?: NumberField<Item> & string;
  /** The size of the first page, which is also all that the cache keeps. */
  pageSize?: number;
}

function listFilters<Item extends Identified>({
  filter = {},
}: QueryDefinition<Item>): [keyof Item & string, unknown[]][] {
  return Object.entries(filter) as [keyof Item & string, unknown[]][];
}

export function createFirestoreQuery<Item extends Identified>(
  session: Session,
  definition: QueryDefinition<Item>,
  maxItemCount: number | undefined,
): Query {
  return query(
    getUserCollection(session, definition.collection),
    ...listFilters(definition).map(([field, values]) => where(field, 'in', values)),
    ...(definition.newestFirstBy ? [orderBy(definition.newestFirstBy, 'desc')] : []),
    ...(maxItemCount ? [limit(maxItemCount)] : []),
  );
}

/** Returns the result that the query will have once the server has applied `patches` to its collection. */
export function applyPatches<Item extends Identified>(
  definition: QueryDefinition<Item>,
  items: Item[],
  patches: readonly DocumentPatch[],
): Item[] {
  if (patches.length === 0) {
    return items;
  }
  const itemsById = new Map(items.map(item => [item.id, item]));
  for (const {id: firstId, other_ids: otherIds = [], fields} of patches) {
    for (const id of [firstId, ...otherIds.filter(otherId => itemsById.has(otherId))]) {
      const patchedItem = definition.schema.safeParse({...itemsById.get(id), ...fields});
      if (patchedItem.success) {
        itemsById.set(id, patchedItem.data);
      }
    }
  }
  const filters = listFilters(definition);
  const matches = [...itemsById.values()].filter(item =>
    filters.every(([field, values]) => values.includes(item[field])),
  );
  const sortField = definition.newestFirstBy;
  return sortField
    ? matches.sort((first, second) => Number(second[sortField]) - Number(first[sortField]))
    : matches;
}
