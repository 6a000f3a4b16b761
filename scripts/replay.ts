import { parseArgs } from 'node:util';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import { DETECTORS } from '@/core/detectors/registry';
import { replayDetector } from '@/core/detectors/replayDetector';
import { createSettings } from '@/core/session/createSettings';
import { replayFrames } from '@/core/session/replayFrames';
import { getPlayerCount } from '@/core/session/stage';

import { readTrace, type Trace } from './replay/readTrace';

/** Players are listed from left to right in the image, which reverses their indices. */
interface ReplayResult {
  counts: number[];
  scores?: number[];
  distanceCm?: number;
}

type Replay = (trace: Trace) => ReplayResult;

const USAGE =
  'Usage: npm run replay -- (--detector <name> | --activity <id> [--seed <integer>]) <trace.json>...';

function parseKey<Key extends string>(option: string, value: string, registry: Record<Key, unknown>): Key {
  if (Object.hasOwn(registry, value)) return value as Key;
  throw new Error(`Unknown ${option} "${value}". Valid values: ${Object.keys(registry).join(', ')}`);
}

function createDetectorReplay(name: string): Replay {
  const createDetector = DETECTORS[parseKey('--detector', name, DETECTORS)];
  return ({ frames, playerCount, subjectHeightCm }) => {
    const repetitions = replayDetector(
      () => createDetector({ heightCm: subjectHeightCm }),
      frames,
      playerCount,
    );
    const distancesCm = repetitions.flat().flatMap(({ distanceCm }) => distanceCm ?? []);
    return {
      counts: repetitions.map(({ length }) => length).reverse(),
      distanceCm: distancesCm.length > 0 ? Math.max(...distancesCm) : undefined,
    };
  };
}

function createActivityReplay(id: string, seedText: string): Replay {
  const activityId = parseKey('--activity', id, ACTIVITY_DEFINITIONS);
  if (!/^\d{1,10}$/.test(seedText))
    throw new Error(`--seed must be a non-negative integer, not "${seedText}"`);
  const { inputSource, playerModes } = ACTIVITY_DEFINITIONS[activityId];
  if (inputSource !== 'camera') throw new Error(`--activity ${id} does not use the camera`);
  return ({ frames, playerCount, subjectHeightCm }) => {
    const playerMode = playerModes.findLast((mode) => getPlayerCount(mode) === playerCount);
    if (!playerMode) throw new Error(`--activity ${id} does not support playerCount ${playerCount}`);
    const settings = createSettings(activityId, {
      seed: Number(seedText),
      heightCm: subjectHeightCm,
      playerMode,
    });
    const players = [...replayFrames(settings, frames).players].reverse();
    return { counts: players.map(({ count }) => count), scores: players.map(({ score }) => score) };
  };
}

function replayTraces(): void {
  const { values, positionals: paths } = parseArgs({
    allowPositionals: true,
    options: {
      detector: { type: 'string' },
      activity: { type: 'string' },
      seed: { type: 'string', default: '1' },
    },
  });
  const { detector = '', activity = '', seed } = values;
  if (paths.length === 0 || Boolean(detector) === Boolean(activity)) throw new Error(USAGE);
  const replay = detector ? createDetectorReplay(detector) : createActivityReplay(activity, seed);
  for (const path of paths) console.log(JSON.stringify(replay(readTrace(path))));
}

try {
  replayTraces();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 2;
}
