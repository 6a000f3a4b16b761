import type { DetectorName } from '@/core/detectors/registry';

/** How the player starts. Every position except `facing` is side-on to the camera. */
type StartPosition = 'facing' | 'sideways' | 'supine' | 'prone' | 'plank' | 'kneeling' | 'seated';

/** What the app knows about a movement. Operator content gives it a name, a category and a MET value. */
export interface Exercise {
  position: StartPosition;
  /** `timed` exercises are not judged, and never produce a count. */
  measure: 'repetitions' | 'hold' | 'timed';
  detector?: DetectorName;
  /** The player changes sides halfway. */
  isOneSided?: boolean;
  /** Starts standing, and goes down to the floor in each repetition. */
  reachesFloor?: boolean;
}

const DEFINITIONS = {
  rest: { position: 'facing', measure: 'timed' },
  rope: { position: 'facing', measure: 'repetitions', detector: 'rope' },
  'jumping-jack': { position: 'facing', measure: 'repetitions', detector: 'jumping-jack' },
  'high-knees': { position: 'facing', measure: 'repetitions', detector: 'high-knees' },
  'run-in-place': { position: 'facing', measure: 'repetitions', detector: 'run-in-place' },
  squat: { position: 'facing', measure: 'repetitions', detector: 'squat' },
  'squat-jump': { position: 'facing', measure: 'repetitions', detector: 'squat-jump' },
  lunge: { position: 'facing', measure: 'repetitions', detector: 'lunge' },
  punch: { position: 'facing', measure: 'repetitions', detector: 'punch' },
  'front-kick': { position: 'sideways', measure: 'repetitions', detector: 'kick' },
  'side-step': { position: 'facing', measure: 'repetitions', detector: 'side-step' },
  'knee-to-elbow': { position: 'facing', measure: 'repetitions', detector: 'knee-to-elbow' },
  'side-bend': { position: 'facing', measure: 'repetitions', detector: 'side-bend' },
  'toe-touch': { position: 'sideways', measure: 'repetitions', detector: 'toe-touch' },
  'sit-up': { position: 'supine', measure: 'repetitions', detector: 'sit-up' },
  'glute-bridge': { position: 'supine', measure: 'repetitions', detector: 'glute-bridge' },
  'leg-raise': { position: 'supine', measure: 'repetitions', detector: 'leg-raise' },
  'push-up': { position: 'plank', measure: 'repetitions', detector: 'push-up' },
  plank: { position: 'plank', measure: 'hold', detector: 'plank' },
  'wall-sit': { position: 'sideways', measure: 'hold', detector: 'wall-sit' },
  'tree-pose': { position: 'facing', measure: 'hold', detector: 'tree-pose', isOneSided: true },
  'overhead-reach': { position: 'facing', measure: 'hold', detector: 'overhead-reach' },
  skater: { position: 'facing', measure: 'timed' },
  'tuck-jump': { position: 'facing', measure: 'timed' },
  'butt-kick': { position: 'facing', measure: 'timed' },
  'arm-circle': { position: 'facing', measure: 'timed' },
  'quad-stretch': { position: 'facing', measure: 'timed', isOneSided: true },
  burpee: { position: 'sideways', measure: 'timed', reachesFloor: true },
  inchworm: { position: 'sideways', measure: 'timed', reachesFloor: true },
  'mountain-climber': { position: 'plank', measure: 'timed' },
  'downward-dog': { position: 'plank', measure: 'timed' },
  'bicycle-crunch': { position: 'supine', measure: 'timed' },
  'flutter-kick': { position: 'supine', measure: 'timed' },
  'dead-bug': { position: 'supine', measure: 'timed' },
  superman: { position: 'prone', measure: 'timed' },
  cobra: { position: 'prone', measure: 'timed' },
  'bird-dog': { position: 'kneeling', measure: 'timed' },
  'donkey-kick': { position: 'kneeling', measure: 'timed' },
  'child-pose': { position: 'kneeling', measure: 'timed' },
  'low-lunge': { position: 'kneeling', measure: 'timed', isOneSided: true },
  boat: { position: 'seated', measure: 'timed' },
  'seated-fold': { position: 'seated', measure: 'timed' },
} satisfies Record<string, Exercise>;

export type ExerciseName = keyof typeof DEFINITIONS;

export const EXERCISES: Record<ExerciseName, Exercise> = DEFINITIONS;
export const EXERCISE_NAMES = Object.keys(DEFINITIONS) as ExerciseName[];

export function isFloorExercise(name: ExerciseName): boolean {
  const { position } = EXERCISES[name];
  return position !== 'facing' && position !== 'sideways';
}

export function isRest({ exercise }: { exercise: ExerciseName }): boolean {
  return exercise === 'rest';
}

export function getDefaultDurationSec(name: ExerciseName): number {
  if (name === 'rest') return 15;
  return name === 'rope' || EXERCISES[name].isOneSided ? 60 : 30;
}
