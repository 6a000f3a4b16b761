import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { createTaskQueue } from '@/lib/createTaskQueue';
import { REMINDER_SCHEDULER } from '@/lib/reminder/reminderScheduler';

import { usePreferences } from './usePreferences';

const enqueueTask = createTaskQueue();

/** Keeps the scheduled notification in step with the reminder setting and the language. */
export function useDailyReminder(isSignedIn: boolean): void {
  const { t } = useTranslation();
  const { reminder } = usePreferences();
  const title = t('settings.reminder.notificationTitle');
  const body = t('settings.reminder.notificationBody');

  useEffect(() => {
    void enqueueTask(() =>
      isSignedIn && reminder.isEnabled
        ? REMINDER_SCHEDULER.scheduleReminder(reminder, { title, body })
        : REMINDER_SCHEDULER.cancelReminder(),
    );
  }, [isSignedIn, reminder, title, body]);
}
