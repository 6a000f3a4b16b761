import { sampleAnimation } from '@/core/animation/animation';
import { MOVEMENTS } from '@/core/animation/movements/registry';
import { createPosture, type Posture } from '@/core/animation/posture';
import type { Placement } from '@/core/animation/projectPosture';
import type { DetectorName } from '@/core/detectors/registry';
import type { Point, Size } from '@/core/math/geometry';
import { clamp } from '@/core/math/scalar';
import { createViewport } from '@/overlays/viewport';

import { reachForPoint, shiftPosture } from '../bots/movementPlayer';

export const MOVEMENT_KEYS: Record<string, DetectorName> = {
  Space: 'rope',
  KeyJ: 'jump',
  KeyR: 'run-in-place',
  KeyS: 'racket-swing',
  KeyK: 'kick',
  KeyG: 'golf-swing',
  KeyP: 'golf-putt',
  KeyB: 'basketball-shot',
  KeyW: 'swim-freestyle',
  KeyL: 'lunge',
};

const POSTURE_KEYS: Record<string, Partial<Posture>> = {
  ArrowLeft: { rollDeg: -22 },
  ArrowRight: { rollDeg: 22 },
  ArrowUp: { leftHand: [-0.05, 0.32, 0], rightHand: [0.05, 0.32, 0] },
  ArrowDown: { hip: [0, 0.3, -0.1], pitchDeg: 25 },
};

/** The body steps sideways when the pointer is further than this from it, in body heights. */
const MAX_REACH = 0.35;

const pressedKeys = new Set<string>();
let pointer: { position: Point; screen: Size } | null = null;
let movement: { name: DetectorName; startMs: number } | null = null;

export function setKeyPressed(code: string, isPressed: boolean): void {
  if (isPressed) pressedKeys.add(code);
  else pressedKeys.delete(code);
  pointer = null;
}

export function setPointer(position: Point, screen: Size): void {
  pointer = { position, screen };
}

/** A movement that has started always plays to its end, and repeats while its key is held. */
function getMovementPosture(timeMs: number): Posture | null {
  if (movement && timeMs - movement.startMs >= MOVEMENTS[movement.name].animation.durationMs) movement = null;
  const code = [...pressedKeys].find((pressedCode) => pressedCode in MOVEMENT_KEYS);
  if (code) movement ??= { name: MOVEMENT_KEYS[code], startMs: timeMs };
  return movement && sampleAnimation(MOVEMENTS[movement.name].animation, timeMs - movement.startMs);
}

export function getManualPosture(timeMs: number, stage: Size, placement: Placement): Posture {
  const movementPosture = getMovementPosture(timeMs);
  if (movementPosture) return movementPosture;
  const posture = createPosture(Object.assign({}, ...[...pressedKeys].map((code) => POSTURE_KEYS[code])));
  if (!pointer) return posture;
  const { scale, bounds } = createViewport(stage, pointer.screen);
  const target = { x: bounds.x + pointer.position.x / scale, y: bounds.y + pointer.position.y / scale };
  const offsetX = (target.x - placement.x) / placement.bodyHeight;
  return reachForPoint(
    shiftPosture(posture, offsetX - clamp(offsetX, -MAX_REACH / 2, MAX_REACH)),
    'right',
    target,
    placement,
  );
}
