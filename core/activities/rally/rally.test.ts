import { describe, expect, it } from 'vitest';

import { createPosture, STANDING_POSTURE } from '@/core/animation/posture';
import { addScaled } from '@/core/animation/vector3';
import { createSettings } from '@/core/session/createSettings';
import type { SessionSettings } from '@/core/session/types';
import { shiftPosture } from '@/dev/bots/movementPlayer';
import { BADMINTON_PLAYER, TABLE_TENNIS_PLAYER } from '@/dev/bots/rally';
import { createSlowPipeline } from '@/dev/simulation/createSlowPipeline';
import { simulateSession } from '@/dev/simulation/simulateSession';
import type { Bot } from '@/dev/simulation/types';

import { BADMINTON } from '../badminton/sport';
import { TABLE_TENNIS } from '../tableTennis/sport';
import { createRallyRules } from './createRallyRules';
import { hasWonGame, isGamePoint } from './gameScore';
import { getIncomingContact, tracePlan } from './shot';
import { getStrokePosture } from './strokePosture';
import type { RallySport, RallyState, ReturnAttempt, ShotKind } from './types';

const GAMES = [
  { activityId: 'badminton', sport: BADMINTON, player: BADMINTON_PLAYER },
  { activityId: 'table-tennis', sport: TABLE_TENNIS, player: TABLE_TENNIS_PLAYER },
] as const;

function planReturn(
  sport: RallySport,
  attempt: Partial<ReturnAttempt>,
  incomingKind: ShotKind = 'serve',
  shotCount = 1,
) {
  return sport.planReturn(
    {
      stroke: 'forehand',
      intensity: 0.6,
      timing: 0,
      direction: -1,
      ballOffsetM: 0.4,
      leanDeg: 0,
      ...attempt,
    },
    { incomingKind, shotCount },
  );
}

describe('game score', () => {
  it.each([
    { points: [10, 5], isWon: false },
    { points: [11, 9], isWon: true },
    { points: [11, 10], isWon: false },
    { points: [13, 11], isWon: true },
    { points: [15, 14], isWon: true },
  ])('reports isWon = $isWon at $points', ({ points, isWon }) => {
    expect(hasWonGame(points, 0, TABLE_TENNIS.format)).toBe(isWon);
    expect(hasWonGame(points, 1, TABLE_TENNIS.format)).toBe(false);
  });

  it('reports a game point only when the next rally can end the game', () => {
    expect(isGamePoint([9, 10], TABLE_TENNIS.format)).toBe(true);
    expect(isGamePoint([10, 10], TABLE_TENNIS.format)).toBe(false);
    expect(isGamePoint([14, 14], TABLE_TENNIS.format)).toBe(true);
  });
});

describe('badminton', () => {
  it.each([
    ['clear', {}, 'clear'],
    ['drop', { intensity: 0.1 }, 'clear'],
    ['smash', { stroke: 'overhead' }, 'clear'],
    ['clear', { stroke: 'overhead' }, 'drop'],
    ['clear', { stroke: 'overhead', timing: 0.7 }, 'clear'],
    ['mishit', { timing: 0.9 }, 'clear'],
  ] as const)('plays a %s for %j after a %s', (expectedKind, attempt, incomingKind) => {
    expect(planReturn(BADMINTON, attempt, incomingKind).kind).toBe(expectedKind);
  });

  it('rejects a swing on time from the far side of the court', () => {
    const hintKeys = new Set<string | undefined>();
    const { record } = simulateSession({
      settings: createSettings('badminton'),
      rules: createRallyRules(BADMINTON),
      createBot:
        () =>
        ({ session, actionTimeMs }) => {
          const contact = getIncomingContact(session.state, 0);
          if (!contact) return STANDING_POSTURE;
          const posture = getStrokePosture('overhead', actionTimeMs - contact.timeMs);
          return shiftPosture(posture, -0.3 * Math.sign(contact.position[0]));
        },
      onFrame: ({ hint }) => hintKeys.add(hint?.message.key),
    });
    expect(record.count).toBe(0);
    expect(hintKeys).toContain('funSports.rally.advice.tooFar');
  });
});

