import {z} from 'zod';
import type {CatalogEntry} from './corpus';

/** A no-break space in a data class would keep the app from matching it to its advice. */
const lineSchema = z
  .string()
  .overwrite(text => text.replace(/\s+/g, ' ').trim())
  .min(1)
  .regex(/^\P{Cc}*$/u, 'Remove the control characters');

/** The fields that we use of a breach in the Have I Been Pwned format. Others are ignored. */
const hibpBreachSchema = z.object({
  Name: z.string().regex(/^[A-Za-z0-9][\w-]{0,99}$/, 'Use up to 100 letters, digits, - and _'),
  Title: lineSchema.max(200),
  BreachDate: z.iso.date('Write the date as YYYY-MM-DD'),
  DataClasses: z.array(lineSchema.max(100)).min(1).max(100),
  IsSensitive: z.boolean().default(false),
  IsFabricated: z.literal(false, 'A fabricated breach would raise false alarms').optional(),
  IsRetired: z.literal(false, 'A retired breach must not be reported').optional(),
});

export type BreachMetadata = Omit<CatalogEntry, 'is_published' | 'import_checkpoint'>;

export function parseBreachMetadata(json: unknown): BreachMetadata {
  const result = hibpBreachSchema.safeParse(json);
  if (!result.success) {
    throw new TypeError(`The metadata is not one HIBP breach:\n${z.prettifyError(result.error)}`);
  }
  const {Name, Title, BreachDate, DataClasses, IsSensitive} = result.data;
  return {
    id: Name,
    name: Title,
    breach_date: BreachDate,
    data_classes: [...new Set(DataClasses)],
    is_sensitive: IsSensitive,
  };
}
