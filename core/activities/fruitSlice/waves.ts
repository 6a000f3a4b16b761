import type { Random } from '@/core/math/random';
import { getFraction, interpolate } from '@/core/math/scalar';

import { isFruit } from './projectile';
import { FRUIT_KINDS, type Launch, type ProjectileKind } from './types';

type PatternName = 'volley' | 'row' | 'stretch' | 'squat' | 'step' | 'cross' | 'giant';

/** In the units of `Launch`. */
type Arc = readonly [startLane: number, endLane: number, apexHeight: number];

interface Pattern {
  /** At the lowest and at the highest difficulty. */
  fruitCounts: readonly [number, number];
  intervalMs: number;
  /** `fraction` is 0 for the wave's first fruit and 1 for its last. */
  getArc: (fraction: number, index: number, random: Random) => Arc;
  /** The path of a bomb or a bonus, away from the fruit. */
  extraArc: Arc;
}

export interface Wave {
  name: PatternName;
  /** -1 when the pattern is mirrored to the left, and otherwise 1. */
  sideSign: number;
  launches: Launch[];
  /** The start of the next wave. */
  endMs: number;
}

function createCenteredArc(apexLane: number, drift: number, apexHeight: number): Arc {
  return [apexLane - drift, apexLane + drift, apexHeight];
}

const PATTERNS: Record<PatternName, Pattern> = {
  volley: {
    fruitCounts: [2, 5],
    intervalMs: 420,
    getArc: (_fraction, _index, random) =>
      createCenteredArc(
        random.getNumber(0.25, 0.7),
        random.getNumber(-0.3, 0.3),
        random.getNumber(0.7, 0.98),
      ),
    extraArc: [-0.9, -0.4, 0.85],
  },
  row: {
    fruitCounts: [3, 5],
    intervalMs: 40,
    getArc: (fraction) =>
      createCenteredArc(interpolate(-0.15, 0.8, fraction), 0.2, interpolate(0.95, 0.68, fraction)),
    extraArc: [-0.7, -0.95, 0.75],
  },
  stretch: {
    fruitCounts: [3, 5],
    intervalMs: 520,
    getArc: () => [-0.85, 0.85, 1.17],
    extraArc: [-1, -0.8, 0.7],
  },
  squat: {
    fruitCounts: [2, 4],
    intervalMs: 330,
    getArc: (_fraction, index) => (index % 2 === 0 ? [0.9, 0.1, 0.27] : [-0.9, -0.1, 0.27]),
    extraArc: [-0.1, 0.1, 1],
  },
  step: {
    fruitCounts: [3, 4],
    intervalMs: 60,
    getArc: (fraction) => [0.9, 1, interpolate(0.95, 0.55, fraction)],
    extraArc: [-0.9, -0.3, 0.8],
  },
  cross: {
    fruitCounts: [4, 6],
    intervalMs: 300,
    getArc: (fraction, index) => {
      const sign = index % 2 === 0 ? 1 : -1;
      return [sign, -0.3 * sign, interpolate(0.75, 1, fraction)];
    },
    extraArc: [-0.5, 0.5, 0.3],
  },
  giant: { fruitCounts: [1, 1], intervalMs: 0, getArc: () => [0.5, -0.3, 0.8], extraArc: [-1, -0.9, 0.9] },
};

/** One round; each wave is listed with what flies on its extra arc. */
const ROUND: readonly (readonly [PatternName, ProjectileKind?])[] = [
  ['volley'],
  ['row'],
  ['stretch'],
  ['volley', 'bomb'],
  ['squat'],
  ['step', 'bomb'],
  ['row', 'frenzy'],
  ['volley'],
  ['cross'],
  ['stretch', 'bomb'],
  ['step', 'bomb'],
  ['volley', 'freeze'],
  ['cross'],
  ['row'],
  ['squat'],
  ['row', 'bomb'],
  ['step', 'bomb'],
  ['stretch', 'bomb'],
  ['cross', 'bomb'],
  ['giant'],
];

const MAX_DIFFICULTY_WAVE_INDEX = 36;
/** At the lowest and at the highest difficulty. */
const FLIGHT_DURATIONS_MS = [2600, 1900] as const;
const WAVE_GAPS_MS = [2300, 1500] as const;
const GIANT_DURATION_FACTOR = 2;
/** After the first round, a free extra arc carries a bomb with this probability. */
const EXTRA_BOMB_PROBABILITY = 0.5;
const FRENZY_INTERVAL_MS = 260;

/** The result depends only on the arguments, so every player of a seed gets the same waves. */
export function createWave(waveIndex: number, startMs: number, random: Random): Wave {
  const [name, listedKind] = ROUND[waveIndex % ROUND.length];
  const { fruitCounts, intervalMs, getArc, extraArc } = PATTERNS[name];
  const difficulty = getFraction(waveIndex, 0, MAX_DIFFICULTY_WAVE_INDEX);
  const durationFactor = name === 'giant' ? GIANT_DURATION_FACTOR : 1;
  const sideSign = random.pickItem([-1, 1]);
  const createLaunch = (
    kind: ProjectileKind,
    delayMs: number,
    [startLane, endLane, apexHeight]: Arc,
  ): Launch => ({
    kind,
    timeMs: startMs + delayMs,
    startLane: startLane * sideSign,
    endLane: endLane * sideSign,
    apexHeight,
    isOverhead: name === 'stretch' && isFruit(kind),
    durationMs: interpolate(...FLIGHT_DURATIONS_MS, difficulty) * durationFactor,
  });

  const fruitCount = Math.round(interpolate(...fruitCounts, difficulty));
  const launches = Array.from({ length: fruitCount }, (_, index) => {
    const kind = name === 'giant' ? 'giantMelon' : random.pickItem(FRUIT_KINDS);
    return createLaunch(kind, index * intervalMs, getArc(index / Math.max(1, fruitCount - 1), index, random));
  });
  const spreadMs = (fruitCount - 1) * intervalMs;
  const hasExtraBomb = waveIndex >= ROUND.length && random.getNumber() < EXTRA_BOMB_PROBABILITY;
  if (listedKind || hasExtraBomb) launches.push(createLaunch(listedKind ?? 'bomb', spreadMs / 2, extraArc));
  const endMs = startMs + spreadMs + interpolate(...WAVE_GAPS_MS, difficulty) * durationFactor;
  return { name, sideSign, launches, endMs };
}

/** Returns a fountain of fruit from alternating sides, all of which has peaked by `endMs`. */
export function createFrenzyLaunches(startMs: number, endMs: number, random: Random): Launch[] {
  const durationMs = FLIGHT_DURATIONS_MS[1];
  return Array.from(
    { length: Math.floor((endMs - startMs - durationMs) / FRENZY_INTERVAL_MS) },
    (_, index) => {
      const sign = index % 2 === 0 ? 1 : -1;
      return {
        kind: random.pickItem(FRUIT_KINDS),
        timeMs: startMs + index * FRENZY_INTERVAL_MS,
        startLane: sign,
        endLane: sign * random.getNumber(-0.7, 0.4),
        apexHeight: random.getNumber(0.65, 1.05),
        isOverhead: false,
        durationMs,
      };
    },
  );
}
