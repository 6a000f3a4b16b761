import { describe, expect, it } from 'vitest';

import { STANDING_POSTURE } from '@/core/animation/posture';
import { createBodyTracker } from '@/core/detectors/bodyTracker';
import type { Point } from '@/core/math/geometry';
import { createRandom } from '@/core/math/random';
import { KEYPOINT } from '@/core/pose/keypoints';
import type { PlayerMode } from '@/core/schemas/session';
import { createSession } from '@/core/session/createSession';
import { createSettings } from '@/core/session/createSettings';
import { STAGE_SIZES } from '@/core/session/stage';
import { TICK_MS } from '@/core/session/timing';
import { createPose } from '@/dev/testing/syntheticMotion';

import { BONUS_DURATIONS_MS, JAR_CAPACITY } from './bonuses';
import { STUN_DURATION_MS } from './cutting';
import { isBonusActive } from './field';
import { createProjectile, getProjectilePosition, GIANT_CUT_COUNT } from './projectile';
import { FRUIT_SLICE_RULES } from './rules';
import { FRUIT_KINDS, type Projectile, type ProjectileKind } from './types';
import { createWave } from './waves';

const { width: STAGE_WIDTH } = STAGE_SIZES.portrait;
const FLIGHT_DURATION_MS = 8000;

type KeypointPositions = Record<number, Point>;

/** Without `hasWaves`, only the projectiles that a test adds are in flight. */
function createGame(playerMode: PlayerMode = 'solo', { hasWaves = false, seed = 1 } = {}) {
  const session = createSession(createSettings('fruit-slice', { playerMode, seed }), FRUIT_SLICE_RULES);
  const { state, stage, players } = session;
  const [host] = players;
  if (!hasWaves) state.nextWaveMs = Infinity;

  function setPlayerPosition(index: number, x: number, bodyHeight = 0.6 * stage.height) {
    const pose = createPose(STANDING_POSTURE, { x, floorY: 0.95 * stage.height, bodyHeight });
    Object.assign(players[index], { pose, body: createBodyTracker().processPose(pose, 0, true) });
  }

  function advanceTime(durationMs: number) {
    for (let tickIndex = 0; tickIndex < Math.round(durationMs / TICK_MS); tickIndex++) {
      session.elapsedMs += TICK_MS;
      FRUIT_SLICE_RULES.advanceState?.(state, session);
    }
  }

  /** Adds a projectile at the apex of a vertical flight in the host's field. */
  function addProjectile(kind: ProjectileKind, apexHeight = 0.8): Projectile {
    const launch = {
      kind,
      timeMs: session.elapsedMs,
      startLane: 0,
      endLane: 0,
      apexHeight,
      isOverhead: false,
      durationMs: FLIGHT_DURATION_MS,
    };
    const projectile = { ...createProjectile(launch, host.body!, host.area), ageMs: FLIGHT_DURATION_MS / 2 };
    state.fields[0].projectiles.push(projectile);
    return projectile;
  }

  /** Shows the host in two consecutive poses. */
  function moveKeypoints(
    from: KeypointPositions,
    to: KeypointPositions,
    { intervalMs = 33, latencyMs = 0 } = {},
  ) {
    const tracker = createBodyTracker();
    [from, to].forEach((positions, frameIndex) => {
      const pose = host.pose!.map((keypoint, index) => ({ ...keypoint, ...positions[index] }));
      const body = tracker.processPose(pose, frameIndex * intervalMs, false);
      FRUIT_SLICE_RULES.applyPose?.(state, session, { ...host, pose, body }, session.elapsedMs - latencyMs);
    });
  }

  function swipeAcross({ x, y }: Point, keypointIndex: number = KEYPOINT.rightWrist, timing = {}) {
    moveKeypoints({ [keypointIndex]: { x: x - 80, y } }, { [keypointIndex]: { x: x + 80, y } }, timing);
  }

  /** Plays without cutting until `count` projectiles have flown in the field of `playerIndex`. */
  function collectProjectiles(count: number, playerIndex = 0) {
    const projectiles = new Set<Projectile>();
    while (projectiles.size < count) {
      advanceTime(500);
      for (const projectile of state.fields[playerIndex].projectiles) projectiles.add(projectile);
    }
    return [...projectiles];
  }

  for (const { index, area } of players) setPlayerPosition(index, area.x + area.width / 2);
  const cutNewProjectile = (kind: ProjectileKind) => swipeAcross(getProjectilePosition(addProjectile(kind)));
  return {
    session,
    state,
    host,
    setPlayerPosition,
    advanceTime,
    addProjectile,
    moveKeypoints,
    swipeAcross,
    cutNewProjectile,
    collectProjectiles,
  };
}

