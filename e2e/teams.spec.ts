import { randomUUID } from 'node:crypto';

import { createAccount } from './support/accounts';
import { enableSimulator, playToResult, setBehavior, startSession } from './support/activity';
import { checkScreen } from './support/checkScreen';
import { getField, pressButton } from './support/controls';
import { addSyncedSessions } from './support/sessions';
import { expect, test } from './support/test';

const getTeamScreen = (page) => page.getByTestId('screen-Team');
const getMemberRow = (page, name) => page.getByTestId('member-row').filter({ hasText: name });

async function createTeam(page, name, screenName?) {
  await pressButton(page, 'Create team');
  await getField(page, 'Team name').fill(name);
  if (screenName) await checkScreen(page, screenName);
  await pressButton(page.getByTestId('screen-CreateTeam'), 'Create team');
  await expect(getTeamScreen(page).getByText('1/30 members')).toBeVisible();
}

test('a second check-in on one day is refused', { tag: '@acceptance-07' }, async ({ page, account: _ }) => {
  await enableSimulator(page);
  await page.goto('/compete?segment=teams');
  await expect(page.getByText('Open teams', { exact: true })).toBeVisible();
  await checkScreen(page, 'teams-empty');
  await createTeam(page, 'Early Birds', 'team-create');
  const checkInCard = page.getByTestId('check-in-card');

  await pressButton(page, 'New task');
  await pressButton(page.getByTestId('task-template-rope-warm-up'), 'Start');
  await pressButton(checkInCard, 'Check in');
  await expect(checkInCard).toContainText('Finish a session today first');
  await checkScreen(page, 'team-session-required');

  await test.step('the check-in uploads a session that is waiting to sync', async () => {
    await page.route('**/uploadChanges', (route) => route.abort());
    await page.getByTestId('task-card').click();
    await pressButton(page, 'Start Rope');
    await startSession(page);
    await setBehavior(page, { movement: 'rope', loopCount: 50 });
    await playToResult(page);
    await pressButton(page, 'Close');
    await pressButton(checkInCard, 'Check in');
    await expect(checkInCard).toContainText('Needs connection');

    await page.unroute('**/uploadChanges');
    await pressButton(checkInCard, 'Check in');
    await expect(page.getByTestId('check-in-count')).toHaveText('1/1');
    await expect(page.getByTestId('task-progress')).toHaveText('50 / 1,000 jumps');
  });

  await pressButton(checkInCard, 'Check in');
  await expect(checkInCard).toContainText('already checked in');
  await expect(page.getByTestId('check-in-count')).toHaveText('1/1');
  await checkScreen(page, 'team-checked-in');

  await pressButton(page, 'Back');
  await expect(page.getByTestId('my-team-row')).toContainText('Checked in');
  await checkScreen(page, 'teams-list');
});

