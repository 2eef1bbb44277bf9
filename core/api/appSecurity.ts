import {z} from 'zod';
import {appThreatListSchema} from '../schemas/appThreatList';
import {defineCallable} from './callable';

/** The request says nothing about installed apps. `list` is null when `known_version` is current. */
export const getAppThreatListCallable = defineCallable({
  name: 'getAppThreatList',
  requestSchema: z.strictObject({known_version: z.string().max(64)}),
  responseSchema: z.object({list: appThreatListSchema.nullable()}),
});