describe('cutting', () => {
  it('cuts a fruit at x = 0.5 with a hand that moves from 0.3 to 0.7 in one frame', () => {
    const { state, host, addProjectile, moveKeypoints } = createGame();
    const { x, y } = getProjectilePosition(addProjectile('apple'));
    expect(x).toBeCloseTo(0.5 * STAGE_WIDTH);
    moveKeypoints(
      { [KEYPOINT.rightWrist]: { x: 0.3 * STAGE_WIDTH, y } },
      { [KEYPOINT.rightWrist]: { x: 0.7 * STAGE_WIDTH, y } },
    );
    expect(host).toMatchObject({ count: 1, score: 10 });
    expect(state.fields[0]).toMatchObject({
      projectiles: [],
      impacts: [{ type: 'cut', kind: 'apple', directionDeg: 90 }],
    });
  });

  it.each([
    ['leftWrist', 0],
    ['rightWrist', 1],
    ['leftAnkle', 2],
    ['rightAnkle', 3],
  ] as const)('cuts with %s and leaves trail %i', (name, trailIndex) => {
    const { state, host, addProjectile, swipeAcross } = createGame();
    swipeAcross(getProjectilePosition(addProjectile('lemon', 0.27)), KEYPOINT[name]);
    expect(host.count).toBe(1);
    expect(state.fields[0].trails.findIndex(({ length }) => length > 0)).toBe(trailIndex);
  });

  it('cuts nothing with a slow hand or a stroke beside the fruit', () => {
    const { host, addProjectile, swipeAcross } = createGame();
    const { x, y } = getProjectilePosition(addProjectile('apple'));
    swipeAcross({ x, y }, KEYPOINT.rightWrist, { intervalMs: 380 });
    swipeAcross({ x, y: y - 100 });
    expect(host.count).toBe(0);
  });

  it('cuts nothing when the pose model exchanges left and right', () => {
    const { host, addProjectile, moveKeypoints } = createGame();
    const { x, y } = getProjectilePosition(addProjectile('apple'));
    const [left, right] = [
      { x: x - 100, y },
      { x: x + 100, y },
    ];
    moveKeypoints(
      { [KEYPOINT.leftWrist]: left, [KEYPOINT.rightWrist]: right },
      { [KEYPOINT.leftWrist]: right, [KEYPOINT.rightWrist]: left },
    );
    expect(host.count).toBe(0);
  });

  it.each([
    ['apple', { count: 1, missCount: 0 }],
    ['bomb', { count: 0, missCount: 0 }],
  ] as const)(
    'favours the player when a late pose hits the position of %s at capture',
    (kind, expectedResult) => {
      const { host, addProjectile, swipeAcross } = createGame();
      const projectile = Object.assign(addProjectile(kind), { durationMs: 2000, ageMs: 500 });
      swipeAcross(getProjectilePosition(projectile, 300), KEYPOINT.rightWrist, { latencyMs: 200 });
      expect(host).toMatchObject(expectedResult);
    },
  );

  it.each([
    [2, 20],
    [3, 60],
    [4, 80],
  ])('scores %i fruits in one swipe as %i', (fruitCount, expectedScore) => {
    const { session, state, host, cutNewProjectile, advanceTime } = createGame();
    for (let index = 0; index < fruitCount; index++) cutNewProjectile('plum');
    advanceTime(400);
    expect(host).toMatchObject({ count: fruitCount, score: expectedScore });
    expect(FRUIT_SLICE_RULES.getResult?.(state, session)).toEqual({
      statistics: { bestSwipeCount: fruitCount },
    });
  });

  it('splits the giant melon with its last cut, and takes one cut per stroke', () => {
    const { host, addProjectile, swipeAcross, advanceTime } = createGame();
    const melon = addProjectile('giantMelon');
    for (let cutCount = 0; cutCount < GIANT_CUT_COUNT; cutCount++) {
      expect(host.count).toBe(0);
      swipeAcross(getProjectilePosition(melon));
      swipeAcross(getProjectilePosition(melon));
      advanceTime(250);
    }
    expect(host).toMatchObject({ count: 1, score: 75 });
  });

  it.each([
    ['orange', { combo: 0, missCount: 1, score: 10 }],
    ['bomb', { combo: 1, missCount: 0, score: 10 }],
    ['freeze', { combo: 1, missCount: 0, score: 10 }],
  ] as const)('leaves an uncut %s with %o', (kind, expectedResult) => {
    const { state, host, addProjectile, cutNewProjectile, advanceTime } = createGame();
    cutNewProjectile('apple');
    addProjectile(kind);
    advanceTime(FLIGHT_DURATION_MS);
    expect(host).toMatchObject(expectedResult);
    expect(state.fields[0]).toMatchObject({ projectiles: [], impacts: [] });
  });
});

