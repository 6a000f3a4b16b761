import type { ReactElement } from 'react';

import { LoadingState } from '@/components/ui/LoadingState';

/** A browser encodes during the session, so all that remains is to wait until the file is stored. */
export function VideoExport(): ReactElement {
  return <LoadingState />;
}
