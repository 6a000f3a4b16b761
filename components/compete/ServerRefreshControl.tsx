import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { COLORS } from '@/constants/theme';
import { refreshServerQueries } from '@/lib/api/serverQueries';

/** Pull to refresh. On Android and web the scroll view passes itself in as `children`, with a `style`. */
export function ServerRefreshControl(props: Pick<ViewProps, 'children' | 'style'>): ReactElement {
  const { isPending, mutate } = useMutation({ mutationFn: refreshServerQueries });
  return <RefreshControl refreshing={isPending} onRefresh={mutate} tintColor={COLORS.text} {...props} />;
}
