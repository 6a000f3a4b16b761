import { describe, expect, it } from 'vitest';

import { getHipCenter } from '@/core/pose/measurements';
import type { PoseFrame } from '@/core/pose/types';
import { readSteeringDirections } from '@/dev/testing/readSteeringDirections';
import { limitPoseRate, readLabeledTraces } from '@/dev/testing/recordedMotion';

const traces = readLabeledTraces(/./);
const getTraces = (idPattern: RegExp) => traces.filter(({ id }) => idPattern.test(id));

describe.each<[string, (frames: PoseFrame[]) => PoseFrame[]]>([
  ['as recorded', (frames) => frames],
  ['at 15 poses per second', (frames) => limitPoseRate(frames, 15, 1)],
])('steering %s', (_description, changeFrames) => {
  const readDirections = (frames: PoseFrame[]) => readSteeringDirections(changeFrames(frames));

  it.each(getTraces(/^squat/))('reads each squat of $id as down', ({ frames, expectedCounts }) => {
    expect(readDirections(frames).filter((direction) => direction === 'down')).toHaveLength(
      expectedCounts[0],
    );
  });

  it.each(getTraces(/^jump-in-place/))(
    'reads the jumps of $id as up, and no landing as down',
    ({ frames }) => {
      const directions = readDirections(frames);
      expect([...new Set(directions.slice(directions.indexOf('up')))]).toEqual(['up']);
    },
  );

  it.each(getTraces(/^side-step/))('reads only the direction of the step in $id', ({ frames }) => {
    const travel = getHipCenter(frames.at(-1)!.poses[0]).x - getHipCenter(frames[0].poses[0]).x;
    expect(readDirections(frames)).toEqual([travel < 0 ? 'left' : 'right']);
  });

  it.each(getTraces(/^side-lean/))('reads both leans of $id, whose arms also rise', ({ frames }) => {
    expect(readDirections(frames).filter((direction) => direction !== 'up')).toEqual(['left', 'right']);
  });

  it.each(getTraces(/^(idle-83|negative-01|wave|walk|side-twist)/))('reads nothing in $id', ({ frames }) => {
    expect(readDirections(frames)).toEqual([]);
  });
});
