import { FILE_EXPORTER } from '@/lib/export/fileExporter';
import { VIDEO_FILES } from '@/lib/videos/videoFiles';

import { removeStoredAccount } from './storedAccounts';

/** Removes one kind of a deleted account's data from this device. It is retried, so it must be idempotent. */
export type LocalCleanupStep = (userId: string) => Promise<void>;

const removeExportCopies: LocalCleanupStep = async () => FILE_EXPORTER.removeCopies?.();

/** Run in order, with the account's database closed. `removeStoredAccount` ends the retries, so it is last. */
export const LOCAL_CLEANUP_STEPS: LocalCleanupStep[] = [
  removeExportCopies,
  VIDEO_FILES.removeAccount,
  removeStoredAccount,
];
