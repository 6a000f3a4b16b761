import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SchoolGradePicker } from '@/components/profile/SchoolGradePicker';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { getTestSubject } from '@/core/fitnessTest/grading';
import { NO_SCHOOL_GRADE } from '@/core/input/profileForm';
import { isMinor } from '@/core/schemas/profile';
import { useTestFormat } from '@/hooks/fitnessTest/useTestFormat';
import { useProfile } from '@/hooks/profile/useProfile';
import { useSaveProfile } from '@/hooks/profile/useSaveProfile';
import { useUnit } from '@/hooks/settings/useUnit';
import { useToday } from '@/hooks/time/useToday';

/** The profile fields that the test depends on. */
export function GradingSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  const today = useToday();
  const { formatSubject } = useTestFormat();
  const height = useUnit('length').formatValue(profile.heightCm);

  return (
    <ListGroup>
      <ListRow
        icon="person"
        title={formatSubject(getTestSubject(profile, today))}
        subtitle={t('fitnessTest.intro.height', { height })}
        onPress={() => navigation.navigate('EditProfile')}
      />
      {isMinor(profile.birthYear, parseInt(today, 10)) && (
        <SchoolGradePicker
          value={profile.schoolGrade ?? NO_SCHOOL_GRADE}
          onChange={(grade) => saveProfile({ schoolGrade: grade === NO_SCHOOL_GRADE ? undefined : grade })}
        />
      )}
    </ListGroup>
  );
}
