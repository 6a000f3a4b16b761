import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { roundToDecimals } from '@/core/math/scalar';

import { extractVideoPoses } from './posePage/extractVideoPoses';
import { resolveArgumentPath } from './posePage/ffmpeg';

const USAGE =
  'Usage: npm run extract-trace -- <video> <output.json> [--players 1|2] [--framing full-body|upper-body|floor]';

const argumentsSchema = z.object({
  video: z.string().transform(resolveArgumentPath),
  output: z.string().endsWith('.json').transform(resolveArgumentPath),
  players: z.coerce
    .number()
    .pipe(z.literal([1, 2]))
    .default(1),
  framing: z.enum(['full-body', 'upper-body', 'floor']).default('full-body'),
});

async function extractTrace(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { players: { type: 'string' }, framing: { type: 'string' } },
  });
  if (positionals.length !== 2) throw new Error(USAGE);
  const { data, error } = argumentsSchema.safeParse({
    ...values,
    video: positionals[0],
    output: positionals[1],
  });
  if (error) throw new Error(`${z.prettifyError(error)}\n${USAGE}`);

  const { width, height, frames } = await extractVideoPoses(data.video, {
    playerCount: data.players,
    framing: data.framing,
  });
  const traceFrames = frames.map(({ timestampMs, aspectRatio, poses }) => ({
    timestampMs: roundToDecimals(timestampMs, 1),
    poses: poses.map((pose) =>
      pose.map(({ x, y, score }) => [
        roundToDecimals(x / aspectRatio, 4),
        roundToDecimals(y, 4),
        roundToDecimals(score, 2),
      ]),
    ),
  }));
  mkdirSync(dirname(data.output), { recursive: true });
  writeFileSync(
    data.output,
    JSON.stringify({ width, height, playerCount: data.players, frames: traceFrames }),
  );
  const trackedFrameCount = frames.filter(({ poses }) => poses.length > 0).length;
  console.log(`Wrote ${data.output}: ${frames.length} frames, ${trackedFrameCount} with a body.`);
}

extractTrace().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
