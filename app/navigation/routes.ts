import type { NavigatorScreenParams } from '@react-navigation/native';

import { defineRoute, defineTab, type ParamList } from './defineRoute';

/** Shown while signed out; the first entry is the initial screen. */
export const AUTH_ROUTES = {
  SignIn: defineRoute('sign-in', async () => (await import('@/app/auth/SignInScreen')).SignInScreen),
  VerifyCode: defineRoute(
    'sign-in/code',
    async () => (await import('@/app/auth/VerifyCodeScreen')).VerifyCodeScreen,
  ),
  SignUp: defineRoute('sign-up', async () => (await import('@/app/auth/SignUpScreen')).SignUpScreen),
  ResetPassword: defineRoute(
    'reset-password',
    async () => (await import('@/app/auth/ResetPasswordScreen')).ResetPasswordScreen,
  ),
};

export const ONBOARDING_ROUTES = {
  Onboarding: defineRoute(
    'welcome',
    async () => (await import('@/app/auth/OnboardingScreen')).OnboardingScreen,
  ),
};

export const TAB_ROUTES = {
  Home: defineTab('', 'home', async () => (await import('@/app/tabs/HomeScreen')).HomeScreen),
  Compete: defineTab(
    'compete',
    'trophy',
    async () => (await import('@/app/tabs/CompeteScreen')).CompeteScreen,
  ),
  Health: defineTab(
    'health',
    'stats-chart',
    async () => (await import('@/app/tabs/HealthScreen')).HealthScreen,
  ),
  Videos: defineTab('videos', 'videocam', async () => (await import('@/app/tabs/VideosScreen')).VideosScreen),
  Account: defineTab(
    'account',
    'person',
    async () => (await import('@/app/tabs/AccountScreen')).AccountScreen,
  ),
};

