import { limitRequestDuration } from '@/lib/api/limitRequestDuration';
import { getFirebaseAuth } from '@/lib/firebase';
import { getServices } from '@/lib/services';

/** Revokes the current user's Sign in with Apple grant, if any. Resolves to false when a grant remains. */
export async function disconnectApple(): Promise<boolean> {
  const auth = getFirebaseAuth();
  await limitRequestDuration(auth.authStateReady());
  const user = auth.currentUser;
  if (!user?.providerData.some(({ providerId }) => providerId === 'apple.com')) return true;
  try {
    const provider = await getServices().loadSocialAuthProvider();
    if (!provider.providerIds.includes('apple')) return false;
    await provider.revokeAppleGrant(user);
    return true;
  } catch (error) {
    console.warn('Failed to revoke the Sign in with Apple grant', error);
    return false;
  }
}
