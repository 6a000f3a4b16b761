import type { EndpointOutput } from '@/core/api/endpoints';
import type { ChangeResult, UploadedChange } from '@/core/api/syncEndpoints';
import type { Profile } from '@/core/schemas/profile';

/** One account's connection to the server. */
export interface SyncTransport {
  uploadChanges(deviceId: string, changes: UploadedChange[]): Promise<ChangeResult[]>;
  downloadChanges(cursor: number): Promise<EndpointOutput<'downloadChanges'>>;

  /** A field whose value is undefined is removed. */
  uploadProfile(fields: Partial<Profile>): Promise<void>;
}
