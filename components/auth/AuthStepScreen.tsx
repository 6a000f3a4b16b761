import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

/** Its back button leads to Sign-in also after a page reload, when no screen lies beneath it. */
export function AuthStepScreen(props: { title: string; children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  return <Screen onBack={() => navigation.dispatch(StackActions.popTo('SignIn'))} {...props} />;
}
