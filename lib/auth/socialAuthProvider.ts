import type { User } from 'firebase/auth';

export type SocialProviderId = 'apple' | 'google';

export interface SocialAuthProvider {
  /** The providers that this device and build support, in display order. */
  providerIds: SocialProviderId[];

  /** Signs in to Firebase. It resolves without signing in when the user cancels. */
  signIn(providerId: SocialProviderId): Promise<void>;

  /** Has `user` confirm with Apple, then revokes the app's grant. It rejects when the user cancels. */
  revokeAppleGrant(user: User): Promise<void>;
}
