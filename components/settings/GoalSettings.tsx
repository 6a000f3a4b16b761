import { useNavigation } from '@react-navigation/native';
import { minutesInHour } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { OptionPicker } from '@/components/ui/OptionPicker';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { DAILY_GOAL_RANGE_MIN } from '@/core/schemas/profile';
import { useProfile } from '@/hooks/profile/useProfile';
import { useSaveProfile } from '@/hooks/profile/useSaveProfile';
import { usePreferences } from '@/hooks/settings/usePreferences';
import { formatTime } from '@/lib/format';
import { updatePreferences } from '@/lib/preferences';
import { REMINDER_SCHEDULER } from '@/lib/reminder/reminderScheduler';

const GOAL_STEP_MIN = 5;
/** Every half hour from 05:00 to 23:30, in minutes after midnight. */
const REMINDER_TIMES_MIN = Array.from({ length: 38 }, (_, index) => (5 + index / 2) * minutesInHour);

export function GoalSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  const { reminder } = usePreferences();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function toggleReminder(isRequested: boolean): Promise<void> {
    const isEnabled = isRequested && (await REMINDER_SCHEDULER.requestPermission());
    setIsPermissionDenied(isRequested && !isEnabled);
    updatePreferences({ reminder: { ...reminder, isEnabled } });
  }

  function setReminderTime(timeMin: number): void {
    updatePreferences({
      reminder: { ...reminder, hour: Math.floor(timeMin / minutesInHour), minute: timeMin % minutesInHour },
    });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="person"
          title={t('profile.editTitle')}
          value={profile.nickname}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon="flag"
          title={t('profile.dailyGoal')}
          trailing={
            <Stepper
              {...DAILY_GOAL_RANGE_MIN}
              label={t('profile.dailyGoal')}
              value={profile.dailyGoalMin}
              step={GOAL_STEP_MIN}
              formatValue={(value) => t('common.minutes', { value })}
              onChange={(dailyGoalMin) => saveProfile({ dailyGoalMin })}
            />
          }
        />
        <SwitchRow
          icon="notifications"
          title={t('settings.reminder.title')}
          subtitle={REMINDER_SCHEDULER.needsOpenApp ? t('settings.reminder.needsOpenApp') : undefined}
          value={reminder.isEnabled}
          onChange={(isRequested) => void toggleReminder(isRequested)}
        />
        {reminder.isEnabled && (
          <OptionPicker
            variant="row"
            icon="alarm"
            label={t('settings.reminder.time')}
            options={REMINDER_TIMES_MIN.map((value) => ({
              value,
              label: formatTime(new Date().setHours(0, value)),
            }))}
            value={reminder.hour * minutesInHour + reminder.minute}
            onChange={setReminderTime}
          />
        )}
      </ListGroup>
      {isPermissionDenied && <Notice tone="warning" message={t('settings.reminder.denied')} />}
    </>
  );
}
