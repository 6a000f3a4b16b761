import type { NavigatorScreenParams } from '@react-navigation/native';

import { defineRoute, defineTab, type ParamList } from './defineRoute';

/** Shown while signed out; the first entry is the initial screen. */
export const AUTH_ROUTES = {
  SignIn: defineRoute('sign-in', async () => (await import('./authScreens')).SignInScreen),
  VerifyCode: defineRoute('sign-in/code', async () => (await import('./authScreens')).VerifyCodeScreen),
  SignUp: defineRoute('sign-up', async () => (await import('./authScreens')).SignUpScreen),
  ResetPassword: defineRoute(
    'reset-password',
    async () => (await import('./authScreens')).ResetPasswordScreen,
  ),
};

export const ONBOARDING_ROUTES = {
  Onboarding: defineRoute('welcome', async () => (await import('./signedInScreens')).OnboardingScreen),
};

export const TAB_ROUTES = {
  Home: defineTab('', 'home', async () => (await import('@/app/tabs/HomeScreen')).HomeScreen),
  Compete: defineTab('compete', 'trophy', async () => (await import('./signedInScreens')).CompeteScreen),
  Health: defineTab('health', 'stats-chart', async () => (await import('./signedInScreens')).HealthScreen),
  Videos: defineTab('videos', 'videocam', async () => (await import('./signedInScreens')).VideosScreen),
  Account: defineTab('account', 'person', async () => (await import('./signedInScreens')).AccountScreen),
};

/** Pushed over the tabs. */
export const STACK_ROUTES = {
  Activity: defineRoute('play/:activityId', async () => (await import('./signedInScreens')).ActivityScreen),
  Avatar: defineRoute('avatar', async () => (await import('./signedInScreens')).AvatarScreen),
  Party: defineRoute('party', async () => (await import('./signedInScreens')).PartyScreen),
  PartyStage: defineRoute('party/:stageId', async () => (await import('./signedInScreens')).PartyStageScreen),
  FunSports: defineRoute('fun-sports', async () => (await import('./signedInScreens')).FunSportsScreen),
  SportsShow: defineRoute('sports-show', async () => (await import('./signedInScreens')).SportsShowScreen),
  Event: defineRoute('events/:eventId', async () => (await import('./signedInScreens')).EventScreen),
  Fitness: defineRoute('fitness', async () => (await import('./signedInScreens')).FitnessScreen),
  Move: defineRoute('moves/:moveId', async () => (await import('./signedInScreens')).MoveScreen),
  MoveWorkout: defineRoute(
    'moves/:moveId/workout/:seconds',
    async () => (await import('./signedInScreens')).MoveWorkoutScreen,
  ),
  Routine: defineRoute('routines/:routineId', async () => (await import('./signedInScreens')).RoutineScreen),
  Workout: defineRoute(
    'routines/:routineId/workout',
    async () => (await import('./signedInScreens')).WorkoutScreen,
  ),
  RoutineBuilder: defineRoute(
    'routine-builder',
    async () => (await import('./signedInScreens')).RoutineBuilderScreen,
  ),
  Plan: defineRoute('plans/:planId', async () => (await import('./signedInScreens')).PlanScreen),
  Running: defineRoute('running', async () => (await import('./signedInScreens')).RunningScreen),
  OutdoorRun: defineRoute(
    'running/outdoor',
    async () => (await import('./signedInScreens')).OutdoorRunScreen,
  ),
  FitnessTest: defineRoute('fitness-test', async () => (await import('./signedInScreens')).FitnessTestScreen),
  FitnessTestSession: defineRoute(
    'fitness-test/session',
    async () => (await import('./signedInScreens')).FitnessTestSessionScreen,
  ),
  FitnessTestHistory: defineRoute(
    'fitness-test/history',
    async () => (await import('./signedInScreens')).FitnessTestHistoryScreen,
  ),
  FitnessTestReport: defineRoute(
    'fitness-test/history/:testId',
    async () => (await import('./signedInScreens')).FitnessTestReportScreen,
  ),
  Friends: defineRoute('friends', async () => (await import('./signedInScreens')).FriendsScreen),
  AddFriend: defineRoute(
    'friends/add/:code',
    async () => (await import('./signedInScreens')).AddFriendScreen,
  ),
  Pk: defineRoute('pk/:targetId', async () => (await import('./signedInScreens')).PkScreen),
  PkHistory: defineRoute('pk-history', async () => (await import('./signedInScreens')).PkHistoryScreen),
  ArenaRoom: defineRoute('arena/:code', async () => (await import('./signedInScreens')).ArenaRoomScreen),
  CreateRoom: defineRoute('new-room', async () => (await import('./signedInScreens')).CreateRoomScreen),
  ArenaHistory: defineRoute(
    'arena-history',
    async () => (await import('./signedInScreens')).ArenaHistoryScreen,
  ),
  CreateTeam: defineRoute('teams/new', async () => (await import('./signedInScreens')).CreateTeamScreen),
  Team: defineRoute('teams/:teamId', async () => (await import('./signedInScreens')).TeamScreen),
  CreateTeamTask: defineRoute(
    'teams/:teamId/new-task',
    async () => (await import('./signedInScreens')).CreateTeamTaskScreen,
  ),
  FindTeam: defineRoute('teams/find', async () => (await import('./signedInScreens')).FindTeamScreen),
  TeamInvitation: defineRoute(
    'teams/join/:code',
    async () => (await import('./signedInScreens')).TeamInvitationScreen,
  ),
  Membership: defineRoute('membership', async () => (await import('./signedInScreens')).MembershipScreen),
  Achievements: defineRoute(
    'achievements',
    async () => (await import('./signedInScreens')).AchievementsScreen,
  ),
  Settings: defineRoute('settings', async () => (await import('./signedInScreens')).SettingsScreen),
  CameraCheck: defineRoute(
    'settings/camera',
    async () => (await import('./signedInScreens')).CameraCheckScreen,
  ),
  EditProfile: defineRoute('profile', async () => (await import('./signedInScreens')).EditProfileScreen),
  Diet: defineRoute('diet', async () => (await import('./signedInScreens')).DietScreen),
  Weight: defineRoute('weight', async () => (await import('./signedInScreens')).WeightScreen),
  SessionHistory: defineRoute(
    'sessions',
    async () => (await import('./signedInScreens')).SessionHistoryScreen,
  ),
  Video: defineRoute('videos/:videoId', async () => (await import('./signedInScreens')).VideoScreen),
  SessionDetail: defineRoute(
    'sessions/:sessionId',
    async () => (await import('./signedInScreens')).SessionDetailScreen,
  ),
};

export type AppParamList = ParamList<typeof AUTH_ROUTES & typeof STACK_ROUTES> & {
  Tabs: NavigatorScreenParams<ParamList<typeof TAB_ROUTES>> | undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
