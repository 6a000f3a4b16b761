import type { SocialAuthProvider } from '@/lib/auth/socialAuthProvider';
import type { PoseSource } from '@/lib/camera/types';
import type { FirebaseSettings } from '@/lib/firebase';
import type { Billing } from '@/lib/membership/billing';
import type { StepSource } from '@/lib/running/stepSource';
import type { MediaStore } from '@/lib/videos/mediaStore';

/** What differs between production and development. Each entry point passes its own to `registerApp`. */
export interface Services {
  firebase: FirebaseSettings;
  loadSocialAuthProvider(): Promise<SocialAuthProvider>;
  /** Resolves to null in a build without a store adapter. */
  loadBilling(): Promise<Billing | null>;
  /** Resolves to null in a build without a storage adapter. */
  loadMediaStore(): Promise<MediaStore | null>;
  loadPoseSource(): Promise<PoseSource>;
  loadStepSource(): Promise<StepSource>;
  /** Stores the app's own files on the device, so that it starts without a connection. */
  cacheAppFiles(): Promise<void>;
  /** The clock of sessions and of `PoseFrame.timestampMs`. */
  getMonotonicTimeMs(): number;
}

let registeredServices: Services | undefined;

export function setServices(services: Services): void {
  registeredServices = services;
}

export function getServices(): Services {
  if (!registeredServices) throw new Error('getServices() was called before registerApp()');
  return registeredServices;
}