test('an owner sets a task, renames the team, removes a member and hands the team on', async ({
  page,
  account,
  openDevice,
}) => {
  const suffix = randomUUID().slice(0, 8);
  const member = await createAccount({ nickname: 'Robin' });
  const memberPage = await openDevice(member);
  await Promise.all([page.goto('/compete?segment=teams'), memberPage.goto('/teams/find')]);
  await createTeam(page, `  Owls  ${suffix} `);

  await test.step('a search finds the team', async () => {
    await getField(memberPage, 'Team code').fill('oooo-oooo');
    await getField(memberPage, 'Team code').press('Enter');
    await expect(memberPage.getByText('No team has this code')).toBeVisible();
    await getField(memberPage, 'Search teams').fill(suffix.toUpperCase());
    await expect(memberPage.getByRole('heading', { name: 'Results' })).toBeVisible();
    await expect(memberPage.getByTestId('directory-row')).toContainText([`Owls ${suffix}`]);
    await checkScreen(memberPage, 'team-find');
    await pressButton(memberPage.getByTestId('directory-row'), 'Join');
    await expect(memberPage.getByTestId('member-row')).toHaveCount(2);
    await expect(memberPage.getByRole('button', { name: /New task|Edit team|Disband/ })).toHaveCount(0);
  });

  await test.step("the owner's task totals both members' sessions", async () => {
    await pressButton(page, 'New task');
    await getField(page, 'Team target').fill('5');
    await pressButton(page, 'Set task');
    await expect(page.getByTestId('screen-CreateTeamTask').getByRole('alert')).toContainText('10');
    await checkScreen(page, 'team-task-form');
    await getField(page, 'Team target').fill('２００');
    await pressButton(page, 'Set task');
    await expect(page.getByTestId('task-progress')).toHaveText('0 / 200 jumps');
    await addSyncedSessions(account, { count: 80 });
    await addSyncedSessions(member, { count: 130 });
    await pressButton(memberPage, 'Check in');
    await expect(memberPage.getByTestId('task-card')).toContainText('Done');
    await memberPage.getByTestId('task-card').click();
    await expect(memberPage.getByTestId('contribution-row')).toHaveText([
      '1You130',
      `2${account.profile.nickname}80`,
    ]);
    await checkScreen(memberPage, 'team-task');
  });

  await pressButton(page, 'Edit team');
  await getField(page, 'Team name').fill('Night Owls');
  await page.getByRole('switch', { name: /Open to everyone/ }).click();
  await checkScreen(page, 'team-edit');
  await pressButton(page, 'Save');
  await expect(getTeamScreen(page).getByRole('heading', { name: 'Night Owls' })).toBeVisible();
  await expect(getMemberRow(page, 'Robin')).toContainText('Checked in');
  await checkScreen(page, 'team-owner');

  await test.step('a removed member returns through a link with the new code', async () => {
    await getMemberRow(page, 'Robin').click();
    await checkScreen(page, 'team-member');
    await pressButton(page, 'Remove from team');
    await pressButton(page, 'Remove');
    await expect(page.getByTestId('member-row')).toHaveCount(1);
    await memberPage.reload();
    await expect(memberPage.getByText('You are not in this team')).toBeVisible();
    await checkScreen(memberPage, 'team-unavailable');

    await memberPage.goto(`/teams/join/${await page.getByTestId('short-code').textContent()}`);
    await expect(memberPage.getByText('Night Owls')).toBeVisible();
    await checkScreen(memberPage, 'team-invitation');
    await pressButton(memberPage, 'Join team');
    await expect(memberPage.getByTestId('member-row')).toHaveCount(2);
  });

  await test.step('a lost connection recovers by itself', async () => {
    await page.route('**/getTeam', (route) => route.abort());
    await page.reload();
    await expect(getTeamScreen(page).getByText('Needs connection', { exact: true })).toBeVisible();
    await page.unroute('**/getTeam');
    await expect(getMemberRow(page, 'Robin')).toBeVisible();
  });

  await getMemberRow(page, 'Robin').click();
  await test.step('a transfer whose reply is lost can be repeated', async () => {
    await page.route('**/transferTeam', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await pressButton(page, 'Make owner');
    await pressButton(page, 'Transfer');
    await expect(page.getByRole('alert')).toContainText('Needs connection');
    await pressButton(page, 'Make owner');
    await pressButton(page, 'Transfer');
    await expect(page.getByRole('button', { name: 'Make owner' })).toBeHidden();
  });
  await expect(getMemberRow(page, 'Robin')).toContainText('Owner');
  await pressButton(page, 'Leave team');
  await checkScreen(page, 'team-leave');
  await pressButton(page, 'Leave');
  await expect(page.getByText('Move more with a team')).toBeVisible();

  await memberPage.reload();
  await pressButton(memberPage, 'Disband team');
  await pressButton(memberPage, 'Disband');
  await expect(memberPage.getByText('Move more with a team')).toBeVisible();
});
