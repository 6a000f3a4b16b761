import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionPicker } from '@/components/ui/OptionPicker';
import { NO_SCHOOL_GRADE } from '@/core/input/profileForm';
import { SCHOOL_GRADE_RANGE } from '@/core/schemas/profile';

export function SchoolGradePicker(props: { value: number; onChange(grade: number): void }): ReactElement {
  const { t } = useTranslation();
  const options = Array.from({ length: SCHOOL_GRADE_RANGE.maximum + 1 }, (_, grade) => ({
    value: grade,
    label: grade === NO_SCHOOL_GRADE ? t('profile.gradeByAge') : t(`profile.grades.${grade}`),
  }));
  return (
    <OptionPicker variant="row" icon="school" label={t('profile.schoolGrade')} options={options} {...props} />
  );
}
