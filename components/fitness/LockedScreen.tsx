import type { ReactElement } from 'react';

import { LockedState } from '@/components/membership/LockedState';
import { Screen } from '@/components/ui/Screen';

export function LockedScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <LockedState />
    </Screen>
  );
}
