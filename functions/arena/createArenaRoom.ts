import { randomInt } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { millisecondsInDay } from 'date-fns/constants';

import { ROOM_CODE_FORMAT, type RoomOptions } from '@/core/arena/room';
import { LOBBY_IDLE_TIMEOUT_MS } from '@/core/arena/timing';

import { generateShortCode } from '../competition/generateShortCode';
import { reserveUserRequest } from '../competition/reserveUserRequest';
import { runUserTransaction, type TransactionContext } from '../competition/runUserTransaction';
import type { Handler } from '../context';
import { requireMembership } from '../membership/requireMembership';
import { requireTeamAccess } from './readVisibleRoom';
import { getRooms, queryOpenRooms, readRoom, type StoredRoom } from './roomDocuments';
import { addPlayer, removePlayer } from './roster';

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

async function findRequestedRoom(
  { firestore, transaction, userId, getNowMs }: TransactionContext,
  requestId: string | undefined,
): Promise<StoredRoom | undefined> {
  if (requestId === undefined) return undefined;
  const ownRooms = getRooms(firestore).where('playerIds', 'array-contains', userId);
  const { docs } = await transaction.get(queryOpenRooms(ownRooms, getNowMs()));
  return docs
    .map((room) => room.data())
    .find((room) => room.requestId === requestId && room.startAtMs === null);
}

export const createArenaRoom: Handler<'createArenaRoom'> = async (context, options) => {
  await reserveUserRequest(context, 'arenaCreation', CREATION_WINDOW);
  return runUserTransaction(context, async (transactionContext) => {
    const previous = await findRequestedRoom(transactionContext, options.requestId);
    if (previous && isDeepStrictEqual({ ...previous, ...options }, previous)) return { code: previous.code };
    const code = await insertRoom(transactionContext, options);
    if (previous) removePlayer(transactionContext, previous);
    return { code };
  });
};
