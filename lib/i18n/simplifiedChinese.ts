import account from '@/assets/locales/zh-CN/account.json';
import activity from '@/assets/locales/zh-CN/activity.json';
import arena from '@/assets/locales/zh-CN/arena.json';
import auth from '@/assets/locales/zh-CN/auth.json';
import avatar from '@/assets/locales/zh-CN/avatar.json';
import camera from '@/assets/locales/zh-CN/camera.json';
import common from '@/assets/locales/zh-CN/common.json';
import compete from '@/assets/locales/zh-CN/compete.json';
import detectors from '@/assets/locales/zh-CN/detectors.json';
import events from '@/assets/locales/zh-CN/events.json';
import fitness from '@/assets/locales/zh-CN/fitness.json';
import fitnessTest from '@/assets/locales/zh-CN/fitnessTest.json';
import friends from '@/assets/locales/zh-CN/friends.json';
import fruitSlice from '@/assets/locales/zh-CN/fruitSlice.json';
import funSports from '@/assets/locales/zh-CN/funSports.json';
import health from '@/assets/locales/zh-CN/health.json';
import history from '@/assets/locales/zh-CN/history.json';
import home from '@/assets/locales/zh-CN/home.json';
import leaderboard from '@/assets/locales/zh-CN/leaderboard.json';
import mazeChase from '@/assets/locales/zh-CN/mazeChase.json';
import membership from '@/assets/locales/zh-CN/membership.json';
import party from '@/assets/locales/zh-CN/party.json';
import pk from '@/assets/locales/zh-CN/pk.json';
import plans from '@/assets/locales/zh-CN/plans.json';
import profile from '@/assets/locales/zh-CN/profile.json';
import progress from '@/assets/locales/zh-CN/progress.json';
import rope from '@/assets/locales/zh-CN/rope.json';
import running from '@/assets/locales/zh-CN/running.json';
import settings from '@/assets/locales/zh-CN/settings.json';
import sportsShow from '@/assets/locales/zh-CN/sportsShow.json';
import teams from '@/assets/locales/zh-CN/teams.json';
import videos from '@/assets/locales/zh-CN/videos.json';

export const SIMPLIFIED_CHINESE = {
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
