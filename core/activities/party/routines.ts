import type { StageId } from './stages';
import type { DanceSectionKind, TrackId } from './tracks';

/**
 * One four-bar phrase for each kind of section, with one token per beat: a move, or `.` for a rest. `<` and
 * `>` give the side of the screen. A section repeats its phrase mirrored where the melody answers itself.
 */
export interface Routine extends Record<DanceSectionKind, string> {
  trackId: TrackId;
}

export const ROUTINES: Record<StageId, Routine> = {
  '1-1': {
    trackId: 'coconutBay',
    verse: 'side> . . . | side< . . . | high> . high< . | lows . . .',
    chorus: 'high> . high< . | cheer . . . | side> . side< . | wings . . .',
    bridge: 'clap . . . | wings . . . | cheer . . . | sides . . .',
  },
  '1-2': {
    trackId: 'sneakerFunk',
    verse: 'side> . high> . | side< . . . | side> . side< . | flex . . .',
    chorus: 'sides . highs . | wings . . . | high> . high< . | flex . . .',
    bridge: 'low> . . . | low< . . . | sides . . . | cheer . . .',
  },
  '1-3': {
    trackId: 'lanternNight',
    verse: 'low> . side> . | high> . . . | side< . high< . | wings . . .',
    chorus: 'sway> . sway< . | sway> . . . | sides . clap . | wings . . .',
    bridge: 'lows . . . | sides . . . | highs . clap . | sides . . .',
  },
  '1-4': {
    trackId: 'glitterFloor',
    verse: 'side> . side< . | high> . high< . | sides . clap . | flex . . .',
    chorus: 'disco> . disco< . | disco> . . . | highs . sides . | star . . .',
    bridge: 'low> . low< . | sides . . . | sway> . sway< . | clap . . .',
  },
  '2-1': {
    trackId: 'midnightSwing',
    verse: 'clock> . clock< . | high> . side< . | low> . high< . | wings . . .',
    chorus: 'sway> . sway< . | sides . clap . | kick> . sides . | star . . .',
    bridge: 'low> . low< . | sumo . . . | clap . sides . | high> high< sides .',
  },
  '2-2': {
    trackId: 'coconutBay',
    verse: 'side> side< high> . | low> . low< . | side> high> high< . | cheer . . .',
    chorus: 'sway> . sway< . | surf> . clap . | side> side< high> . | crane< . high< .',
    bridge: 'surf> . surf< . | lows . sides . | high> high< side> . | star . sides .',
  },
  '2-3': {
    trackId: 'sneakerFunk',
    verse: 'side> high> side< . | flex . low> . | side< high< side> . | lows . . .',
    chorus: 'highs sides clap . | kick> . sides . | high> high< side> . | disco< . wings .',
    bridge: 'low> . low< . | sumo . clap . | clock> clock< clock> . | star . sides .',
  },
  '2-4': {
    trackId: 'pixelRocket',
    verse: 'high> high< side> . | high< . sides . | high> . flex . | low< . . .',
    chorus: 'star . sides . | high> high< side> . | disco< . disco> . | clap . sides .',
    bridge: 'lows . sides . | highs . clap . | crane> . crane< . | high> high< sides .',
  },
  '3-1': {
    trackId: 'lanternNight',
    verse: 'low> . side> high> | high< side< clock> . | crane< . clap . | sides highs wings .',
    chorus: 'sway> sway< sway> . | surf< . clap sides | clock> clock< sides . | crane> . highs .',
    bridge: 'lows . sides highs | side> . sumo . | clap side> high> high< | cheer . sides .',
  },
  '3-2': {
    trackId: 'glitterFloor',
    verse: 'side> side< high> high< | sides clap sides . | low> . high< side> | flex . lows .',
    chorus: 'disco> sides disco< . | kick> . sides highs | clock> clock< clock> . | star . side< .',
    bridge: 'surf> . surf< . | clap highs sides . | sway> . sway< . | side> side< wings highs',
  },
  '3-3': {
    trackId: 'midnightSwing',
    verse: 'clock> clock< clock> . | kick< . clap side< | high> high< sides clap | wings . low> .',
    chorus: 'sway> sway< sides clap | side> side< flex . | kick> . sides high> | sides cheer side< .',
    bridge: 'sumo . clap sides | disco> . disco< . | crane> . highs sides | high> high< wings .',
  },
  '3-4': {
    trackId: 'pixelRocket',
    verse: 'side> high> high< side< | clock> clock< sides . | low> . high< side> | flex . lows .',
    chorus: 'star . sides clap | high> high< side> side< | disco> sides disco< sides | cheer . lows .',
    bridge: 'surf> . surf< . | kick> . kick< . | sides highs clap sides | high> high< wings .',
  },
};
