import type { ActivityDefinition } from './types';

type RequiredFields = Pick<ActivityDefinition, 'textKey' | 'met'>;

/** Defines a camera game in portrait, whose standard mode is 60 s. */
export function defineActivity(fields: RequiredFields & Partial<ActivityDefinition>): ActivityDefinition {
  return {
    rulesVersion: 1,
    inputSource: 'camera',
    framing: 'full-body',
    orientation: 'portrait',
    cameraView: 'background',
    modes: ['free', 'timed', 'count'],
    playerModes: ['solo'],
    variants: [],
    standardMode: { mode: 'timed', target: 60, variant: '' },
    rankingField: 'score',
    maxCountPerSec: 6,
    maxScorePerSec: 500,
    ...fields,
  };
}

/** Defines an activity that ends by its own rules, whose standard mode is that course. */
export function defineCourse(fields: RequiredFields & Partial<ActivityDefinition>): ActivityDefinition {
  return defineActivity({
    modes: ['course'],
    standardMode: { mode: 'course', target: 0, variant: '' },
    ...fields,
  });
}
