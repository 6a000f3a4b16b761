// The entry point of the browser's service worker, which `scripts/buildServiceWorker.ts` bundles.
import {
  addPlugins,
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import { RangeRequestsPlugin } from 'workbox-range-requests';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const PRECACHE_ENTRIES: PrecacheEntry[];

/** Firebase Hosting serves the sign-in pop-up's pages under this prefix. */
const FIREBASE_RESERVED_PATH = /^\/__\//;

// An audio element can seek only in a file that answers range requests.
addPlugins([new RangeRequestsPlugin()]);
precacheAndRoute(PRECACHE_ENTRIES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [FIREBASE_RESERVED_PATH] }),
);
