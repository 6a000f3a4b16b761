import { createMove, isMoveName } from './moves';
import { ROUTINES } from './routines';
import type { StageId } from './stages';
import { BEATS_PER_BAR, TRACKS, type Section } from './tracks';
import type { Chart, Note } from './types';

function createSectionNotes(phrase: string, section: Section, beatMs: number): Note[] {
  const tokens = phrase.split(/[ |]+/);
  return Array.from({ length: section.barCount * BEATS_PER_BAR }, (_, beat) => {
    const token = tokens[beat % tokens.length];
    if (token === '.') return [];
    const name = token.replace(/[<>]$/, '');
    if (!isMoveName(name)) throw new Error(`Unknown move "${token}" in phrase "${phrase}".`);
    const isMirroredPhrase = Math.floor(beat / tokens.length) % 2 === 1;
    const timeMs = (section.startBar * BEATS_PER_BAR + beat) * beatMs;
    return [{ timeMs, section, move: createMove(name, token.endsWith('<') !== isMirroredPhrase) }];
  }).flat();
}

/** A chart does not depend on the seed, so that a dance can be learnt. */
export function createChart(stageId: StageId): Chart {
  const routine = ROUTINES[stageId];
  const track = TRACKS[routine.trackId];
  const notes = track.sections.flatMap((section) =>
    section.kind === 'intro' || section.kind === 'outro'
      ? []
      : createSectionNotes(routine[section.kind], section, track.beatMs),
  );
  return { trackId: routine.trackId, track, notes };
}
