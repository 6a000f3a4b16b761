import { getTrackTimeMs } from '@/core/activities/party/timing';
import { getSection } from '@/core/activities/party/tracks';

export function getBeat({ session }) {
  const { track } = session.state.chart;
  const position = Math.max(0, getTrackTimeMs(session) / track.beatMs);
  return { position, pulse: (1 - (position % 1)) ** 3, section: getSection(track, position) };
}
