import { millisecondsInDay } from 'date-fns/constants';

import { MAX_PLAYER_COUNT } from '@/core/arena/room';
import { createSeededAvatar } from '@/core/avatar/createSeededAvatar';
import { LEADERBOARD_ROW_COUNT } from '@/core/competition/leaderboard';
import { MAX_TEAM_MEMBER_COUNT } from '@/core/teams/team';
import { TEST_ROOM_OPTIONS } from '@/dev/testing/arenaSteps';

import { enableSimulator } from './support/activity';
import { checkScreen } from './support/checkScreen';
import { pressButton, selectOption } from './support/controls';
import { expect, test } from './support/test';

const LONGEST_NICKNAMES = ['Maximiliana Wójcicka', '每天早上六点起床跳绳的三年级二班小王同学'];
/** Lists must omit an item with an activity of a later release. */
const UNKNOWN_ACTIVITY = { activity: 'ski-jump' };

const PLAYERS = Array.from({ length: LEADERBOARD_ROW_COUNT }, (_, index) => ({
  userId: `player-${index}`,
  nickname: LONGEST_NICKNAMES[index % 2],
  avatar: createSeededAvatar(index),
  level: 128,
}));
const ROWS = PLAYERS.map((player, index) => ({
  player,
  rank: index + 1,
  value: 28_880 - 100 * index,
  targetId: player.userId,
}));

/** Returns `playerCount` players, of whom the signed-in user is the last. */
const createRoster = (account, playerCount) => [
  ...PLAYERS.slice(0, playerCount - 1),
  { ...PLAYERS[0], userId: account.uid },
];

async function stubEndpoints(page, outputs) {
  for (const [name, result] of Object.entries(outputs)) {
    await page.route(`**/${name}`, (route) => route.fulfill({ json: { result } }));
  }
}

async function checkList(page, testId, rowCount, screenName) {
  await expect(page.getByTestId(testId)).toHaveCount(rowCount);
  await checkScreen(page, screenName);
}

test.use({ viewport: { width: 360, height: 640 } });

test('shows full boards, PK lists and teams with the longest names', async ({ page, account }) => {
  const totals = { win: 1280, draw: 12, loss: 1024 };
  const challenge = { ...ROWS[1], activity: 'table-tennis' };
  const matches = ROWS.slice(0, 3).map(({ player, value }, index) => ({
    id: player.userId,
    activity: 'table-tennis',
    rival: index < 2 ? player : null,
    ownValue: ROWS[1].value,
    rivalValue: value,
    outcome: ['loss', 'draw', 'win'][index],
    playedAtMs: Date.now() - index * 200 * millisecondsInDay,
  }));
  const members = createRoster(account, MAX_TEAM_MEMBER_COUNT).map((player) => ({
    ...player,
    streakDays: 365,
  }));
  const team = { id: 'abcdef', name: '阳光实验小学三年级二班花样跳绳队', memberCount: members.length };
  const task = {
    id: 'task',
    name: null,
    activity: 'rope',
    targetCount: 1_000_000,
    progress: 999_999,
    startMs: Date.now(),
    endMs: Date.now() + 89 * millisecondsInDay,
    state: 'open',
    contributions: Object.fromEntries(members.map(({ userId }, index) => [userId, ROWS[index].value])),
  };
  await stubEndpoints(page, {
    getLeaderboard: {
      rows: ROWS,
      ownRow: { ...ROWS[0], player: members.at(-1), rank: 1_234_567, value: 10_240 },
      endMs: Date.now() + 59 * 60_000,
    },
    getPkOverview: {
      challenges: [challenge, { ...challenge, ...UNKNOWN_ACTIVITY }],
      totals,
      friendRequestCount: 50,
    },
    getPkOpponents: { ownBest: null, friends: ROWS.slice(0, 2), nearby: ROWS.slice(2, 4) },
    getPkHistory: { totals, matches: [...matches, { ...matches[0], ...UNKNOWN_ACTIVITY }] },
    getFriends: {
      code: 'WWWWMMMM',
      players: {
        incoming: PLAYERS.slice(0, 2),
        friends: [PLAYERS[3]],
        outgoing: [PLAYERS[4]],
        blocked: [PLAYERS[5]],
      },
    },
    listMyTeams: { teams: [{ ...team, hasCheckedIn: true }] },
    getTeam: {
      ...team,
      code: 'WWWWMMMM',
      ownerId: account.uid,
      members,
      tasks: [task, { ...task, ...UNKNOWN_ACTIVITY }],
    },
  });

  await page.goto('/compete?segment=leaderboard');
  await pressButton(page, /^Activity:/);
  await page.getByRole('radio', { name: /Table Tennis/ }).click();
  await expect(page.getByTestId('own-rank-row')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('radio', { name: 'All time' })).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'leaderboard-full');

  await selectOption(page, 'PK');
  await checkList(page, 'challenge-row', 1, 'pk-full');
  await pressButton(page, 'Enter code');
  await checkScreen(page, 'pk-code');
  await pressButton(page, 'Close');
  await pressButton(page, /PK history/);
  await checkList(page, 'match-row', matches.length, 'pk-history-full');
  await pressButton(page, 'Back');
  await pressButton(page, /Friends/);
  await checkList(page, 'incoming-row', 2, 'friends-full');
  await pressButton(page.getByTestId('friends-row'), /Options/);
  await checkScreen(page, 'friend-options');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await selectOption(page, 'Teams');
  await page.getByTestId('my-team-row').click();
  await checkList(page, 'member-row', MAX_TEAM_MEMBER_COUNT, 'team-full');
  await page.getByTestId('task-card').click();
  await checkList(page, 'contribution-row', MAX_TEAM_MEMBER_COUNT, 'team-task-full');
});

