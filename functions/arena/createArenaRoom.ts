import { randomInt } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import { ROOM_CODE_FORMAT, type RoomOptions } from '@/core/arena/room';
import { LOBBY_IDLE_TIMEOUT_MS } from '@/core/arena/timing';

import { generateShortCode } from '../competition/generateShortCode';
import { reserveUserRequest } from '../competition/reserveUserRequest';
import type { Handler } from '../context';
import { requireMembership } from '../membership/requireMembership';
import { requireTeamAccess } from './readVisibleRoom';
import { readRoom } from './roomDocuments';
import { addPlayer, type TransactionContext } from './roster';

const ROOM_RETENTION_MS = 90 * millisecondsInDay;
const CREATION_WINDOW = { maxCount: 10, durationSec: 600 };

/** Creates a room that the caller hosts, and returns its code. */
export async function insertRoom(context: TransactionContext, options: RoomOptions): Promise<string> {
  await requireMembership(context);
  await requireTeamAccess(context, options);
  const code = await generateShortCode(
    ROOM_CODE_FORMAT,
    async (candidate) => (await readRoom(context, candidate)) !== undefined,
  );
  const nowMs = context.getNowMs();
  addPlayer(context, {
    ...options,
    code,
    seed: randomInt(2 ** 31),
    playerIds: [],
    createdAtMs: nowMs,
    closesAtMs: nowMs + LOBBY_IDLE_TIMEOUT_MS,
    startAtMs: null,
    results: null,
    rematchCode: null,
    deleteAt: new Date(nowMs + ROOM_RETENTION_MS),
  });
  return code;
}

export const createArenaRoom: Handler<'createArenaRoom'> = async (context, options) => {
  await reserveUserRequest(context, 'arenaCreation', CREATION_WINDOW);
  const code = await context.firestore.runTransaction((transaction) =>
    insertRoom({ ...context, transaction }, options),
  );
  return { code };
};
