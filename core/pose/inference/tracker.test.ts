import { expect, it } from 'vitest';

import { createPose } from '@/dev/testing/syntheticMotion';

import { applyResult } from './applyResult';
import { planJobs } from './planJobs';
import { resolveTracker } from './tracker';

const ASPECT_RATIO = 16 / 9;
const FRAME_INTERVAL_MS = 40;
const OPTIONS = { playerCount: 1, framing: 'full-body' };

function createPerson(
  name,
  x,
  { brightness = 0.5, appearance = Array(6).fill(brightness), bodyHeight = 0.6, hasFace = true } = {},
) {
  return {
    pose: Object.assign([...createPose(undefined, { x, bodyHeight })], { name }),
    roi: { x, y: 0.9 - bodyHeight / 2, size: 1.4 * bodyHeight, rotationRad: 0 },
    presence: 1,
    confidence: 0.95,
    appearance,
    hasFace,
  };
}

/** The detector finds every face in its crop, and the landmark model the person nearest to its centre. */
function runIdealModel({ model, roi, visibleRange }, people) {
  const getOffset = (person) => Math.abs(person.roi.x - roi.x) / roi.size;
  const visiblePeople = people
    .filter((person) => person.roi.x > visibleRange.minX && person.roi.x < visibleRange.maxX)
    .filter((person) => getOffset(person) < (model === 'detector' ? 0.5 : 0.3))
    .sort((first, second) => getOffset(first) - getOffset(second));
  return model === 'detector'
    ? { model, detections: visiblePeople.filter(({ hasFace }) => hasFace) }
    : { model, body: visiblePeople[0] ?? { ...createPerson('nobody', roi.x), presence: 0, confidence: 0 } };
}

function trackScene(durationMs, getPeople, options = {}) {
  const tracker = resolveTracker(null, { ...OPTIONS, ...options }, ASPECT_RATIO);
  const frames = [];
  for (let timeMs = 0; timeMs < durationMs; timeMs += FRAME_INTERVAL_MS) {
    if (timeMs >= options.lockTimeMs) tracker.isPlayerLocked = true;
    const jobs = planJobs(tracker, timeMs);
    const poses = jobs.map((job) => applyResult(tracker, job, runIdealModel(job, getPeople(timeMs))));
    frames.push({ timeMs, jobs, names: poses.flatMap((pose) => pose?.name ?? []).sort() });
  }
  return frames;
}

/** Returns each distinct combination of tracked people from `startMs` on. */
function getTrackedNames(frames, startMs, endMs = Infinity) {
  const selectedFrames = frames.filter(({ timeMs }) => timeMs >= startMs && timeMs < endMs);
  return [...new Set(selectedFrames.map(({ names }) => names.join()))];
}

const PLAYER = createPerson('player', 0.9);
const LEFT_PLAYER = createPerson('left', 0.5, { brightness: 0.2 });
const RIGHT_PLAYER = createPerson('right', 1.3, { brightness: 0.8 });

it('acquires a player in three frames, and then runs one landmark job per frame', () => {
  const frames = trackScene(4000, () => [PLAYER]);
  expect(getTrackedNames(frames, 2 * FRAME_INTERVAL_MS)).toEqual(['player']);
  for (const { jobs } of frames.slice(2)) expect(jobs.map(({ model }) => model)).toEqual(['landmark']);
});

it('finds a small body whose face the detector misses', () => {
  const child = createPerson('child', 1.15, { bodyHeight: 0.25, hasFace: false });
  expect(
    getTrackedNames(
      trackScene(3000, () => [child]),
      2000,
    ),
  ).toEqual(['child']);
});

it('ignores a body without a face that appears for only two frames at a time', () => {
  const shadow = createPerson('shadow', 0.9, { hasFace: false });
  const frames = trackScene(8000, (timeMs) => (timeMs % 200 < 80 ? [shadow] : []));
  expect(getTrackedNames(frames, 0)).toEqual(['']);
});

it('waits for a hidden player instead of taking a spectator', () => {
  const spectator = createPerson('spectator', 1.5, { brightness: 0.9 });
  const frames = trackScene(4000, (timeMs) =>
    timeMs >= 1000 && timeMs < 1900 ? [spectator] : [spectator, PLAYER],
  );
  expect(getTrackedNames(frames, 0)).toEqual(['', 'player']);
  expect(getTrackedNames(frames, 2100)).toEqual(['player']);
});

it.each([
  ['at the side', createPerson('player', 0.35)],
  ['to the middle in dimmer light', createPerson('player', 0.8, { brightness: 0.2 })],
])('leaves a spectator alone until a locked player returns %s', (_description, returnedPlayer) => {
  const spectator = createPerson('spectator', 1.35, { brightness: 0.9 });
  const getPeople = (timeMs) =>
    timeMs < 1000 ? [spectator, PLAYER] : timeMs < 9000 ? [spectator] : [spectator, returnedPlayer];
  const frames = trackScene(12_000, getPeople, { isPlayerLocked: true });
  expect(getTrackedNames(frames, 0)).toEqual(['', 'player']);
  expect(getTrackedNames(frames, 11_000)).toEqual(['player']);
});

const OTHER_CLOTHES = [0.8, 0.1, 0.1, 0.1, 0.2, 0.4];
const STRANGER = createPerson('stranger', 0.9, { appearance: OTHER_CLOTHES });
const RETURN_TIME_MS = 10_000;

