import { openSettings } from 'expo-linking';

export function openPermissionSettings(): Promise<void> {
  return openSettings();
}
