import { useTranslation } from 'react-i18next';

import { getNextGradeMessage, getValueMessage } from '@/core/fitnessTest/messages';
import type { ItemResult, TestItem, TestSubject } from '@/core/schemas/fitnessTest';
import type { Message } from '@/core/session/types';
import { usePreferences } from '@/hooks/settings/usePreferences';

interface TestFormat {
  formatValue(item: TestItem, value: number): string;
  formatNextGrade(result: ItemResult): string;
  formatSubject(subject: TestSubject): string;
}

export function useTestFormat(): TestFormat {
  const { t } = useTranslation();
  const { units } = usePreferences();
  const formatMessage = ({ key, values }: Message): string => t(key, values);
  return {
    formatValue: (item, value) => formatMessage(getValueMessage(item, value, units)),
    formatNextGrade: (result) => formatMessage(getNextGradeMessage(result, units)),
    formatSubject: (subject) =>
      t(subject.schoolGrade ? 'fitnessTest.subject.bySchoolGrade' : 'fitnessTest.subject.byAge', {
        ...subject,
        gender: t(`fitnessTest.subject.${subject.gender}`),
      }),
  };
}
