import { hasCrown } from '@/core/activities/party/progress';
import { useRecords } from '@/hooks/data/useRecords';
import { useProfile } from '@/hooks/profile/useProfile';
import type { Appearance } from '@/overlays/types';

export function useAppearance(): Appearance {
  return { avatar: useProfile().avatar, hasCrown: hasCrown(useRecords('partyProgress').data ?? []) };
}
