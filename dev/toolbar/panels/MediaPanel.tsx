import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ChipRow } from '@/components/ui/ChipRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { fakeMediaSettings, type FakeUploadBehavior } from '@/dev/media/fakeMediaStore';

const BEHAVIOR_OPTIONS: { value: FakeUploadBehavior; label: string }[] = [
  { value: 'succeed', label: 'Succeed' },
  { value: 'slow', label: 'Slow' },
  { value: 'refuse', label: 'Refuse' },
];

export function MediaPanel(): ReactElement {
  const { behavior } = useStore(fakeMediaSettings);
  return (
    <>
      <SectionHeader title="Video uploads" />
      <ChipRow
        label="Video uploads"
        options={BEHAVIOR_OPTIONS}
        value={behavior}
        onChange={(value) => fakeMediaSettings.setState({ behavior: value })}
      />
      <Text variant="caption">
        Files go to dev/.data/media. A slow upload takes two minutes, or ends when you choose another
        behaviour.
      </Text>
    </>
  );
}
