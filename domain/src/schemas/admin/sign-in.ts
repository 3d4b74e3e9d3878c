import { z } from 'zod';
import { emailAddressSchema } from '../feedback';

export const MIN_PASSWORD_LENGTH = 12;
const MAX_PASSWORD_LENGTH = 256;

/** A request that changes data repeats the value of this cookie in this header. */
export const CSRF_COOKIE_NAME = 'lookabout_csrf';
export const CSRF_HEADER_NAME = 'x-csrf-token';

export const operatorEmailSchema = emailAddressSchema.toLowerCase();

// Keyboards differ in whether they compose accented letters.
const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`)
  .normalize();

export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

export const credentialsSchema = z.object({
  email: operatorEmailSchema,
  password: passwordSchema.min(1, 'Enter your password'),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const passwordChangeSchema = z
  .object({
    currentPassword: passwordSchema.min(1, 'Enter your current password'),
    newPassword: newPasswordSchema,
    repeatedPassword: passwordSchema,
  })
  .refine(({ newPassword, repeatedPassword }) => newPassword === repeatedPassword, {
    path: ['repeatedPassword'],
    message: 'This is not the same as the new password',
  });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export interface OperatorAccount {
  email: string;
}
