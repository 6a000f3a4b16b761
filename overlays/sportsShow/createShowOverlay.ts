import type { ShowState } from '@/core/activities/sportsShow/types';
import type { Animation } from '@/core/animation/animation';
import { COUNTDOWN_DURATION_MS } from '@/core/session/timing';

import type { ActivityOverlay, Scene } from '../types';
import { drawCeremony } from './drawCeremony';
import { drawEntrance } from './drawEntrance';
import { drawShowHud } from './drawShowHud';

const DIMMING_COLOR = 'rgba(6,8,28,0.62)';
/** The entrance ends this long before the start, so that the player sees the first move coming. */
const READY_DURATION_MS = 500;

interface ShowView<Game> extends Pick<ActivityOverlay, 'drawHowToProps'> {
  howToAnimation: Animation;
  /** Also drawn behind the entrance and the podium. */
  drawVenue(scene: Scene, game: Game): void;
  drawAction(scene: Scene, game: Game): void;
  getProgressText(scene: Scene, game: Game): string;
  /** The large figure at the top, in the sport's own unit. */
  getMeasurementText(scene: Scene, game: Game): string;
}

function isEntering({ session }: Scene): boolean {
  return session.activeTickCount === 0 && session.countdownRemainingMs > READY_DURATION_MS;
}

export function createShowOverlay<Game>(view: ShowView<Game>): ActivityOverlay<ShowState<Game>> {
  return {
    drawActivity(scene) {
      const { state, countdownRemainingMs } = scene.session;
      view.drawVenue(scene, state.game);
      if (!state.ceremony && !isEntering(scene)) {
        view.drawAction(scene, state.game);
        return drawShowHud(scene, view.getMeasurementText(scene, state.game));
      }
      scene.painter.drawRect(scene.bounds, DIMMING_COLOR);
      if (state.ceremony) drawCeremony(scene, state.ceremony);
      else drawEntrance(scene, COUNTDOWN_DURATION_MS - countdownRemainingMs);
    },
    getHudTexts(scene) {
      const { state, definition, players } = scene.session;
      if (isEntering(scene)) return [scene.translate({ key: `${definition.textKey}.title` })];
      const scoreText = `★ ${players[0].score}`;
      return state.ceremony
        ? [scene.translate({ key: `sportsShow.ceremony.${state.ceremony.standings[0].rank}` }), scoreText]
        : [view.getProgressText(scene, state.game), '', scoreText];
    },
    getHowToAnimation: () => view.howToAnimation,
    drawHowToProps: view.drawHowToProps,
  };
}
