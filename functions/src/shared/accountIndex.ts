import type {DocumentReference, Firestore} from 'firebase-admin/firestore';
import {idSchema} from '@porchlight/core/schemas/fields';
import {z} from 'zod';
import {computeSha256} from './keyedHash';

export const accountIndexSchema = z.object({user_id: idSchema});

/**
 * `account_index/{SHA-256 of the address}` names the active account of an address. The Auth user's
 * own email is not used for this, because a signed-in client can ask Firebase to change it.
 */
export function getAccountIndexReference(firestore: Firestore, email: string): DocumentReference {
  return firestore.collection('account_index').doc(computeSha256(email));
}
