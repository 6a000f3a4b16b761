import { lazy } from 'react';

export const DEV_PANELS = [
  {
    title: 'Player',
    Panel: lazy(async () => ({ default: (await import('./panels/PlayerPanel')).PlayerPanel })),
  },
  {
    title: 'Sign-in',
    Panel: lazy(async () => ({ default: (await import('./panels/SignInPanel')).SignInPanel })),
  },
  {
    title: 'Billing',
    Panel: lazy(async () => ({ default: (await import('./panels/BillingPanel')).BillingPanel })),
  },
  {
    title: 'Media',
    Panel: lazy(async () => ({ default: (await import('./panels/MediaPanel')).MediaPanel })),
  },
  {
    title: 'Pedometer',
    Panel: lazy(async () => ({ default: (await import('./panels/PedometerPanel')).PedometerPanel })),
  },
];