describe('bombs', () => {
  it('cost 50 points and the combo, and stun the player', () => {
    const { host, cutNewProjectile, swipeAcross, addProjectile, advanceTime } = createGame();
    Object.assign(host, { score: 80, combo: 4 });
    cutNewProjectile('bomb');
    const apple = addProjectile('apple');
    swipeAcross(getProjectilePosition(apple));
    expect(host).toMatchObject({ count: 0, score: 30, combo: 0, missCount: 1 });
    advanceTime(STUN_DURATION_MS + TICK_MS);
    swipeAcross(getProjectilePosition(apple));
    expect(host.count).toBe(1);
  });

  it('are harmless near the floor', () => {
    const { host, addProjectile, swipeAcross } = createGame();
    swipeAcross(getProjectilePosition(addProjectile('bomb', 0.1)), KEYPOINT.leftAnkle);
    expect(host.missCount).toBe(0);
  });
});

describe('bonuses', () => {
  it('a freeze removes the bombs and slows the fruit', () => {
    const { state, addProjectile, cutNewProjectile, advanceTime } = createGame();
    const apple = addProjectile('apple', 0.4);
    addProjectile('bomb', 0.4);
    cutNewProjectile('freeze');
    advanceTime(1000);
    expect(state.fields[0].projectiles).toEqual([apple]);
    expect(apple.ageMs - FLIGHT_DURATION_MS / 2).toBeCloseTo(450);
  });

  it('a frenzy throws extra fruit that never breaks the combo', () => {
    const { state, host, cutNewProjectile, advanceTime } = createGame();
    cutNewProjectile('apple');
    cutNewProjectile('frenzy');
    advanceTime(2000);
    expect(state.fields[0].projectiles.length).toBeGreaterThanOrEqual(6);
    advanceTime(BONUS_DURATIONS_MS.frenzy);
    expect(state.fields[0].projectiles).toEqual([]);
    expect(host).toMatchObject({ combo: 1, missCount: 0 });
  });

  it.each<[PlayerMode, boolean]>([
    ['cooperative', true],
    ['competitive', false],
  ])("in %s mode the guest shares the host's bonus: %s", (playerMode, isShared) => {
    const { state, cutNewProjectile } = createGame(playerMode);
    cutNewProjectile('freeze');
    expect(state.fields.map((field) => isBonusActive(field, 'freeze', 100))).toEqual([true, isShared]);
  });

  it('a full jar rewards both partners and starts a frenzy', () => {
    const { session, state, cutNewProjectile } = createGame('cooperative');
    for (let index = 1; index < JAR_CAPACITY; index++) cutNewProjectile('apple');
    expect(session.players[1].score).toBe(0);
    cutNewProjectile('apple');
    expect(session.players[1].score).toBe(100);
    expect(state.fields.map((field) => isBonusActive(field, 'frenzy', 100))).toEqual([true, true]);
  });
});

