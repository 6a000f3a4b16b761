import { getLocales } from 'expo-localization';

import { emailAddressSchema } from '@/core/auth/emailAddress';
import { existingPasswordSchema } from '@/core/auth/password';
import { createTargetSchema, formatTarget } from '@/core/auth/signInTarget';
import { ensureCodeSent } from '@/lib/auth/codeSignIn';
import { signInWithPassword } from '@/lib/auth/passwordSignIn';

import { type AuthForm, useAuthForm } from './useAuthForm';

export const SIGN_IN_METHODS = ['code', 'password'] as const;
export type SignInMethod = (typeof SIGN_IN_METHODS)[number];

/** One form serves both methods, so the typed address survives a change of `method`. */
export function useSignInForm(method: SignInMethod, onCodeSent: (target: string) => void): AuthForm {
  return useAuthForm(
    method === 'password'
      ? {
          addressSchema: emailAddressSchema,
          passwordSchema: existingPasswordSchema,
          onSubmit: ({ address, password }) => signInWithPassword(address, password),
        }
      : {
          addressSchema: createTargetSchema(getLocales()[0].regionCode ?? undefined),
          async onSubmit({ address }) {
            const target = formatTarget(address);
            await ensureCodeSent(target);
            onCodeSent(target);
          },
        },
  );
}
