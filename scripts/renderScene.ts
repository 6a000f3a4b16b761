import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { RULES_LOADERS } from '@/core/activities/rulesRegistry';
import { playerModeSchema } from '@/core/schemas/session';
import { createSession } from '@/core/session/createSession';
import { createSettings } from '@/core/session/createSettings';
import type { Session } from '@/core/session/types';
import { UNIT_SYSTEMS } from '@/core/units/units';
import { SKILLED_PLAYERS, type GameId } from '@/dev/bots/botRegistry';
import { createTranslator } from '@/dev/rendering/createTranslator';
import { drawSessionPreview } from '@/dev/rendering/drawSessionPreview';
import { createNodeRenderer } from '@/dev/rendering/nodeRenderer';
import { simulateSession } from '@/dev/simulation/simulateSession';
import { OVERLAY_LOADERS } from '@/overlays/overlayRegistry';

const USAGE = `Usage: npm run render-scene -- <game> <output.png> [--at 5,15,30] [--players solo] [--seed 1] [--variant name] [--language en] [--units metric]
Plays a game with the simulated player and draws Setup and each second of --at side by side.
A negative second, as in --at=-1,5, is in the countdown.
Games: ${Object.keys(SKILLED_PLAYERS).join(', ')}`;

const CELL_GAP = 8;

async function renderContactSheet(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      at: { type: 'string', default: '5,15,30' },
      players: { type: 'string', default: 'solo' },
      seed: { type: 'string', default: '1' },
      variant: { type: 'string' },
      language: { type: 'string', default: 'en' },
      units: { type: 'string', default: 'metric' },
    },
  });
  const [gameId, outputPath] = positionals as [GameId, string?];
  if (!(gameId in SKILLED_PLAYERS) || !outputPath) throw new Error(USAGE);
  const { createBot } = SKILLED_PLAYERS[gameId];
  const settings = createSettings(gameId, {
    ...(values.variant && { variant: values.variant }),
    playerMode: playerModeSchema.parse(values.players),
    seed: Number(values.seed),
    unitSystem: z.enum(UNIT_SYSTEMS).parse(values.units),
  });
  const [rules, overlay] = [RULES_LOADERS[gameId](), OVERLAY_LOADERS[gameId]()];
  const renderImage = await createNodeRenderer();
  const translate = createTranslator(values.language);
  const setupSession = createSession(settings, rules);
  const timesSec = values.at.split(',').map(Number);
  const isPortrait = setupSession.stage.height > setupSession.stage.width;
  const screen = isPortrait ? { width: 390, height: 844 } : { width: 844, height: 390 };
  const [cellWidth, cellHeight] = [screen.width + CELL_GAP, screen.height + CELL_GAP];
  const columnCount = isPortrait ? 4 : 2;
  const size = {
    width: columnCount * cellWidth,
    height: Math.ceil((timesSec.length + 1) / columnCount) * cellHeight,
  };
  const image = renderImage(size, (painter) => {
    let cellIndex = 0;
    const drawCell = (session: Session): void => {
      const origin = {
        x: (cellIndex % columnCount) * cellWidth,
        y: Math.floor(cellIndex / columnCount) * cellHeight,
      };
      painter.withTransform(origin, () => drawSessionPreview(painter, screen, session, overlay, translate));
      cellIndex += 1;
    };
    drawCell(setupSession);
    simulateSession({
      settings,
      rules,
      createBot,
      maxDurationSec: Math.max(...timesSec) + 1,
      onFrame(session) {
        const timeSec = timesSec.at(cellIndex - 1);
        const timeMs = session.phase === 'countdown' ? -session.countdownRemainingMs : session.elapsedMs;
        if (timeSec !== undefined && (timeMs >= timeSec * 1000 || session.phase === 'finished'))
          drawCell(session);
      },
    });
  });
  writeFileSync(outputPath, image.encodePng());
}

renderContactSheet().catch((error: unknown) => {
  console.error(error instanceof Error && error.message === USAGE ? USAGE : error);
  process.exitCode = 1;
});
