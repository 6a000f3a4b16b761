import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SPACING } from '@/constants/theme';
import { selectLiveRows } from '@/core/arena/selectors';
import { useScreenSize } from '@/hooks/ui/useScreenSize';
import { callEndpoint } from '@/lib/api/callEndpoint';
import { connectToRoom, type RoomStore } from '@/lib/arena/roomConnection';
import type { SessionController } from '@/lib/session/sessionController';
import { convertRectToScreen, createViewport, getCameraPlacement } from '@/overlays/viewport';

import { LiveRanking } from './LiveRanking';

/** Leaves a stalled final count time for a second attempt. */
const REPORT_TIMEOUT_MS = 3500;
const MIN_THREE_ROW_SCREEN_HEIGHT = 700;
const LANDSCAPE_WIDTH = 280;

interface MatchLayerProps {
  userId: string;
  controller: SessionController;
  store: RoomStore;
}

/** Connects the session to its room in every phase, and shows the ranking during the match. */
export function MatchLayer({ userId, controller, store }: MatchLayerProps): ReactElement | null {
  const { session, snapshotStore } = controller;
  const { room, status, earlierTotal } = useStore(store);
  const { phase, total } = useStore(snapshotStore);
  const screen = useScreenSize();
  const viewport = createViewport(session.stage, screen, useSafeAreaInsets());
  useEffect(
    () =>
      connectToRoom({
        userId,
        controller,
        store,
        sendReport: (report) => callEndpoint('reportArenaStatus', report, { timeoutMs: REPORT_TIMEOUT_MS }),
      }),
    [userId, controller, store],
  );
  if (phase !== 'running') return null;
  const area = convertRectToScreen(viewport.safeArea, viewport);
  const camera = getCameraPlacement(session, viewport.safeArea);
  const freeWidth = camera.isInset ? convertRectToScreen(camera.clip, viewport).x - area.x : area.width;
  const width = area.width > area.height ? Math.min(freeWidth, LANDSCAPE_WIDTH) : freeWidth;
  const rowCount = screen.height >= MIN_THREE_ROW_SCREEN_HEIGHT ? 3 : 2;

  return (
    <View style={[styles.layer, { left: area.x, bottom: screen.height - area.y - area.height, width }]}>
      <LiveRanking
        rows={selectLiveRows(room, userId, earlierTotal + total, rowCount)}
        userId={userId}
        isOffline={status === 'offline'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { padding: SPACING.sm, pointerEvents: 'none', position: 'absolute' },
});
