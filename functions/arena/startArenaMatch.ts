import { ApiError } from '@/core/api/errors';
import { MIN_PLAYER_COUNT } from '@/core/arena/room';
import { MATCH_COUNTDOWN_MS } from '@/core/arena/timing';

import { runUserTransaction } from '../competition/runUserTransaction';
import type { Handler } from '../context';
import { getRoomState, readOwnRoom } from './roomDocuments';
import { writeRoom } from './roster';

/** A repeated call leaves the countdown as it is. */
export const startArenaMatch: Handler<'startArenaMatch'> = (context, { code }) =>
  runUserTransaction(context, async (transactionContext) => {
    const room = await readOwnRoom(transactionContext, code);
    if (room.playerIds[0] !== context.userId) {
      throw new ApiError('forbidden', `The caller is not the host of room ${code}.`);
    }
    if (room.startAtMs !== null) return {};
    if (getRoomState(room, context.getNowMs()) === 'expired') {
      throw new ApiError('room-expired', `Room ${code} has expired.`);
    }
    if (room.playerIds.length < MIN_PLAYER_COUNT) {
      throw new ApiError('too-few-players', `A match needs at least ${MIN_PLAYER_COUNT} players.`);
    }
    const startAtMs = context.getNowMs() + MATCH_COUNTDOWN_MS;
    writeRoom(transactionContext, { ...room, startAtMs, closesAtMs: startAtMs + room.durationSec * 1000 });
    return {};
  });
