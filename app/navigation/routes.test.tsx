import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Linking, Platform } from 'react-native';

import { App } from '@/app/App';
import { addCount } from '@/core/session/feedback';
import { createDevServices } from '@/dev/createDevServices';
import { openMemoryDatabase } from '@/dev/database/openMemoryDatabase';
import { createSampleSession } from '@/dev/database/sampleRecords';
import { advanceDevClock, setDevClockFrozen } from '@/dev/simulator/devClock';
import { createTestProfile } from '@/dev/testing/createTestProfile';
import { switchAccount } from '@/lib/account/accountLifecycle';
import { getAuthUser } from '@/lib/auth/authUser';
import { openDatabaseFile } from '@/lib/db/databaseFiles';
import { saveProfile } from '@/lib/db/profileStore';
import { saveRecord } from '@/lib/db/recordStore';
import { initializeI18n } from '@/lib/i18n/initializeI18n';
import { queryClient } from '@/lib/queryClient';
import { getServices, setServices } from '@/lib/services';
import { getConnectedController } from '@/lib/session/sessionController';

import { AUTH_ROUTES, ONBOARDING_ROUTES, STACK_ROUTES, TAB_ROUTES } from './routes';

jest.mock('@/lib/auth/authUser', () => ({ getAuthUser: jest.fn(), subscribeToAuthUser: () => jest.fn() }));
jest.mock('@/lib/db/databaseFiles', () => ({ openDatabaseFile: jest.fn() }));
jest.mock('@/lib/sync/syncAccount', () => ({ syncAccount: async (options) => options.onProfileMissing() }));

const USER = { uid: 'test-user', email: 'player@example.com', phoneNumber: null };
const SESSION = createSampleSession();
/** Values of path parameters. Any other parameter names something that does not exist. */
const PATH_PARAMETERS = {
  activityId: 'rope',
  moveId: 'squat',
  seconds: '30',
  routineId: 'quick-hiit',
  planId: 'first-week',
  sessionId: SESSION.id,
};
const frameListeners = new Set();
const POSE_SOURCE = {
  PreviewComponent: () => null,
  subscribeToFrames(listener) {
    frameListeners.add(listener);
    return () => frameListeners.delete(listener);
  },
};

const CASES = [
  ['signed-out', AUTH_ROUTES],
  ['needs-onboarding', ONBOARDING_ROUTES],
  ['ready', { ...TAB_ROUTES, ...STACK_ROUTES }],
].flatMap(([status, routes]) => Object.entries(routes).map(([name, { path }]) => ({ name, path, status })));

function formatLink(path) {
  const concretePath = path.replace(
    /:(\w+)(\??)/g,
    (_, name, isOptional) => PATH_PARAMETERS[name] ?? (isOptional ? '' : 'unknown'),
  );
  return `hopcade://${concretePath}`;
}

async function openLink(path, status) {
  const database = await openMemoryDatabase(USER.uid);
  if (status === 'ready') {
    await saveProfile(createTestProfile(), database);
    await saveRecord('session', SESSION, database);
  }
  openDatabaseFile.mockResolvedValue(database);
  getAuthUser.mockReturnValue(status === 'signed-out' ? null : USER);
  Linking.getInitialURL.mockResolvedValue(formatLink(path));
  render(<App />);
}

/** There is no layout engine, so each view that waits for its size receives the window's. */
function dispatchLayoutEvents(root) {
  const layout = { x: 0, y: 0, ...Dimensions.get('window') };
  for (const view of root.findAll((node) => node.type === 'View' && node.props.onLayout)) {
    fireEvent(view, 'layout', { persist: jest.fn(), nativeEvent: { layout } });
  }
}

function waitForContent(name, minimumTextCount) {
  return waitFor(
    () => {
      const root = screen.getByTestId(`screen-${name}`);
      expect(queryClient.isFetching() + within(root).queryAllByTestId('loading-state').length).toBe(0);
      expect(within(root).queryAllByText(/\w/).length).toBeGreaterThanOrEqual(minimumTextCount);
      return root;
    },
    { timeout: 90_000 },
  );
}

beforeAll(() => {
  // The whole app runs on real timers, so it also updates outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  setServices({ ...createDevServices(), loadPoseSource: async () => POSE_SOURCE });
  initializeI18n();
  // Garbage collection timers would keep the process alive.
  queryClient.setQueryDefaults([], { gcTime: Infinity });
});

afterAll(() => switchAccount(null));

test.each(CASES)('the link to $name shows its content', async ({ name, path, status }) => {
  const consoleError = jest.spyOn(console, 'error').mockClear();
  await openLink(path, status);

  dispatchLayoutEvents(await waitForContent(name, 0));
  await waitForContent(name, 2);
  // Canvases draw in the next animation frame.
  await new Promise(requestAnimationFrame);

  expect(screen.queryAllByTestId('error-state').length).toBe(0);
  expect(consoleError.mock.calls.map(([message]) => String(message))).toEqual([]);
});

test('a rope session pauses and then ends on Result, on Android through the back button', async () => {
  const consoleError = jest.spyOn(console, 'error').mockClear();
  const findView = (testId) => screen.findByTestId(testId, {}, { timeout: 90_000 });
  const pressBackOrButton = (name) =>
    Platform.OS === 'android'
      ? DeviceEventEmitter.emit('hardwareBackPress')
      : fireEvent.press(screen.getByRole('button', { name }));
  setDevClockFrozen(true);
  await openLink(STACK_ROUTES.Activity.path, 'ready');
  await waitForContent('Activity', 2);

  const { session, dispatchInput } = getConnectedController();
  dispatchInput({ type: 'start', countdownMs: 0 });
  addCount(session, 0, 12);
  advanceDevClock(4000);
  await findView('activity-running');
  pressBackOrButton('Pause');
  await findView('activity-paused');
  pressBackOrButton('Finish');

  expect(await findView('result-value')).toHaveTextContent('12');
  expect(consoleError.mock.calls.map(([message]) => String(message))).toEqual([]);
});

test('a session that a link has covered receives no frames from the camera of the screen above it', async () => {
  await openLink(STACK_ROUTES.MoveWorkout.path, 'ready');
  await waitForContent('MoveWorkout', 2);
  const coveredSession = getConnectedController().session;

  const [, handleLink] = Linking.addEventListener.mock.lastCall;
  handleLink({ url: formatLink(STACK_ROUTES.Workout.path) });
  await waitForContent('Workout', 2);
  const frame = { timestampMs: getServices().getMonotonicTimeMs(), aspectRatio: 0.75, poses: [] };
  frameListeners.forEach((listener) => listener(frame));

  expect(getConnectedController().session.lastFrameMs).not.toBeNull();
  expect(coveredSession.lastFrameMs).toBeNull();
});
