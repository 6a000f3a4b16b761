import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { describeSignInError } from '@/lib/auth/describeSignInError';

export function SignInErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  return error && <Notice tone="error" message={describeSignInError(error)} />;
}
