import {z} from 'zod';
import {RequestError} from './errors';
import {defineSettings} from './settings';

export const aliasDomainSettings = defineSettings({
  variables: {ALIAS_DOMAIN: z.hostname().toLowerCase()},
});

/** An alias stops when it is paused or its account is deleted, so nothing may depend on one. */
export function assertNotAliasAddress(address: string): void {
  const {ALIAS_DOMAIN} = aliasDomainSettings.get();
  if (address.endsWith(`@${ALIAS_DOMAIN}`) || address.endsWith(`.${ALIAS_DOMAIN}`)) {
    throw new RequestError('invalid-argument', `The address must not be at ${ALIAS_DOMAIN}`, {
      reason: 'alias_address',
    });
  }
}
