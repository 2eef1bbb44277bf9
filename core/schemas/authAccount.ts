import {z} from 'zod';
import {idSchema, timestampSchema} from './fields';

export const MIN_SECRET_LENGTH = 16;
export const MAX_SECRET_LENGTH = 1024;
export const MAX_NAME_LENGTH = 200;
export const MAX_ACCOUNT_COUNT = 5000;

export const otpAlgorithmSchema = z.enum(['SHA1', 'SHA256', 'SHA512']);
export type OtpAlgorithm = z.infer<typeof otpAlgorithmSchema>;

export const digitsSchema = z.int().min(6).max(8);
export const periodSchema = z.int32().positive();

/** Stored only on the phone, and only inside the ciphertext of the vault or of a backup. */
export const authAccountSchema = z.object({
  id: idSchema,
  issuer: z.string().max(MAX_NAME_LENGTH),
  account: z.string().max(MAX_NAME_LENGTH),
  /** Unpadded uppercase base32. It is encrypted together with the rest of the record. */
  secret_enc: z
    .string()
    .min(MIN_SECRET_LENGTH)
    .max(MAX_SECRET_LENGTH)
    .regex(/^[A-Z2-7]+$/),
  digits: digitsSchema,
  /** In seconds. */
  period: periodSchema,
  algorithm: otpAlgorithmSchema,
  created_at: timestampSchema,
});
export type AuthAccount = z.infer<typeof authAccountSchema>;

/** The plaintext of the vault and of a backup. */
export const accountListSchema = z.object({
  accounts: z.array(authAccountSchema).max(MAX_ACCOUNT_COUNT),
});

/** A valid account that has not been saved. */
export type AccountDraft = Omit<AuthAccount, 'id' | 'created_at'>;
export type AccountName = Pick<AuthAccount, 'issuer' | 'account'>;
