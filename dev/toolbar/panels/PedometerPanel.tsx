import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ChipRow } from '@/components/ui/ChipRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { fakePedometerStore, setFakeCadence } from '@/dev/pedometer/fakeStepSource';
import type { StepSourceAccess } from '@/lib/running/stepSource';

const CADENCE_OPTIONS = [0, 100, 160, 180].map((value) => ({ value, label: String(value) }));

const ACCESS_OPTIONS: { value: StepSourceAccess; label: string }[] = [
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
  { value: 'unavailable', label: 'No sensor' },
];

export function PedometerPanel(): ReactElement {
  const { access, countsInBackground, cadencePerMin } = useStore(fakePedometerStore);
  return (
    <>
      <SectionHeader title="Steps per minute" />
      <SegmentedControl
        label="Steps per minute"
        options={CADENCE_OPTIONS}
        value={cadencePerMin}
        onChange={setFakeCadence}
      />
      <SectionHeader title="Access" />
      <ChipRow
        label="Access"
        options={ACCESS_OPTIONS}
        value={access}
        onChange={(value) => fakePedometerStore.setState({ access: value })}
      />
      <SwitchRow
        title="Counts in the background"
        subtitle="Off is like Android: the next run locks touch."
        value={countsInBackground}
        onChange={(value) => fakePedometerStore.setState({ countsInBackground: value })}
      />
    </>
  );
}