describe('table tennis', () => {
  it.each([
    ['forehand', {}, 'serve'],
    ['backhand', { stroke: 'backhand', direction: 1, ballOffsetM: -0.4 }, 'serve'],
    ['smash', {}, 'lob'],
    ['lob', { ballOffsetM: -0.4 }, 'serve'],
    ['mishit', { ballOffsetM: -0.4, timing: 0.6 }, 'serve'],
  ] as const)('plays a %s for %j after a %s', (expectedKind, attempt, incomingKind) => {
    expect(planReturn(TABLE_TENNIS, attempt, incomingKind).kind).toBe(expectedKind);
  });

  it('beats a hand that waves without pause, and says why', () => {
    const hintKeys = new Set<string | undefined>();
    const { record } = simulateSession({
      settings: createSettings('table-tennis', { seed: 11 }),
      rules: createRallyRules(TABLE_TENNIS),
      createBot:
        () =>
        ({ actionTimeMs }) =>
          createPosture({
            rightHand: [0.28 * Math.sin((2 * Math.PI * 2.2 * actionTimeMs) / 1000), -0.1, 0.12],
          }),
      posesPerSec: 20,
      onFrame: ({ hint }) => hintKeys.add(hint?.message.key),
    });
    expect(record.statistics.pointsWon).toBeLessThanOrEqual(2);
    expect(hintKeys).toContain('funSports.rally.advice.waving');
  });

  it('changes the server after two points, and after each point from 10-10', () => {
    const getServerIndex = (first: number, second: number) => TABLE_TENNIS.getServerIndex([first, second], 0);
    expect([0, 1, 2, 3, 4].map((points) => getServerIndex(points, 0))).toEqual([0, 0, 1, 1, 0]);
    expect([getServerIndex(10, 10), getServerIndex(11, 10), getServerIndex(11, 11)]).toEqual([0, 1, 0]);
  });

  it('shortens the flight as the rally continues', () => {
    const [early, late] = [1, 10].map((shotCount) => planReturn(TABLE_TENNIS, {}, 'forehand', shotCount));
    expect(late.durationSec).toBeLessThan(0.8 * early.durationSec);
  });
});

describe.each(GAMES)('rally rules of $activityId', ({ activityId, sport, player }) => {
  const origin = addScaled([0, 0, -sport.homeDepthM], sport.serveOffset);

  function playGame(
    createBot: (playerIndex: number) => Bot<RallyState>,
    overrides: Partial<SessionSettings> = {},
    maxDurationSec?: number,
  ) {
    const settings = createSettings(activityId, overrides);
    return simulateSession({ settings, rules: createRallyRules(sport), createBot, maxDurationSec }).record;
  }

  it.each([-1, -0.45, 0.45, 1])('makes a serve with aim %s returnable', (aim) => {
    const { fault, contact } = tracePlan(sport, origin, sport.planServe(origin, aim));
    expect(fault).toBeNull();
    expect(contact?.position[2]).toBeGreaterThan(0);
  });

  it.each([
    ['out', -0.9],
    ['net', 0.9],
  ])('calls %s for a timing error of %s', (type, timing) => {
    expect(tracePlan(sport, origin, planReturn(sport, { timing }))).toMatchObject({
      fault: { type },
      contact: null,
    });
  });

  it('aims a return towards the lean', () => {
    expect([-15, 15].map((leanDeg) => Math.sign(planReturn(sport, { leanDeg }).target[0]))).toEqual([-1, 1]);
  });

  it('serves automatically, so that a motionless player loses the game', () => {
    expect(playGame(() => () => STANDING_POSTURE)).toMatchObject({
      score: 0,
      statistics: { wins: 0, pointsWon: 0, pointsLost: sport.format.pointsToWin },
    });
  });

  it('needs more returns for a point at each higher level', () => {
    const [easy, medium, hard] = ['easy', 'medium', 'hard'].map((variant) => {
      const { count, statistics } = playGame(player.createBot, { variant });
      return count / statistics.pointsWon;
    });
    expect(easy).toBeLessThan(medium);
    expect(medium).toBeLessThan(hard);
    expect(hard).toBeLessThan(Infinity);
  });

  it.each([0, 1])('lets player %i beat a motionless second player', (winnerIndex) => {
    const { statistics } = playGame(
      (playerIndex) => (playerIndex === winnerIndex ? player.createBot() : () => STANDING_POSTURE),
      { playerMode: 'competitive' },
    );
    expect(statistics).toMatchObject({ winnerIndex, wins: 1 - winnerIndex });
  });

  // A mishit starts at 238 ms, and the sampling adds up to 67 ms to the error.
  it.each([-160, 160])('accepts swings that are %i ms off at 10 poses per second', (errorMs) => {
    const bot = player.createBot();
    const { record } = simulateSession({
      settings: createSettings(activityId),
      rules: createRallyRules(sport),
      createBot: () => (view) => bot({ ...view, actionTimeMs: view.actionTimeMs - errorMs }),
      transformFrame: createSlowPipeline(10, 1),
    });
    expect(record.statistics).toMatchObject({ wins: 1, pointsLost: 0 });
  });

  it('reports no winner for an unfinished game', () => {
    const { statistics } = playGame(player.createBot, {}, 25);
    expect(statistics.pointsWon).toBeGreaterThan(0);
    expect(statistics).not.toHaveProperty('wins');
  });
});
