import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { ActivityRules } from '@/core/activities/types';
import type { PoseFrame } from '@/core/pose/types';
import { createSession } from '@/core/session/createSession';
import { createSessionRunner, type SessionRunner } from '@/core/session/sessionRunner';
import type { Session, SessionInput, SessionSettings } from '@/core/session/types';
import { getServices } from '@/lib/services';

import { createStatusSpeaker, playAudioCues } from './sessionAudio';
import { createSessionSaver, type FinishHandler, type SessionSaver } from './sessionSaver';
import { createSnapshot, type SessionSnapshot } from './sessionSnapshot';

/** Keeps time while nothing draws. Otherwise it adds no work, since each tick is published once. */
const UPDATE_INTERVAL_MS = 100;

/** Runs one session against the device: its clock, camera, speaker, lifecycle and database. */
export interface SessionController<State = unknown> extends Pick<
  SessionSaver,
  'endingStore' | 'saveContinuation' | 'saveRecord' | 'discardRecord'
> {
  /** Also the id of the session's record. */
  readonly id: string;
  readonly session: Session<State>;
  readonly runner: SessionRunner<State>;
  readonly snapshotStore: StoreApi<SessionSnapshot>;
  /** Starts following the clock. The returned function stops that, and saves an unfinished session. */
  connect(): () => void;
  /** Advances the session to the present. */
  update(): void;
  processFrame(frame: PoseFrame): void;
  dispatchInput(input: SessionInput): void;
}

let connectedController: SessionController | null = null;

export function getConnectedController(): SessionController | null {
  return connectedController;
}

export function createSessionController<State>(
  settings: SessionSettings,
  rules: ActivityRules<State>,
  onFinish?: FinishHandler<State>,
): SessionController<State> {
  const id = randomUUID();
  const session = createSession(settings, rules);
  const usesCamera = session.definition.inputSource === 'camera';
  // The monotonic clock stops while the phone sleeps in a runner's pocket.
  const getTimeMs = usesCamera ? getServices().getMonotonicTimeMs : Date.now;
  const runner = createSessionRunner(session, getTimeMs());
  const snapshotStore = createStore(() => createSnapshot(session));
  const saver = createSessionSaver(id, session, onFinish);
  const speakStatus = createStatusSpeaker(session);

  function publishChanges(): void {
    const snapshot = createSnapshot(session);
    if (!shallow(snapshot, snapshotStore.getState())) snapshotStore.setState(snapshot);
    playAudioCues(session);
    speakStatus(snapshot);
    saver.saveProgress();
  }

  function update(): void {
    const { tickCount } = session;
    runner.advanceTo(getTimeMs());
    if (session.tickCount > tickCount) publishChanges();
  }

  function processFrame(frame: PoseFrame): void {
    runner.processFrame(frame, getTimeMs());
    publishChanges();
  }

  function dispatchInput(input: SessionInput): void {
    runner.advanceTo(getTimeMs());
    runner.dispatchInput(input);
    publishChanges();
  }

  function connect(): () => void {
    connectedController = controller;
    const timer = setInterval(update, UPDATE_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' || session.phase === 'finished') return;
      if (usesCamera) dispatchInput({ type: 'pause', reason: 'background' });
      if (session.elapsedMs > 0 && !saver.endingStore.getState()) saver.saveCheckpoint();
    });
    return () => {
      connectedController = null;
      clearInterval(timer);
      appStateSubscription.remove();
      runner.dispatchInput({ type: 'finish' });
      session.audioCues.length = 0;
      publishChanges();
    };
  }

  const controller = {
    id,
    session,
    runner,
    snapshotStore,
    endingStore: saver.endingStore,
    connect,
    update,
    processFrame,
    dispatchInput,
    saveContinuation: saver.saveContinuation,
    saveRecord: saver.saveRecord,
    discardRecord: saver.discardRecord,
  };
  return controller;
}
