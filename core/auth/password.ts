import { z } from 'zod';

export const PASSWORD_LENGTH_RANGE = { minimum: 8, maximum: 128 } as const;

export const existingPasswordSchema = z.string().min(1, 'auth.input.passwordMissing');

export const newPasswordSchema = z
  .string()
  .min(PASSWORD_LENGTH_RANGE.minimum, 'auth.input.passwordLength')
  .max(PASSWORD_LENGTH_RANGE.maximum, 'auth.input.passwordLength');
