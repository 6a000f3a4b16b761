import type { ModelName, ModelSet } from './types';

/** Each model takes a square RGB image whose channels span [blackValue, 1]. */
export const MODEL_INPUTS: Record<ModelName, { sizePx: number; blackValue: number }> = {
  detector: { sizePx: 224, blackValue: -1 },
  landmark: { sizePx: 256, blackValue: 0 },
};

/** Loads all stages concurrently. Not a worklet. */
export async function loadModelSet<Source, Stage>(
  sources: ModelSet<Source>,
  loadStage: (source: Source) => Promise<Stage>,
): Promise<ModelSet<Stage>> {
  const [detector, landmark] = await Promise.all(
    [sources.detector, sources.landmark].map(async (stages) => {
      const [crop, network] = await Promise.all([loadStage(stages.crop), loadStage(stages.network)]);
      return { crop, network };
    }),
  );
  return { detector, landmark };
}

export function toProbability(logit: number): number {
  'worklet';
  return 1 / (1 + Math.exp(-logit));
}
