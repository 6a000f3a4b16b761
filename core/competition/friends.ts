import type { ShortCodeFormat } from './shortCode';

export const FRIEND_CODE_FORMAT: ShortCodeFormat = { length: 8, linkPath: 'friends/add' };

/** What another user is to the owner of a friend list. `incoming` and `outgoing` are open requests. */
export const RELATIONS = ['incoming', 'friends', 'outgoing', 'blocked'] as const;
/** `remove` also declines and withdraws a request. */
export const FRIEND_ACTIONS = ['accept', 'remove', 'block', 'unblock'] as const;

export type Relation = (typeof RELATIONS)[number];
export type FriendAction = (typeof FRIEND_ACTIONS)[number];

/** These bound the size of a friend list's document and the reads of every view of it. */
export const RELATION_LIMITS: Record<Relation, number> = {
  incoming: 50,
  friends: 100,
  outgoing: 50,
  blocked: 200,
};
