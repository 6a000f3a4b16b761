import account from '@/assets/locales/en/account.json';
import activity from '@/assets/locales/en/activity.json';
import arena from '@/assets/locales/en/arena.json';
import auth from '@/assets/locales/en/auth.json';
import avatar from '@/assets/locales/en/avatar.json';
import camera from '@/assets/locales/en/camera.json';
import common from '@/assets/locales/en/common.json';
import compete from '@/assets/locales/en/compete.json';
import detectors from '@/assets/locales/en/detectors.json';
import events from '@/assets/locales/en/events.json';
import fitness from '@/assets/locales/en/fitness.json';
import fitnessTest from '@/assets/locales/en/fitnessTest.json';
import friends from '@/assets/locales/en/friends.json';
import fruitSlice from '@/assets/locales/en/fruitSlice.json';
import funSports from '@/assets/locales/en/funSports.json';
import health from '@/assets/locales/en/health.json';
import history from '@/assets/locales/en/history.json';
import home from '@/assets/locales/en/home.json';
import leaderboard from '@/assets/locales/en/leaderboard.json';
import mazeChase from '@/assets/locales/en/mazeChase.json';
import membership from '@/assets/locales/en/membership.json';
import party from '@/assets/locales/en/party.json';
import pk from '@/assets/locales/en/pk.json';
import plans from '@/assets/locales/en/plans.json';
import profile from '@/assets/locales/en/profile.json';
import progress from '@/assets/locales/en/progress.json';
import rope from '@/assets/locales/en/rope.json';
import running from '@/assets/locales/en/running.json';
import settings from '@/assets/locales/en/settings.json';
import sportsShow from '@/assets/locales/en/sportsShow.json';
import teams from '@/assets/locales/en/teams.json';
import videos from '@/assets/locales/en/videos.json';

export const ENGLISH = {
  account,
  activity,
  arena,
  auth,
  avatar,
  camera,
  common,
  compete,
  detectors,
  events,
  fitness,
  fitnessTest,
  friends,
  fruitSlice,
  funSports,
  health,
  history,
  home,
  leaderboard,
  mazeChase,
  membership,
  party,
  pk,
  plans,
  profile,
  progress,
  rope,
  running,
  settings,
  sportsShow,
  teams,
  videos,
};
