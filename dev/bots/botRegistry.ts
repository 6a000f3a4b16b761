import type { CameraGameId, FunSportId, SportsShowId } from '@/core/activities/ids';

import type { SkilledPlayer } from '../simulation/types';
import { BASKETBALL_PLAYER } from './basketball';
import { CURLING_PLAYER } from './curling';
import { FRUIT_SLICE_PLAYER } from './fruitSlice';
import { GOALKEEPER_PLAYER } from './goalkeeper';
import { GOLF_PLAYER } from './golf';
import { HURDLE_RUN_PLAYER } from './hurdleRun';
import { KAYAK_PLAYER } from './kayak';
import { MAZE_CHASE_PLAYER } from './mazeChase';
import { PARTY_PLAYER } from './party';
import { PENALTY_KICK_PLAYER } from './penaltyKick';
import { POSE_WALL_PLAYER } from './poseWall';
import { BADMINTON_PLAYER, TABLE_TENNIS_PLAYER } from './rally';
import { ROPE_PLAYER } from './rope';
import { SPEED_SKATING_PLAYER } from './speedSkating';
import { SWIMMING_PLAYER } from './swimming';

export type GameId = 'rope' | CameraGameId | FunSportId | SportsShowId;

/** Erases the state type; the registry key guarantees that a bot meets its own activity's state. */
function registerPlayer<State>(player: SkilledPlayer<State>): SkilledPlayer {
  return player as SkilledPlayer;
}

export const SKILLED_PLAYERS: Record<GameId, SkilledPlayer> = {
  rope: registerPlayer(ROPE_PLAYER),
  'fruit-slice': registerPlayer(FRUIT_SLICE_PLAYER),
  'maze-chase': registerPlayer(MAZE_CHASE_PLAYER),
  party: registerPlayer(PARTY_PLAYER),
  badminton: registerPlayer(BADMINTON_PLAYER),
  'table-tennis': registerPlayer(TABLE_TENNIS_PLAYER),
  'hurdle-run': registerPlayer(HURDLE_RUN_PLAYER),
  goalkeeper: registerPlayer(GOALKEEPER_PLAYER),
  'pose-wall': registerPlayer(POSE_WALL_PLAYER),
  basketball: registerPlayer(BASKETBALL_PLAYER),
  'penalty-kick': registerPlayer(PENALTY_KICK_PLAYER),
  'speed-skating': registerPlayer(SPEED_SKATING_PLAYER),
  curling: registerPlayer(CURLING_PLAYER),
  swimming: registerPlayer(SWIMMING_PLAYER),
  kayak: registerPlayer(KAYAK_PLAYER),
  golf: registerPlayer(GOLF_PLAYER),
};