describe('waves', () => {
  it.each([
    { centerDistance: 240, bodyHeight: 320 },
    { centerDistance: 20, bodyHeight: 480 },
    { centerDistance: -60, bodyHeight: 200 },
  ])(
    'keep 1,000 launches off the centre line for players $centerDistance from it',
    ({ centerDistance, bodyHeight }) => {
      const centerX = STAGE_SIZES.landscape.width / 2;
      [-1, 1].forEach((sign, playerIndex) => {
        const { setPlayerPosition, collectProjectiles } = createGame('competitive', { hasWaves: true });
        setPlayerPosition(playerIndex, centerX + sign * centerDistance, bodyHeight);
        const clearances = collectProjectiles(1000, playerIndex).flatMap(({ startX, endX, radius }) =>
          [startX, endX].map((x) => sign * (x - centerX) - radius),
        );
        expect(Math.min(...clearances)).toBeGreaterThan(0);
      });
    },
  );

  it.each([300, 850])(
    'stay on the stage and within reach of an off-centre body of height %i',
    (bodyHeight) => {
      const { host, setPlayerPosition, collectProjectiles } = createGame('solo', { hasWaves: true });
      setPlayerPosition(0, 150, bodyHeight);
      const { origin } = host.body!;
      for (const { startX, endX, apexY, radius } of collectProjectiles(200)) {
        expect(Math.min(startX, endX, STAGE_WIDTH - startX, STAGE_WIDTH - endX, apexY)).toBeGreaterThan(
          radius - 0.001,
        );
        expect(Math.max(Math.abs(startX - origin.x), Math.abs(endX - origin.x)) / bodyHeight).toBeLessThan(
          0.61,
        );
        expect((origin.y - apexY) / bodyHeight).toBeLessThan(1.2);
      }
    },
  );

  it('contain every fruit, bombs and both bonuses', () => {
    const kinds = createGame('solo', { hasWaves: true })
      .collectProjectiles(100)
      .map(({ kind }) => kind);
    expect(new Set(kinds)).toEqual(new Set([...FRUIT_KINDS, 'giantMelon', 'bomb', 'freeze', 'frenzy']));
  });

  it('depend only on the seed', () => {
    const collectWithSeed = (seed: number) =>
      createGame('solo', { hasWaves: true, seed }).collectProjectiles(50);
    expect(collectWithSeed(7)).toEqual(collectWithSeed(7));
    expect(collectWithSeed(7)).not.toEqual(collectWithSeed(8));
  });

  it('are the same for two rivals', () => {
    const [hostFlights, guestFlights] = [0, 1].map((playerIndex) => {
      const { session, collectProjectiles } = createGame('competitive', { hasWaves: true });
      const { area } = session.players[playerIndex];
      return collectProjectiles(100, playerIndex).map(({ kind, launchTimeMs, startX }) => [
        kind,
        launchTimeMs,
        (startX - area.x).toFixed(3),
      ]);
    });
    expect(guestFlights).toEqual(hostFlights);
  });

  it('grow larger and faster', () => {
    const [first, later] = [0, 40].map((waveIndex) => createWave(waveIndex, 0, createRandom(1)));
    expect(later.name).toBe(first.name);
    expect(later.launches.length).toBeGreaterThan(first.launches.length);
    expect(later.launches[0].durationMs).toBeLessThan(first.launches[0].durationMs);
  });
});
