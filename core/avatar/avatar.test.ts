import { describe, expect, it } from 'vitest';

import { ANKLE_HEIGHT, createPosture, STANDING_POSTURE } from '@/core/animation/posture';
import { projectPosture } from '@/core/animation/projectPosture';
import { createBodyTracker } from '@/core/detectors/bodyTracker';
import { getDistance } from '@/core/math/geometry';
import { KEYPOINT } from '@/core/pose/keypoints';
import { getHipCenter } from '@/core/pose/measurements';
import { DEFAULT_AVATAR, profileSchema } from '@/core/schemas/profile';

import { AVATAR_CATALOG, parseAvatar, serializeAvatar } from './catalog';
import { createSeededAvatar } from './createSeededAvatar';
import { retargetPose } from './retargetPose';

const SEEDS = [...Array(200).keys()];

describe('avatar catalogue', () => {
  it('stores every choice in a valid profile and parses it back', () => {
    for (const [part, ids] of Object.entries(AVATAR_CATALOG)) {
      for (const id of ids) {
        const choices = { ...parseAvatar(DEFAULT_AVATAR), [part]: id };
        expect(parseAvatar(profileSchema.shape.avatar.parse(serializeAvatar(choices)))).toEqual(choices);
      }
    }
  });

  it('replaces only the unknown ids with defaults', () => {
    const choices = parseAvatar({ ...DEFAULT_AVATAR, body: 'robot', hair: 'bob-rainbow', color: 'blue' });
    expect(choices).toMatchObject({ body: 'athletic', hairStyle: 'bob', hairColor: 'brown', color: 'blue' });
  });
});

describe('createSeededAvatar', () => {
  it('is determined by the seed', () => {
    expect(createSeededAvatar(5)).toEqual(createSeededAvatar(5));
    expect(new Set(SEEDS.map((seed) => JSON.stringify(createSeededAvatar(seed)))).size).toBeGreaterThan(190);
  });

  it('never uses the colour of distinctFrom', () => {
    const colors = SEEDS.map((seed) => createSeededAvatar(seed, DEFAULT_AVATAR).color);
    expect(colors).not.toContain(parseAvatar(DEFAULT_AVATAR).color);
  });
});

describe('retargetPose', () => {
  const PLACEMENT = { x: 50, floorY: 400, bodyHeight: 200 };
  const RESTING_ANKLE_Y = PLACEMENT.floorY - ANKLE_HEIGHT * PLACEMENT.bodyHeight;

  function retargetPosture({ posture = STANDING_POSTURE, bodyHeight = 600, jumpHeight = 0 }) {
    const tracker = createBodyTracker();
    const source = { x: 300, floorY: 900, bodyHeight };
    for (let timeMs = 0; timeMs < 2000; timeMs += 40)
      tracker.processPose(projectPosture(STANDING_POSTURE, source), timeMs, true);
    const pose = projectPosture(posture, { ...source, floorY: source.floorY - jumpHeight * bodyHeight });
    return retargetPose(pose, tracker.processPose(pose, 2000, false), PLACEMENT);
  }

  it('gives a child and an adult the same figure at the placement', () => {
    const [child, adult] = [380, 660].map((bodyHeight) => retargetPosture({ bodyHeight }));
    expect(Math.max(...child.map((point, index) => getDistance(point, adult[index])))).toBeLessThan(0.01);
    expect(getHipCenter(adult).x).toBeCloseTo(PLACEMENT.x);
  });

  it('keeps the feet on the floor in a squat', () => {
    const pose = retargetPosture({ posture: createPosture({ hip: [0, 0.35, -0.05] }) });
    expect(pose[KEYPOINT.leftAnkle].y).toBeCloseTo(RESTING_ANKLE_Y);
  });

  it('raises the feet in a jump', () => {
    const ankleY = retargetPosture({ jumpHeight: 0.12 })[KEYPOINT.leftAnkle].y;
    expect((RESTING_ANKLE_Y - ankleY) / PLACEMENT.bodyHeight).toBeCloseTo(0.1, 1);
  });
});
