import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraCheck } from '@/components/cameraCheck/CameraCheck';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { getServices } from '@/lib/services';
import { setupOptionsStore } from '@/lib/session/setupOptions';

export function CameraCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['poseSource'],
    async queryFn() {
      await setupOptionsStore.persist.rehydrate();
      return getServices().loadPoseSource();
    },
    staleTime: 'static',
    structuralSharing: false,
  });
  if (query.data) return <CameraCheck poseSource={query.data} />;
  return (
    <Screen title={t('camera.title')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
