import { simulateSession, type SimulationOptions } from '@/dev/simulation/simulateSession';
import type { ActivityOverlay, Scene } from '@/overlays/types';

import { createTranslator } from './createTranslator';
import { drawSessionPreview } from './drawSessionPreview';
import { createNodeRenderer } from './nodeRenderer';

const SCREEN = { width: 96, height: 54 };
const LAYER_SCALE = 0.1;
const FRAMES_PER_DRAWING = 45;

/** Plays and draws a session, and returns every text that it shows or speaks. A missing key throws. */
export async function collectSceneTexts(
  options: SimulationOptions<unknown>,
  overlay: ActivityOverlay,
  language: string,
): Promise<string[]> {
  const renderImage = await createNodeRenderer();
  const translate = createTranslator(language);
  const texts = new Set<string>();
  const collectText: Scene['translate'] = (message) => {
    const text = translate(message);
    texts.add(text);
    return text;
  };
  let frameCount = 0;
  simulateSession({
    ...options,
    onFrame(session) {
      for (const cue of session.audioCues.splice(0)) if (cue.type === 'speech') collectText(cue.message);
      if (frameCount++ % FRAMES_PER_DRAWING > 0) return;
      renderImage(
        SCREEN,
        (painter) => drawSessionPreview(painter, SCREEN, session, overlay, collectText),
        LAYER_SCALE,
      );
    },
  });
  return [...texts];
}
