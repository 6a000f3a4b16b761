import type { Reminder } from '@/lib/preferences';

export interface ReminderScheduler {
  /** Whether the reminder appears only while the app is open. */
  needsOpenApp: boolean;
  requestPermission(): Promise<boolean>;
  /** Replaces the scheduled reminder. */
  scheduleReminder(reminder: Reminder, content: { title: string; body: string }): Promise<void>;
  cancelReminder(): Promise<void>;
}