/** `PLAYER` is locked, looks like `lastSighting` from 1 s and leaves at 8 s. `getPeople` applies from 10 s. */
function findFirstReturn(getPeople, { lastSighting = PLAYER, ...options } = {}) {
  const getScene = (timeMs) => {
    if (timeMs >= RETURN_TIME_MS) return getPeople(timeMs - RETURN_TIME_MS);
    return timeMs < 1000 ? [PLAYER] : timeMs < 8000 ? [lastSighting] : [];
  };
  const frame = trackScene(90_000, getScene, { lockTimeMs: 500, ...options }).find(
    ({ timeMs, names }) => timeMs >= RETURN_TIME_MS && names.length > 0,
  );
  return frame && { name: frame.names[0], delaySec: (frame.timeMs - RETURN_TIME_MS) / 1000 };
}

it.each([
  ['in warmer light', 0, [0.58, 0.5, 0.38, 0.58, 0.5, 0.38]],
  ['with a shaded back', 0, [0.35, 0.35, 0.35, 0.5, 0.5, 0.5]],
  ['without a jacket', 6, [0.8, 0.1, 0.1, 0.5, 0.5, 0.5]],
  ['in other clothes', 30, OTHER_CLOTHES],
])('admits a locked player who returns %s after %i s', (_description, expectedDelaySec, appearance) => {
  for (const hasFace of [true, false]) {
    const { delaySec } = findFirstReturn(() => [createPerson('player', 0.9, { appearance, hasFace })]);
    expect(delaySec).toBeGreaterThanOrEqual(expectedDelaySec);
    expect(delaySec).toBeLessThan(expectedDelaySec + 2.5);
  }
});

it('never admits a stranger who stands in the middle for 20 s at a time', () => {
  expect(findFirstReturn((timeMs) => (timeMs % 26_000 < 20_000 ? [STRANGER] : []))).toBeUndefined();
});

it('finds a player who returns beside a more prominent stranger', () => {
  const player = createPerson('player', 0.3);
  const { name, delaySec } = findFirstReturn((timeMs) => (timeMs < 10_000 ? [STRANGER] : [STRANGER, player]));
  expect(name).toBe('player');
  expect(delaySec).toBeLessThan(11);
});

it('knows a player by their colours in Setup after a close-up', () => {
  const lastSighting = { ...PLAYER, appearance: [0.7, 0.5, 0.4, 0, 0, 0] };
  expect(findFirstReturn(() => [PLAYER], { lastSighting }).delaySec).toBeLessThan(1);
});

it('admits a player who lies down for a floor exercise, in any colours', () => {
  const player = { ...PLAYER, appearance: OTHER_CLOTHES, roi: { ...PLAYER.roi, rotationRad: Math.PI / 2 } };
  expect(findFirstReturn(() => [player], { framing: 'floor' }).delaySec).toBeLessThan(1);
});

it('returns to the player after a passer-by has dragged the track away', () => {
  const getPeople = (timeMs) => {
    const passerBy = createPerson('passer-by', timeMs / 2000, { brightness: 0.9 });
    return Math.abs(passerBy.roi.x - PLAYER.roi.x) < 0.1 ? [passerBy] : [passerBy, PLAYER];
  };
  const frames = trackScene(3400, getPeople, { isPlayerLocked: true });
  expect(getTrackedNames(frames, 1900, 2100)).toEqual(['passer-by']);
  expect(getTrackedNames(frames, 2800)).toEqual(['player']);
});

it.each([
  [false, 'player'],
  [true, 'motionless'],
])(
  'with isPlayerLocked %s, a newcomer in the middle leaves the track on "%s"',
  (isPlayerLocked, expectedName) => {
    const motionless = createPerson('motionless', 0.3, { brightness: 0.1 });
    const getPeople = (timeMs) => (timeMs < 2000 ? [motionless] : [motionless, PLAYER]);
    expect(getTrackedNames(trackScene(6000, getPeople, { isPlayerLocked }), 5000)).toEqual([expectedName]);
  },
);

it('keeps one player while the other leaves and returns', () => {
  const getPeople = (timeMs) =>
    timeMs >= 2000 && timeMs < 8000 ? [LEFT_PLAYER] : [LEFT_PLAYER, RIGHT_PLAYER];
  const frames = trackScene(10_000, getPeople, { playerCount: 2 });
  expect(getTrackedNames(frames, 200, 2000)).toEqual(['left,right']);
  expect(getTrackedNames(frames, 2000, 8000)).toEqual(['left']);
  expect(getTrackedNames(frames, 9000)).toEqual(['left,right']);
});

it('never reports one body for both players', () => {
  const getPeople = (timeMs) => {
    const walker = createPerson('right', 1.3 - timeMs / 4000, { brightness: 0.8 });
    return Math.abs(walker.roi.x - LEFT_PLAYER.roi.x) < 0.08 ? [walker] : [walker, LEFT_PLAYER];
  };
  const names = getTrackedNames(trackScene(4500, getPeople, { playerCount: 2 }), 200);
  expect(names).toContain('right');
  expect(names.filter((name) => name.includes(','))).toEqual(['left,right']);
});

it('searches rotated regions only for floor exercises', () => {
  const hasRotatedSearch = (framing) =>
    trackScene(2000, () => [], { framing }).some(({ jobs }) => jobs.some(({ roi }) => roi.rotationRad !== 0));
  expect([hasRotatedSearch('full-body'), hasRotatedSearch('floor')]).toEqual([false, true]);
});

it('keeps its tracks for a new framing, and restarts for a new player count or image shape', () => {
  const tracker = resolveTracker(null, OPTIONS, ASPECT_RATIO);
  expect(resolveTracker(tracker, { ...OPTIONS, framing: 'floor' }, ASPECT_RATIO)).toBe(tracker);
  expect(tracker.framing).toBe('floor');
  expect(resolveTracker(tracker, { ...OPTIONS, playerCount: 2 }, ASPECT_RATIO).tracks).toHaveLength(2);
  expect(resolveTracker(tracker, OPTIONS, 3 / 4)).not.toBe(tracker);
});
