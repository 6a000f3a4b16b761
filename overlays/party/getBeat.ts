import { getTrackTimeMs } from '@/core/activities/party/timing';
import { getSection, type Section } from '@/core/activities/party/tracks';
import type { PartyState } from '@/core/activities/party/types';

import type { Scene } from '../types';

export interface Beat {
  /** In beats since the start of the track. */
  position: number;
  /** 1 on each beat, decaying to 0 before the next. */
  pulse: number;
  section: Section;
}

export function getBeat({ session }: Scene<PartyState>): Beat {
  const { track } = session.state.chart;
  const position = Math.max(0, getTrackTimeMs(session) / track.beatMs);
  return { position, pulse: (1 - (position % 1)) ** 3, section: getSection(track, position) };
}
