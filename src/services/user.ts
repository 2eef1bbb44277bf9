import {userSchema, type User} from '@porchlight/core/schemas/user';
import {defineStoredValue} from './storage';

/** The last known `users/{userId}` document, or null before the first one arrives. */
export const getUser = defineStoredValue<User | null>({
  key: 'cache/user',
  version: 1,
  schema: userSchema.nullable(),
  initialValue: null,
});
