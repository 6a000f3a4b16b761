import { addScaled, type Vector3 } from '@/core/animation/vector3';

/** In metres and metres per second: x is to the right, y is up and z is away from the viewer. */
export interface Ball {
  position: Vector3;
  velocity: Vector3;
}

export interface FlightModel {
  /** Linear drag, above 0: about 0.1 for a football and 1.5 for a shuttlecock. */
  dragPerSec: number;
  /** Gravity plus any wind or spin, in m/s². */
  acceleration: Vector3;
}

export interface Surface {
  /** Height of the ball's centre when it rests on the surface. */
  contactHeightM: number;
  /** The shares of vertical and of horizontal speed that a bounce keeps. */
  restitution: number;
  horizontalRetention: number;
}

export const GRAVITY_ACCELERATION: Vector3 = [0, -9.81, 0];
const ZERO_VECTOR: Vector3 = [0, 0, 0];

/** Returns the factors by which the initial velocity and the acceleration contribute to the displacement. */
function getDisplacementFactors({ dragPerSec }: FlightModel, durationSec: number): [number, number] {
  const velocityFactor = (1 - Math.exp(-dragPerSec * durationSec)) / dragPerSec;
  return [velocityFactor, (durationSec - velocityFactor) / dragPerSec];
}

/** Returns `ball` after `durationSec` of free flight. The solution is exact, so any step size is valid. */
export function advanceBall({ position, velocity }: Ball, model: FlightModel, durationSec: number): Ball {
  const [velocityFactor, accelerationFactor] = getDisplacementFactors(model, durationSec);
  const initialAcceleration = addScaled(model.acceleration, velocity, -model.dragPerSec);
  return {
    position: addScaled(
      addScaled(position, velocity, velocityFactor),
      model.acceleration,
      accelerationFactor,
    ),
    velocity: addScaled(velocity, initialAcceleration, velocityFactor),
  };
}

/** Returns a ball at `origin` that reaches `target` after `durationSec`; a longer flight has a higher arc. */
export function aimBall(origin: Vector3, target: Vector3, model: FlightModel, durationSec: number): Ball {
  const [velocityFactor, accelerationFactor] = getDisplacementFactors(model, durationSec);
  const displacement = addScaled(addScaled(target, origin, -1), model.acceleration, -accelerationFactor);
  return { position: origin, velocity: addScaled(ZERO_VECTOR, displacement, 1 / velocityFactor) };
}

/** Returns the rebound of a ball that is falling onto or through `surface`, and otherwise null. */
export function bounceBall({ position, velocity }: Ball, surface: Surface): Ball | null {
  const { contactHeightM, restitution, horizontalRetention } = surface;
  if (position[1] > contactHeightM || velocity[1] >= 0) return null;
  return {
    position: [position[0], contactHeightM, position[2]],
    velocity: [
      velocity[0] * horizontalRetention,
      -velocity[1] * restitution,
      velocity[2] * horizontalRetention,
    ],
  };
}
