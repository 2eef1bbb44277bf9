import {
  familyLinkSchema,
  isLinkExpired,
  type FamilyLink,
} from '@porchlight/core/schemas/familyLink';
import {MINUTE_MS} from '@porchlight/core/time';
import {z} from 'zod';
import {useStore} from 'zustand';
import {defineCachedQuery, getLoadedItems} from '../../services/cachedQuery';
import {contactSchema, type Contact} from '../../services/contacts';
import {defineStoredValue} from '../../services/storage';
import {useNow} from '../../shared/hooks/useNow';
import {useSession} from '../../shared/hooks/useSession';

export const getFamilyLinksQuery = defineCachedQuery<FamilyLink>({
  key: 'family_links',
  collection: 'family_links',
  schema: familyLinkSchema,
  newestFirstBy: 'created_at',
});

/** The helper's own name and number for each relative, by link id. They never leave the phone. */
export const getRelativeContacts = defineStoredValue<Record<string, Contact | null>>({
  key: 'relative_contacts',
  version: 1,
  schema: z.record(z.string(), contactSchema.nullable()),
  initialValue: {},
});

export function useFamilyLinks(): FamilyLink[] {
  const nowMs = useNow(MINUTE_MS);
  const links = getLoadedItems(useStore(getFamilyLinksQuery(useSession())));
  return links.filter(link => !isLinkExpired(link, nowMs));
}

export function useRelativeContact(linkId: string): Contact | null {
  return useStore(getRelativeContacts(useSession()))[linkId] ?? null;
}

/** True for a request that waits for this user's confirmation. */
export function isHelperRequest({role, state}: FamilyLink): boolean {
  return role === 'protected' && state === 'pending';
}
