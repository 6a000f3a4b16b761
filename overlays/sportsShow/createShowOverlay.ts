import { COUNTDOWN_DURATION_MS } from '@/core/session/timing';

import { drawCeremony } from './drawCeremony';
import { drawEntrance } from './drawEntrance';

const DIMMING_COLOR = 'rgba(6,8,28,0.62)';
/** The entrance ends this long before the start, so that the player sees the first move coming. */
const READY_DURATION_MS = 500;

function isEntering({ session }) {
  return session.activeTickCount === 0 && session.countdownRemainingMs > READY_DURATION_MS;
}

export function createShowOverlay(view) {
  return {
    drawActivity(scene) {
      const { state, countdownRemainingMs } = scene.session;
      view.drawVenue(scene, state.game);
      if (!state.ceremony && !isEntering(scene)) return view.drawAction(scene, state.game);
      scene.painter.drawRect(scene.bounds, DIMMING_COLOR);
      if (state.ceremony) drawCeremony(scene, state.ceremony);
      else drawEntrance(scene, COUNTDOWN_DURATION_MS - countdownRemainingMs);
    },
    getHudTexts(scene) {
      const { state, definition } = scene.session;
      if (state.ceremony)
        return [scene.translate({ key: `sportsShow.ceremony.${state.ceremony.standings[0].rank}` })];
      return isEntering(scene)
        ? [scene.translate({ key: `${definition.textKey}.title` })]
        : view.getHudTexts(scene, state.game);
    },
    getHowToAnimation: () => view.howToAnimation,
    drawHowToProps: view.drawHowToProps,
  };
}
