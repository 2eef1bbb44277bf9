import {normalizeName} from '@porchlight/core/otp/accountName';
import {MIN_PASSWORD_LENGTH, normalizePassword} from '@porchlight/core/otp/backup';
import {normalizeSecret} from '@porchlight/core/otp/secret';
import {digitsSchema, otpAlgorithmSchema, periodSchema} from '@porchlight/core/schemas/authAccount';
import {z} from 'zod';

export const nameFormSchema = z.object({
  issuer: z.string().overwrite(normalizeName).min(1, 'Enter the name of the website or company.'),
  account: z.string().overwrite(normalizeName),
});

export const accountFormSchema = nameFormSchema.extend({
  secret_enc: z.string().transform(normalizeSecret).pipe(z.string('Invalid secret')),
  algorithm: otpAlgorithmSchema,
  digits: z.string().transform(Number).pipe(digitsSchema),
  period: z
    .string()
    .transform(text => Number(text.normalize('NFKC')))
    .pipe(
      z.custom<number>(
        period => periodSchema.safeParse(period).success,
        'Enter a whole number of seconds, such as 30.',
      ),
    ),
});
export type AccountFormValues = z.input<typeof accountFormSchema>;

export const backupFormSchema = z
  .object({
    password: z
      .string()
      .overwrite(normalizePassword)
      .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
    confirmation: z.string().overwrite(normalizePassword),
  })
  .refine(({password, confirmation}) => password === confirmation, {
    path: ['confirmation'],
    error: 'The two passwords are not the same.',
  });
