import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { ActivityRules } from '@/core/activities/types';
import { createBodyTracker } from '@/core/detectors/bodyTracker';
import type { Rect, Size } from '@/core/math/geometry';
import { createRandom } from '@/core/math/random';

import { createControlGesture } from './controlGesture';
import { getOrientation, getPlayerCount, STAGE_SIZES } from './stage';
import type { ActivityContext, Session, SessionPlayer, SessionSettings } from './types';

function createPlayers(stage: Size, playerCount: number): SessionPlayer[] {
  const width = stage.width / playerCount;
  const getArea = (index: number): Rect => ({ x: index * width, y: 0, width, height: stage.height });
  return Array.from({ length: playerCount }, (_, index) => ({
    index,
    area: getArea(index),
    visibleArea: getArea(index),
    pose: null,
    body: null,
    displayPose: null,
    framingHint: 'nobody',
    lastSeenMs: 0,
    count: 0,
    score: 0,
    combo: 0,
    maxCombo: 0,
    missCount: 0,
    lastHitMs: -Infinity,
  }));
}

export function createSession<State>(settings: SessionSettings, rules: ActivityRules<State>): Session<State> {
  const definition = ACTIVITY_DEFINITIONS[settings.activityId];
  const stage = STAGE_SIZES[getOrientation(definition, settings.playerMode)];
  const context: ActivityContext = {
    settings,
    stage,
    random: createRandom(settings.seed),
    players: createPlayers(stage, getPlayerCount(settings.playerMode)),
    elapsedMs: 0,
    pauseCount: 0,
    audioCues: [],
    effects: [],
    hint: null,
  };
  return Object.assign(context, {
    definition,
    rules,
    state: rules.createState(context),
    phase: 'setup' as const,
    phaseStartMs: 0,
    tickCount: 0,
    clockMs: 0,
    activeTickCount: 0,
    countdownRemainingMs: 0,
    framedDurationMs: 0,
    pauseReason: null,
    isCompleted: false,
    bodyTrackers: context.players.map(() => createBodyTracker()),
    controlGesture: createControlGesture(),
    cameraAspectRatio: null,
    lastFrameMs: null,
    lastCaptureTimeMs: 0,
    averageFrameIntervalMs: 0,
    frameCount: 0,
    confidentFrameCount: 0,
    joinTimeMs: 0,
    metSeconds: 0,
    countTimeline: [],
    scoreTimeline: [],
  });
}
