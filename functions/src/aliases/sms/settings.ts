import {secureUrlSchema} from '@porchlight/core/api/gatewayConfig';
import {z} from 'zod';
import {defineSettings, secretKeySchema} from '../../shared/settings';

export const smsSettings = defineSettings({
  variables: {
    /** Where Kannel sends delivery reports. The default is the relay on Kannel's own host. */
    SMS_WEBHOOK_URL: secureUrlSchema.default('http://127.0.0.1:13014/'),
    SMS_CODE_SENDER: z.string().min(1),
    SMS_COUNTRIES: z
      .string()
      .transform(text =>
        text
          .toUpperCase()
          .split(/[\s,]+/)
          .filter(Boolean),
      )
      .pipe(z.array(z.string().length(2)).min(1)),
    SMS_DAILY_LIMIT: z.coerce.number().int().positive().default(5000),
  },
  secrets: {
    /** Kannel's sendsms URL, with `username` and `password` in its query. */
    KANNEL_URL: secureUrlSchema,
    // Kannel would read a percent-encoded character in a URL as one of its own escape codes.
    SMS_WEBHOOK_SECRET: secretKeySchema.regex(/^[\w-]+$/),
  },
});
