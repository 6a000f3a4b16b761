import { FirebaseAuthError } from 'firebase-admin/auth';

/** Resolves to null where the Auth `operation` fails only because its user does not exist. */
export async function ignoreMissingUser<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
    throw error;
  }
}
