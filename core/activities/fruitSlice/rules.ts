import { createRandom } from '@/core/math/random';
import { announceHint, showHint } from '@/core/session/feedback';
import type { ActivityContext } from '@/core/session/types';

import { extendLimbTrail } from '../limbTrail';
import type { ActivityRules } from '../types';
import { getBlades, isProjectileHit } from './blades';
import { completeSwipe, cutProjectile } from './cutting';
import { advanceField, createField, getTimeScale } from './field';
import type { FruitSliceState } from './types';
import { createWave, type Wave } from './waves';

const WAVE_SEED_OFFSET = 101;
/** Later hints are only shown, which limits speech to the start of a game. */
const SPOKEN_WAVE_COUNT = 6;
const HINT_DURATION_MS = 1300;

function getHintName({ name, sideSign, launches }: Wave, waveIndex: number): string | null {
  if (name === 'step') return sideSign < 0 ? 'stepLeft' : 'stepRight';
  if (name === 'stretch' || name === 'squat' || name === 'giant') return name;
  if (waveIndex === 0) return 'start';
  return waveIndex < SPOKEN_WAVE_COUNT && launches.some(({ kind }) => kind === 'bomb') ? 'bomb' : null;
}

/** Two players get the same wave, not its mirror image, so that they never step towards each other. */
function startWave(state: FruitSliceState, context: ActivityContext): void {
  const wave = createWave(state.waveCount, state.nextWaveMs, state.waveRandom);
  for (const field of state.fields) field.pendingLaunches.push(...wave.launches);
  const hintName = getHintName(wave, state.waveCount);
  const presentHint = state.waveCount < SPOKEN_WAVE_COUNT || wave.name === 'giant' ? announceHint : showHint;
  if (hintName) presentHint(context, { key: `fruitSlice.hints.${hintName}` }, HINT_DURATION_MS);
  state.waveCount += 1;
  state.nextWaveMs = wave.endMs;
}

export const FRUIT_SLICE_RULES: ActivityRules<FruitSliceState> = {
  createState: ({ settings, players }) => ({
    waveRandom: createRandom(settings.seed + WAVE_SEED_OFFSET),
    waveCount: 0,
    nextWaveMs: 0,
    fields: players.map(createField),
    jarFruitCount: 0,
    bestSwipeCount: 0,
  }),

  applyPose(state, context, player, captureTimeMs) {
    const { elapsedMs } = context;
    const field = state.fields[player.index];
    const latencyMs = (elapsedMs - captureTimeMs) * getTimeScale(field, elapsedMs);
    getBlades(player.body).forEach((blade, limbIndex) => {
      if (!blade || elapsedMs < field.stunEndMs) return;
      extendLimbTrail(field.trails[limbIndex], blade, elapsedMs);
      for (const projectile of field.projectiles) {
        // A bonus that was cut earlier in this loop has removed the bombs.
        if (
          isProjectileHit(projectile, blade, player.body.bodyHeight, latencyMs) &&
          field.projectiles.includes(projectile)
        )
          cutProjectile(state, context, player, projectile, blade);
      }
    });
  },

  advanceState(state, context) {
    if (context.elapsedMs >= state.nextWaveMs) startWave(state, context);
    for (const player of context.players) {
      advanceField(state.fields[player.index], context, player);
      completeSwipe(state, context, player);
    }
  },

  getResult: (state) => ({ statistics: { bestSwipeCount: state.bestSwipeCount } }),
};
