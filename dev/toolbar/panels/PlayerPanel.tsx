import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ChipRow } from '@/components/ui/ChipRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { DETECTOR_NAMES } from '@/core/detectors/registry';
import { MOVEMENT_KEYS } from '@/dev/simulator/manualControl';
import { setBehavior, simulatorStore, type Behavior } from '@/dev/simulator/simulatorStore';

const BEHAVIORS: Behavior[] = [
  'skilled',
  'manual',
  'standing',
  'absent',
  'pointRight',
  'pointLeft',
  'lying',
  ...DETECTOR_NAMES.map((movement) => ({ movement })),
];

const KEY_LIST = Object.entries(MOVEMENT_KEYS)
  .map(([code, name]) => `${code.replace('Key', '')}: ${name}`)
  .join(', ');

function getBehaviorName(behavior: Behavior): string {
  return typeof behavior === 'string' ? behavior : behavior.movement;
}

function BehaviorPicker({ playerIndex }: { playerIndex: number }): ReactElement {
  const { behavior } = useStore(simulatorStore, (state) => state.players[playerIndex]);
  const names = BEHAVIORS.map(getBehaviorName);
  const label = `Player ${playerIndex + 1}`;
  return (
    <>
      <Text variant="overline">{label}</Text>
      <ChipRow
        label={label}
        options={names.map((name, index) => ({ value: index, label: name }))}
        value={names.indexOf(getBehaviorName(behavior))}
        onChange={(index) => setBehavior(playerIndex, BEHAVIORS[index])}
      />
    </>
  );
}

export function PlayerPanel(): ReactElement {
  const isEnabled = useStore(simulatorStore, (state) => state.isEnabled);
  return (
    <>
      <ListGroup>
        <SwitchRow
          title="Simulated player"
          subtitle="Replaces the camera"
          value={isEnabled}
          onChange={(value) => simulatorStore.setState({ isEnabled: value })}
        />
      </ListGroup>
      <BehaviorPicker playerIndex={0} />
      <BehaviorPicker playerIndex={1} />
      <Text variant="caption">
        In manual mode the pointer moves the right hand, and the arrow keys lean, raise the arms and squat.{' '}
        {KEY_LIST}.
      </Text>
    </>
  );
}