/** Pushed over the tabs. */
export const STACK_ROUTES = {
  Activity: defineRoute(
    'play/:activityId',
    async () => (await import('@/app/activity/ActivityScreen')).ActivityScreen,
  ),
  Avatar: defineRoute('avatar', async () => (await import('@/app/account/AvatarScreen')).AvatarScreen),
  Party: defineRoute('party', async () => (await import('@/app/activity/PartyScreen')).PartyScreen),
  PartyStage: defineRoute(
    'party/:stageId',
    async () => (await import('@/app/activity/PartyStageScreen')).PartyStageScreen,
  ),
  FunSports: defineRoute(
    'fun-sports',
    async () => (await import('@/app/activity/FunSportsScreen')).FunSportsScreen,
  ),
  SportsShow: defineRoute(
    'sports-show',
    async () => (await import('@/app/activity/SportsShowScreen')).SportsShowScreen,
  ),
  Event: defineRoute('events/:eventId', async () => (await import('@/app/events/EventScreen')).EventScreen),
  Fitness: defineRoute('fitness', async () => (await import('@/app/fitness/FitnessScreen')).FitnessScreen),
  Move: defineRoute('moves/:moveId', async () => (await import('@/app/fitness/MoveScreen')).MoveScreen),
  MoveWorkout: defineRoute(
    'moves/:moveId/workout/:seconds',
    async () => (await import('@/app/fitness/MoveWorkoutScreen')).MoveWorkoutScreen,
  ),
  Routine: defineRoute(
    'routines/:routineId',
    async () => (await import('@/app/fitness/RoutineScreen')).RoutineScreen,
  ),
  Workout: defineRoute(
    'routines/:routineId/workout',
    async () => (await import('@/app/fitness/WorkoutScreen')).WorkoutScreen,
  ),
  RoutineBuilder: defineRoute(
    'routine-builder',
    async () => (await import('@/app/fitness/RoutineBuilderScreen')).RoutineBuilderScreen,
  ),
  Plan: defineRoute('plans/:planId', async () => (await import('@/app/fitness/PlanScreen')).PlanScreen),
  Running: defineRoute('running', async () => (await import('@/app/running/RunningScreen')).RunningScreen),
  OutdoorRun: defineRoute(
    'running/outdoor',
    async () => (await import('@/app/running/OutdoorRunScreen')).OutdoorRunScreen,
  ),
  FitnessTest: defineRoute(
    'fitness-test',
    async () => (await import('@/app/fitnessTest/FitnessTestScreen')).FitnessTestScreen,
  ),
  FitnessTestSession: defineRoute(
    'fitness-test/session',
    async () => (await import('@/app/fitnessTest/FitnessTestSessionScreen')).FitnessTestSessionScreen,
  ),
  FitnessTestHistory: defineRoute(
    'fitness-test/history',
    async () => (await import('@/app/fitnessTest/FitnessTestHistoryScreen')).FitnessTestHistoryScreen,
  ),
  FitnessTestReport: defineRoute(
    'fitness-test/history/:testId',
    async () => (await import('@/app/fitnessTest/FitnessTestReportScreen')).FitnessTestReportScreen,
  ),
  Friends: defineRoute('friends', async () => (await import('@/app/compete/FriendsScreen')).FriendsScreen),
  AddFriend: defineRoute(
    'friends/add/:code',
    async () => (await import('@/app/compete/AddFriendScreen')).AddFriendScreen,
  ),
  Pk: defineRoute('pk/:targetId', async () => (await import('@/app/compete/PkScreen')).PkScreen),
  PkHistory: defineRoute(
    'pk-history',
    async () => (await import('@/app/compete/PkHistoryScreen')).PkHistoryScreen,
  ),
  ArenaRoom: defineRoute(
    'arena/:code',
    async () => (await import('@/app/compete/ArenaRoomScreen')).ArenaRoomScreen,
  ),
  CreateRoom: defineRoute(
    'new-room',
    async () => (await import('@/app/compete/CreateRoomScreen')).CreateRoomScreen,
  ),
  ArenaHistory: defineRoute(
    'arena-history',
    async () => (await import('@/app/compete/ArenaHistoryScreen')).ArenaHistoryScreen,
  ),
  CreateTeam: defineRoute(
    'teams/new',
    async () => (await import('@/app/compete/CreateTeamScreen')).CreateTeamScreen,
  ),
  Team: defineRoute('teams/:teamId', async () => (await import('@/app/compete/TeamScreen')).TeamScreen),
  CreateTeamTask: defineRoute(
    'teams/:teamId/new-task',
    async () => (await import('@/app/compete/CreateTeamTaskScreen')).CreateTeamTaskScreen,
  ),
  FindTeam: defineRoute(
    'teams/find',
    async () => (await import('@/app/compete/FindTeamScreen')).FindTeamScreen,
  ),
  TeamInvitation: defineRoute(
    'teams/join/:code',
    async () => (await import('@/app/compete/TeamInvitationScreen')).TeamInvitationScreen,
  ),
  Membership: defineRoute(
    'membership',
    async () => (await import('@/app/account/MembershipScreen')).MembershipScreen,
  ),
  Achievements: defineRoute(
    'achievements',
    async () => (await import('@/app/account/AchievementsScreen')).AchievementsScreen,
  ),
  Settings: defineRoute(
    'settings',
    async () => (await import('@/app/account/SettingsScreen')).SettingsScreen,
  ),
  CameraCheck: defineRoute(
    'settings/camera',
    async () => (await import('@/app/account/CameraCheckScreen')).CameraCheckScreen,
  ),
  EditProfile: defineRoute(
    'profile',
    async () => (await import('@/app/account/EditProfileScreen')).EditProfileScreen,
  ),
  Diet: defineRoute('diet', async () => (await import('@/app/health/DietScreen')).DietScreen),
  Weight: defineRoute('weight', async () => (await import('@/app/health/WeightScreen')).WeightScreen),
  SessionHistory: defineRoute(
    'sessions',
    async () => (await import('@/app/health/SessionHistoryScreen')).SessionHistoryScreen,
  ),
  Video: defineRoute('videos/:videoId', async () => (await import('@/app/videos/VideoScreen')).VideoScreen),
  SessionDetail: defineRoute(
    'sessions/:sessionId',
    async () => (await import('@/app/activity/SessionDetailScreen')).SessionDetailScreen,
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
