import { lazy, type ComponentType } from 'react';

export interface DevPanelProps {
  /** Closes the toolbar's sheet. */
  onClose(): void;
}

interface DevPanel {
  title: string;
  Panel: ComponentType<DevPanelProps>;
}

export const DEV_PANELS: DevPanel[] = [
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
