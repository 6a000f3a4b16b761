import type { Handler } from '../context';
import { readRoomSummaries } from './readRoomSummaries';
import { readVisibleRoom } from './readVisibleRoom';
import { readRoomSnapshot, toRoomView } from './roomSnapshot';

export const getArenaRoom: Handler<'getArenaRoom'> = async (context, { code }) => {
  const room = await readVisibleRoom(context, code);
  const [[summary], snapshot] = await Promise.all([
    readRoomSummaries(context, [room]),
    room.playerIds.includes(context.userId) ? readRoomSnapshot(context, room) : null,
  ]);
  return { summary, room: snapshot && toRoomView(snapshot, context.getNowMs()) };
};
