import { t } from 'i18next';

import { TINTS } from '@/constants/theme';
import { FITNESS_CATEGORIES, type FitnessCategory } from '@/core/schemas/move';

export const CATEGORY_TINTS: Record<FitnessCategory, string> = {
  hiit: TINTS.red,
  core: TINTS.violet,
  'fat-burn': TINTS.orange,
  stretch: TINTS.teal,
};

export function getCategoryOptions(): { value: FitnessCategory; label: string }[] {
  return FITNESS_CATEGORIES.map((value) => ({ value, label: t(`fitness.categories.${value}`) }));
}