test('shows an arena room of 20 from its link to its past result', async ({ page, account }) => {
  const summary = {
    ...TEST_ROOM_OPTIONS,
    code: 'WWWMMM',
    activity: 'fruit-slice',
    durationSec: 180,
    visibility: 'team',
    state: 'waiting',
    playerCount: MAX_PLAYER_COUNT - 1,
    hostNickname: LONGEST_NICKNAMES[1],
  };
  const participants = createRoster(account, MAX_PLAYER_COUNT).map((player, index) => ({
    player,
    rank: index + 1,
    total: ROWS[index].value,
    isConnected: index !== 2,
    isFramed: index % 2 === 0,
    isFinal: false,
  }));
  const stubRoom = (state, matchTimeMs) => {
    const room = {
      ...summary,
      state,
      matchTimeMs,
      participants,
      hostId: PLAYERS[1].userId,
      seed: 1,
      hasRematch: false,
    };
    return stubEndpoints(page, {
      getArenaRoom: { summary, room },
      reportArenaStatus: { room, refusal: null },
    });
  };
  const match = {
    ...summary,
    playerCount: 20,
    rank: 20,
    total: participants.at(-1).total,
    startAtMs: Date.now() - millisecondsInDay,
  };
  await stubEndpoints(page, {
    getArenaRoom: { summary, room: null },
    joinArenaRoom: { code: summary.code },
    listArenaRooms: { ownRooms: [{ ...summary, code: 'AAAAAA' }], openRooms: [summary] },
    getArenaHistory: { matches: [] },
  });
  await enableSimulator(page);

  await page.goto(`/arena/${summary.code}`);
  await expect(page.getByText(/19\/20 players/)).toBeVisible();
  await checkScreen(page, 'arena-invitation');
  await stubRoom('waiting', null);
  await pressButton(page, 'Join room');
  await checkList(page, 'lobby-player', MAX_PLAYER_COUNT, 'arena-lobby-full');
  await page.route('**/reportArenaStatus', (route) => route.abort());
  await expect(page.getByText('Needs connection. Trying again…')).toBeVisible();
  await checkScreen(page, 'arena-lobby-offline');
  await stubRoom('running', 170_000);
  await checkList(page, 'live-row', 2, 'arena-match-full');

  await page.goto('/compete?segment=arena');
  await checkList(page, /^room-/, 2, 'arena-list');
  await stubEndpoints(page, { getArenaRoom: { summary: { ...summary, state: 'expired' }, room: null } });
  await page.getByTestId('room-AAAAAA').click();
  await expect(page.getByText('This room has closed')).toBeVisible();
  await checkScreen(page, 'arena-refusal');
  await pressButton(page, 'Find another room');
  await pressButton(page, 'Past results');
  await expect(page.getByText('No matches yet')).toBeVisible();
  await checkScreen(page, 'arena-history-empty');
  await stubEndpoints(page, {
    listArenaRooms: { ownRooms: [], openRooms: [] },
    getArenaHistory: { matches: [match, { ...match, ...UNKNOWN_ACTIVITY }] },
  });
  await pressButton(page, 'Back');
  await expect(page.getByText('No open rooms right now')).toBeVisible();
  await checkScreen(page, 'arena-empty');

  await stubRoom('finished', millisecondsInDay);
  await pressButton(page, 'Past results');
  await page.getByTestId('past-match').click();
  await checkList(page, 'player-row', MAX_PLAYER_COUNT, 'arena-standings-full');
  await expect(page.getByRole('button', { name: 'Rematch' })).toBeHidden();
});
