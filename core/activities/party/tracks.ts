export const BEATS_PER_BAR = 4;

export type DanceSectionKind = 'verse' | 'chorus' | 'bridge';
export type SectionKind = 'intro' | DanceSectionKind | 'outro';

export interface Section {
  kind: SectionKind;
  startBar: number;
  barCount: number;
}

/** The tempo and form that a track's audio file and its charts share. The first beat is at time 0. */
export interface Track {
  beatsPerMin: number;
  beatMs: number;
  durationMs: number;
  sections: readonly Section[];
}

type Form = readonly (readonly [kind: SectionKind, barCount: number])[];

function defineTrack(beatsPerMin: number, form: Form): Track {
  const beatMs = 60_000 / beatsPerMin;
  let endBar = 0;
  const sections = [...form, ['outro', 1] as const].map(([kind, barCount]) => {
    endBar += barCount;
    return { kind, barCount, startBar: endBar - barCount };
  });
  return { beatsPerMin, beatMs, sections, durationMs: endBar * BEATS_PER_BAR * beatMs };
}

const OPENING: Form = [
  ['verse', 8],
  ['chorus', 8],
];
const FINALE: Form = [
  ['bridge', 4],
  ['chorus', 8],
];

export const TRACKS = {
  coconutBay: defineTrack(96, [['intro', 2], ...OPENING, ['bridge', 4], ['chorus', 4]]),
  sneakerFunk: defineTrack(104, [['intro', 2], ...OPENING, ...FINALE]),
  lanternNight: defineTrack(112, [['intro', 2], ...OPENING, ...FINALE]),
  glitterFloor: defineTrack(118, [['intro', 2], ...OPENING, ...FINALE]),
  midnightSwing: defineTrack(126, [['intro', 4], ...OPENING, ...FINALE]),
  pixelRocket: defineTrack(136, [['intro', 4], ...OPENING, ['verse', 4], ...FINALE]),
} as const;

export type TrackId = keyof typeof TRACKS;

export function getSection({ sections }: Track, beat: number): Section {
  return sections.findLast(({ startBar }) => startBar * BEATS_PER_BAR <= beat) ?? sections[0];
}
