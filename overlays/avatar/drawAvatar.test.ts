import { createHash } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createPosture, type Posture } from '@/core/animation/posture';
import { projectPosture } from '@/core/animation/projectPosture';
import { AVATAR_CATALOG, parseAvatar, serializeAvatar } from '@/core/avatar/catalog';
import type { Point } from '@/core/math/geometry';
import { KEYPOINT } from '@/core/pose/keypoints';
import { DEFAULT_AVATAR } from '@/core/schemas/profile';
import { createNodeRenderer } from '@/dev/rendering/nodeRenderer';

import { drawAvatar } from './drawAvatar';
import type { AvatarOptions } from './types';

const IMAGE_SIZE = { width: 160, height: 180 };
const PLACEMENT = { x: 80, floorY: 172, bodyHeight: 120 };
const renderImage = await createNodeRenderer();

function createPose(posture: Partial<Posture> = {}) {
  return projectPosture(createPosture(posture), PLACEMENT);
}

function renderAvatar(options: Partial<AvatarOptions>, pose = createPose()) {
  return renderImage(IMAGE_SIZE, (painter) =>
    drawAvatar(painter, pose, PLACEMENT.bodyHeight, { avatar: DEFAULT_AVATAR, ...options }),
  ).pixels;
}

function hashPixels(pixels: Uint8Array) {
  return createHash('sha1').update(pixels).digest('hex');
}

function getAlpha(pixels: Uint8Array, { x, y }: Point) {
  return pixels[4 * (Math.floor(y) * IMAGE_SIZE.width + Math.floor(x)) + 3];
}

describe('drawAvatar', () => {
  it.each(Object.entries(AVATAR_CATALOG))('draws each %s differently', (part, ids) => {
    const hashes = ids.map((id) =>
      hashPixels(renderAvatar({ avatar: serializeAvatar({ ...parseAvatar(DEFAULT_AVATAR), [part]: id }) })),
    );
    expect(new Set(hashes).size).toBe(ids.length);
  });

  it('draws the limbs at their keypoints', () => {
    const pose = createPose({ rightHand: [0.3, 0.1, 0], leftFoot: [-0.32, 0.2, 0] });
    for (const keypoint of [pose[KEYPOINT.rightWrist], pose[KEYPOINT.leftAnkle]]) {
      expect(getAlpha(renderAvatar({}, pose), keypoint)).toBe(255);
      expect(getAlpha(renderAvatar({}), keypoint)).toBe(0);
    }
  });

  it.each([
    ['front', 0],
    ['right', 90],
    ['left', -90],
  ] as const)('infers the %s view from a yaw of %i°', (view, yawDeg) => {
    const pose = createPose({ yawDeg });
    const inferredHash = hashPixels(renderAvatar({}, pose));
    expect(inferredHash).toBe(hashPixels(renderAvatar({ view }, pose)));
    expect(inferredHash).not.toBe(hashPixels(renderAvatar({ view: 'back' }, pose)));
  });

  it('draws the crown above the hair', () => {
    const [plainTopY, crownedTopY] = [false, true].map((hasCrown) =>
      Math.floor(renderAvatar({ hasCrown }).findIndex(Boolean) / (4 * IMAGE_SIZE.width)),
    );
    expect(crownedTopY).toBeLessThan(plainTopY - 4);
  });
});
