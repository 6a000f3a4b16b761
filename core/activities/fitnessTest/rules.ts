import { isTimedItem, ITEM_PROTOCOLS } from '@/core/fitnessTest/protocols';
import { TEST_ITEMS } from '@/core/schemas/fitnessTest';
import {
  advanceControlGesture,
  createControlGesture,
  getControlChoice,
  getControlDirection,
} from '@/core/session/controlGesture';
import { convertTicksToMs } from '@/core/session/timing';
import type { ActivityContext } from '@/core/session/types';

import type { ActivityRules } from '../types';
import { advanceDistanceItem, applyDistanceEvent } from './distanceItem';
import { advanceCountdown, advanceFraming } from './preparation';
import { canRetake, getCurrentItem, getRemainingSec } from './selectors';
import { advanceTimedItem, applyTimedEvent } from './timedItem';
import { startItem, startMeasuring, startNextItem } from './transitions';
import { testParametersSchema, type FitnessTestState, type ItemPhase } from './types';

const REST_MET = 1.5;
/** Until then, an absent user is probably moving the phone or fetching a mat. */
const FRAMING_PAUSE_DELAY_MS = 20_000;

const PHASE_HANDLERS: Record<ItemPhase, (state: FitnessTestState, context: ActivityContext) => void> = {
  framing: advanceFraming,
  countdown: advanceCountdown,
  measuring(state, context) {
    if (isTimedItem(getCurrentItem(state))) advanceTimedItem(state, context);
    else advanceDistanceItem(state, context);
  },
  rest(state, context) {
    if (getRemainingSec(state) <= 0 && state.controlGesture.heldDurationMs === 0)
      startNextItem(state, context);
  },
};

function applyCommand(state: FitnessTestState, context: ActivityContext, name: string): void {
  if (name === 'advance') startNextItem(state, context);
  else if (name === 'retake' && canRetake(state)) startItem(state, context);
}

export const FITNESS_TEST_RULES: ActivityRules<FitnessTestState> = {
  createState(context) {
    const state: FitnessTestState = {
      ...testParametersSchema.parse(context.settings.parameters),
      results: {},
      itemIndex: 0,
      isFinished: false,
      phase: 'framing',
      phaseTickCount: 0,
      initialPauseCount: 0,
      controlGesture: createControlGesture(),
      framedDurationMs: 0,
      failures: [],
      detector: null,
      repetitionCount: 0,
      attemptsCm: [],
      lastPoseMs: 0,
      lastAttemptMs: 0,
      untrackedDurationMs: 0,
    };
    // The session's Setup and countdown are those of the first item.
    startMeasuring(state, context);
    return state;
  },

  applyPose(state, context, { pose }, captureTimeMs) {
    state.lastPoseMs = context.elapsedMs;
    const applyEvent = isTimedItem(getCurrentItem(state)) ? applyTimedEvent : applyDistanceEvent;
    for (const event of state.detector?.processPose(pose, captureTimeMs) ?? [])
      applyEvent(state, context, event);
  },

  advanceState(state, context) {
    state.phaseTickCount += 1;
    const direction = getControlDirection(context.players[0].pose);
    advanceControlGesture(state.controlGesture, direction === 'left' && !canRetake(state) ? null : direction);
    const choice = getControlChoice(state.controlGesture);
    if (choice) applyCommand(state, context, choice === 'left' ? 'retake' : 'advance');
    else PHASE_HANDLERS[state.phase](state, context);
  },

  applyCommand,

  isFinished: (state) => state.isFinished,

  getResult: ({ results }) => ({
    statistics: Object.fromEntries(Object.values(results).map(({ item, value }) => [item, value])),
    isIncomplete: TEST_ITEMS.some((item) => !results[item]),
  }),

  getSegment(state) {
    const { framing, met } = ITEM_PROTOCOLS[getCurrentItem(state)];
    return {
      framing,
      met: state.phase === 'measuring' ? met : REST_MET,
      // A body that is lost during a measurement voids it, which a pause could not repair.
      pausesOnBodyLoss:
        state.phase === 'framing' && convertTicksToMs(state.phaseTickCount) > FRAMING_PAUSE_DELAY_MS,
    };
  },
};
