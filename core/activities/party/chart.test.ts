import { expect, test } from 'vitest';

import { createChart } from './chart';
import { createChoreography } from './choreography';
import { computeTargetPositions, TARGET_RADIUS } from './matching';
import { createMove } from './moves';
import { ROUTINES } from './routines';
import { PARTY_TIERS, STAGE_IDS } from './stages';

test.each(STAGE_IDS)(
  'stage %s has four-bar phrases, and notes on the beat that each need a movement',
  (stageId) => {
    const { verse, chorus, bridge } = ROUTINES[stageId];
    for (const phrase of [verse, chorus, bridge])
      expect(phrase.split(' | ').map((bar) => bar.split(' ').length)).toEqual([4, 4, 4, 4]);

    const { notes, track } = createChart(stageId);
    expect(new Set(notes.map(({ move }) => move.kind === 'targets')).size).toBe(2);
    notes.forEach(({ timeMs, move }, index) => {
      expect(timeMs / track.beatMs).toBeCloseTo(Math.round(timeMs / track.beatMs));
      expect(move.posture).not.toEqual(notes[index - 1]?.move.posture);
    });
    const timesMs = [
      ...createChoreography(notes, track.durationMs).keyframes.map(({ timeMs }) => timeMs),
      track.durationMs,
    ];
    expect(timesMs).toEqual([...timesMs].sort((first, second) => first - second));
  },
);

test('a repeated phrase is mirrored', () => {
  const verseNotes = createChart('1-1').notes.filter(({ section }) => section.kind === 'verse');
  const sides = verseNotes
    .filter(({ move }) => move.targets.length === 1)
    .map(({ move }) => Math.sign(move.targets[0].x));
  expect(sides).toEqual([1, -1, 1, -1, -1, 1, -1, 1]);
});

test('every stage of a tier is denser than those of the tier before', () => {
  const [easy, medium, hard] = PARTY_TIERS.map((tier) =>
    tier.map(createChart).map(({ notes, track }) => notes.length / track.durationMs),
  );
  expect(Math.min(...medium)).toBeGreaterThan(Math.max(...easy));
  expect(Math.min(...hard)).toBeGreaterThan(Math.max(...medium));
});

test("targets stay inside the player's area", () => {
  const area = { x: 480, y: 0, width: 480, height: 540 };
  const [leftTarget] = computeTargetPositions(createMove('highs', false), { x: 520, y: 60 }, 400, area);
  expect(leftTarget).toEqual({ x: 480 + TARGET_RADIUS * 400, y: TARGET_RADIUS * 400 });
});
