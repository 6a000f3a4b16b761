import Constants from 'expo-constants';
import type { User } from 'firebase/auth';

import { getFirebaseAuth } from '@/lib/firebase';

/**
 * Has Firebase revoke the Sign in with Apple grant of `authorizationCode`. iOS issues no access token, which
 * is all that the JavaScript SDK's `revokeAccessToken` accepts, so this calls the REST method behind it.
 */
export async function revokeAuthorizationCode(user: User, authorizationCode: string): Promise<void> {
  const { apiScheme, apiHost, apiKey } = getFirebaseAuth().config;
  const response = await fetch(`${apiScheme}://${apiHost}/v2/accounts:revokeToken?key=${apiKey}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      // Apple issued the code to the app, and not to the Services ID that Firebase uses for browsers.
      'X-Ios-Bundle-Identifier': Constants.expoConfig?.ios?.bundleIdentifier ?? '',
    },
    body: JSON.stringify({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: authorizationCode,
      idToken: await user.getIdToken(),
    }),
  });
  if (!response.ok) throw new Error(`revokeToken returned HTTP ${response.status}: ${await response.text()}`);
}
