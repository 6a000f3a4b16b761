import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { ActivityRules } from '@/core/activities/types';
import type { SessionRecord } from '@/core/schemas/session';
import { createRecord, isEmptyRecord } from '@/core/session/createRecord';
import { createSession } from '@/core/session/createSession';
import { createSessionRunner, type SessionRunner } from '@/core/session/sessionRunner';
import type { Session, SessionInput, SessionSettings } from '@/core/session/types';
import { getLocalDate } from '@/core/time/localDate';
import type { PoseSource } from '@/lib/camera/types';
import { getDatabase } from '@/lib/db/currentDatabase';
import {
  clearSessionCheckpoint,
  saveSession,
  saveSessionCheckpoint,
  type SessionOutcome,
} from '@/lib/db/sessionStore';
import { getServices } from '@/lib/services';

import { createStatusSpeaker, playAudioCues } from './sessionAudio';
import { createSnapshot, type SessionSnapshot } from './sessionSnapshot';

const UPDATE_INTERVAL_MS = 100;
const CHECKPOINT_INTERVAL_MS = 5000;

export type SessionEnding =
  | { status: 'saving' | 'discarded' | 'failed' }
  | { status: 'saved'; record: SessionRecord; outcome: SessionOutcome };

/** Runs one session against the device: its clock, camera, speaker, lifecycle and database. */
export interface SessionController<State = unknown> {
  /** Also the id of the session's record. */
  readonly id: string;
  readonly session: Session<State>;
  readonly runner: SessionRunner<State>;
  readonly snapshotStore: StoreApi<SessionSnapshot>;
  /** Null until the session finishes. */
  readonly endingStore: StoreApi<SessionEnding | null>;
  /** Starts following the clock. The returned function stops that, and saves an unfinished session. */
  connect(poseSource: PoseSource | null): () => void;
  /** Advances the session to the present. */
  update(): void;
  dispatchInput(input: SessionInput): void;
  /** Called automatically at the finish; call it again after a `failed` ending. */
  saveRecord(): Promise<void>;
  /** Keeps the next start from recovering a session with a `failed` ending. */
  discardRecord(): Promise<void>;
}

let connectedController: SessionController | null = null;

export function getConnectedController(): SessionController | null {
  return connectedController;
}

export function createSessionController<State>(
  settings: SessionSettings,
  rules: ActivityRules<State>,
  /** Stores the activity's own records, idempotently, before the session's record is stored. */
  onFinish?: (record: SessionRecord, session: Session<State>) => Promise<void>,
): SessionController<State> {
  const id = randomUUID();
  const database = getDatabase();
  const session = createSession(settings, rules);
  const usesCamera = session.definition.inputSource === 'camera';
  // The monotonic clock stops while the phone sleeps in a runner's pocket.
  const getTimeMs = usesCamera ? getServices().getMonotonicTimeMs : Date.now;
  const runner = createSessionRunner(session, getTimeMs());
  const snapshotStore = createStore(() => createSnapshot(session));
  const endingStore = createStore<SessionEnding | null>(() => null);
  const speakStatus = createStatusSpeaker(session);
  let startDate: Date | undefined;
  let nextCheckpointMs = 0;

  function getRecord(): SessionRecord {
    // A run whose countdown ends with the app suspended is first updated long after its start.
    startDate ??= new Date(Date.now() - (session.elapsedMs - session.joinTimeMs));
    return createRecord(session, {
      id,
      startedAt: startDate.toISOString(),
      localDate: getLocalDate(startDate),
    });
  }

  function saveCheckpoint(): void {
    const record = getRecord();
    nextCheckpointMs = session.elapsedMs + CHECKPOINT_INTERVAL_MS;
    if (!isEmptyRecord(record)) saveSessionCheckpoint(record, database).catch(console.error);
  }

  async function saveRecord(): Promise<void> {
    const record = getRecord();
    endingStore.setState({ status: isEmptyRecord(record) ? 'discarded' : 'saving' }, true);
    if (isEmptyRecord(record)) return;
    try {
      await saveSessionCheckpoint(record, database);
      await onFinish?.(record, session);
      endingStore.setState({ status: 'saved', record, outcome: await saveSession(record, database) }, true);
    } catch (error) {
      console.error(`Saving session ${id} failed`, error);
      endingStore.setState({ status: 'failed' }, true);
    }
  }

  function publishChanges(): void {
    const snapshot = createSnapshot(session);
    if (!shallow(snapshot, snapshotStore.getState())) snapshotStore.setState(snapshot);
    playAudioCues(session);
    if (usesCamera) speakStatus(snapshot.statusText);
    if (endingStore.getState()) return;
    if (session.phase === 'finished') void saveRecord();
    else if (session.elapsedMs > nextCheckpointMs) saveCheckpoint();
  }

  function update(): void {
    runner.advanceTo(getTimeMs());
    publishChanges();
  }

  function dispatchInput(input: SessionInput): void {
    runner.advanceTo(getTimeMs());
    runner.dispatchInput(input);
    publishChanges();
  }

  function connect(poseSource: PoseSource | null): () => void {
    connectedController = controller;
    const timer = setInterval(update, UPDATE_INTERVAL_MS);
    const unsubscribeFromFrames = poseSource?.subscribeToFrames((frame) => {
      runner.processFrame(frame, getTimeMs());
      publishChanges();
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' || session.phase === 'finished') return;
      if (usesCamera) dispatchInput({ type: 'pause', reason: 'background' });
      if (session.elapsedMs > 0 && !endingStore.getState()) saveCheckpoint();
    });
    return () => {
      connectedController = null;
      clearInterval(timer);
      unsubscribeFromFrames?.();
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
    endingStore,
    connect,
    update,
    dispatchInput,
    saveRecord,
    discardRecord: () => clearSessionCheckpoint(database).catch(console.error),
  };
  return controller;
}
