import { addDays } from 'date-fns/addDays';

import type { ReminderScheduler } from './types';

let timer: ReturnType<typeof setTimeout> | undefined;

/** Browsers cannot schedule a notification without a push service, so the open page keeps the time. */
export const REMINDER_SCHEDULER: ReminderScheduler = {
  needsOpenApp: true,
  requestPermission: async () =>
    'Notification' in globalThis && (await Notification.requestPermission()) === 'granted',
  async scheduleReminder(reminder, content) {
    const todayMs = new Date().setHours(reminder.hour, reminder.minute, 0, 0);
    const dueMs = todayMs > Date.now() ? todayMs : addDays(todayMs, 1).getTime();
    clearTimeout(timer);
    timer = setTimeout(() => {
      void REMINDER_SCHEDULER.scheduleReminder(reminder, content);
      new Notification(content.title, { body: content.body, tag: 'daily-reminder' });
    }, dueMs - Date.now());
  },
  cancelReminder: async () => clearTimeout(timer),
};
