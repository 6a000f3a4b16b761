import { hasCrown } from '@/core/activities/party/progress';
import { useProfile } from '@/hooks/profile/useProfile';
import { useRecords } from '@/hooks/useRecords';
import type { Appearance } from '@/overlays/types';

export function useAppearance(): Appearance {
  return { avatar: useProfile().avatar, hasCrown: hasCrown(useRecords('partyProgress').data ?? []) };
}
