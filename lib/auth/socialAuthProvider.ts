export type SocialProviderId = 'apple' | 'google';

export interface SocialAuthProvider {
  /** The providers that this device and build support, in display order. */
  providerIds: SocialProviderId[];

  /** Signs in to Firebase. It resolves without signing in when the user cancels. */
  signIn(providerId: SocialProviderId): Promise<void>;
}
