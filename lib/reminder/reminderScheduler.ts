import * as Notifications from 'expo-notifications';
import { t } from 'i18next';

import type { ReminderScheduler } from './types';

const REMINDER_ID = 'daily-reminder';

/** Android 13 shows its permission prompt only once a channel exists. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(REMINDER_ID, {
    name: t('settings.reminder.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const REMINDER_SCHEDULER: ReminderScheduler = {
  needsOpenApp: false,
  async requestPermission() {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  async scheduleReminder({ hour, minute }, content) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content,
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        hour,
        minute,
        channelId: REMINDER_ID,
      },
    });
  },
  cancelReminder: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
};
