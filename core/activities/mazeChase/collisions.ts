import { getDistance } from '@/core/math/geometry';
import { addBonus, addHit, addMiss, getComboMultiplier, speakMessage } from '@/core/session/feedback';
import type { ActivityContext } from '@/core/session/types';

import { getBoard, getEffectPosition } from './board';
import { createChaser } from './chasers';
import { getDifficulty } from './difficulty';
import type { PowerUpKind } from './maze';
import { getMoverPosition } from './mover';
import { getActiveRunners } from './runner';
import type { MazeChaseState, Runner } from './types';

const DOT_POINTS = 10;
const POWER_UP_POINTS = 30;
const CHASER_POINTS = 100;
const DOTS_PER_MULTIPLIER = 12;
/** In tiles. */
const PICKUP_RADIUS = 0.4;
const CATCH_RADIUS = 0.55;
export const MAGNET_RADIUS = 2.05;

/** A cooperative partner shares a magnet, and a rival is briefly frozen with the chasers. */
function applyPowerUp(
  state: MazeChaseState,
  context: ActivityContext,
  runner: Runner,
  kind: PowerUpKind,
): void {
  const { elapsedMs, settings } = context;
  const durationMs = getDifficulty(state.level).powerUpDurationMs;
  if (kind === 'star') {
    for (const chaser of state.chasers) chaser.frightEndMs = elapsedMs + durationMs;
  } else if (kind === 'magnet') {
    for (const holder of settings.playerMode === 'cooperative' ? state.runners : [runner])
      holder.magnetEndMs = elapsedMs + durationMs / 2;
  } else {
    state.chaserFreezeEndMs = elapsedMs + durationMs;
    if (settings.playerMode === 'competitive')
      state.runners[1 - runner.playerIndex].freezeEndMs = elapsedMs + durationMs / 3;
  }
}

/** An item that both runners reach in the same tick rewards both. */
export function collectItems(state: MazeChaseState, context: ActivityContext): void {
  const pickups = getActiveRunners(state.runners).flatMap((runner) => {
    const position = getMoverPosition(runner);
    const dotRadius = context.elapsedMs < runner.magnetEndMs ? MAGNET_RADIUS : PICKUP_RADIUS;
    return state.maze.tiles
      .filter(
        (tile) =>
          tile.item && getDistance(position, tile) <= (tile.item === 'dot' ? dotRadius : PICKUP_RADIUS),
      )
      .map((tile) => ({ runner, tile, item: tile.item }));
  });
  for (const { runner, tile, item } of pickups) {
    const { playerIndex } = runner;
    tile.item = null;
    tile.pickup = { playerIndex, timeMs: context.elapsedMs };
    if (item === 'dot') {
      const multiplier = getComboMultiplier(context.players[playerIndex].combo, DOTS_PER_MULTIPLIER);
      addHit(context, playerIndex, { points: DOT_POINTS * multiplier, sound: 'dot' });
    } else if (item) {
      const position = getEffectPosition(getBoard(state.maze, context.stage), tile);
      const label = { key: `mazeChase.powerUps.${item}` };
      speakMessage(context, label);
      addBonus(context, playerIndex, {
        points: POWER_UP_POINTS,
        label,
        position,
        sound: item === 'freeze' ? 'freeze' : 'powerUp',
      });
      applyPowerUp(state, context, runner, item);
    }
  }
}

/** A caught runner stays where it is and the chasers restart, so the player never has to search for it. */
export function resolveChaserContacts(state: MazeChaseState, context: ActivityContext, runner: Runner): void {
  const { elapsedMs } = context;
  const { maze, chasers } = state;
  const runnerPosition = getMoverPosition(runner);
  chasers.forEach((chaser, chaserIndex) => {
    if (elapsedMs < chaser.releaseMs || getDistance(runnerPosition, getMoverPosition(chaser)) > CATCH_RADIUS)
      return;
    const position = getEffectPosition(getBoard(maze, context.stage), runnerPosition);
    if (elapsedMs < chaser.frightEndMs) {
      addBonus(context, runner.playerIndex, { points: CHASER_POINTS, position, sound: 'perfect' });
      chasers[chaserIndex] = createChaser(chaser.strategy, maze.den, elapsedMs, 0);
    } else if (elapsedMs >= state.chaserFreezeEndMs) {
      addMiss(context, runner.playerIndex, {
        position,
        sound: 'loseLife',
        label: { key: 'mazeChase.caught' },
      });
      runner.lives.count -= 1;
      runner.caughtMs = elapsedMs;
      chasers.forEach(
        ({ strategy }, index) => (chasers[index] = createChaser(strategy, maze.den, elapsedMs, index)),
      );
    }
  });
}
