import { describe, expect, it } from 'vitest';

import { getProgressRefusal, INITIAL_PROGRESS } from './progress';

const createProgress = (elapsedSec, total, isFinal = false) => ({
  elapsedMs: elapsedSec * 1000,
  total,
  isFinal,
});
const createMatch = (matchTimeMs, activity = 'rope') => ({ activity, durationSec: 60, matchTimeMs });

describe('getProgressRefusal', () => {
  it.each([
    ['the next second', 11_000, createProgress(11, 23), null],
    ['a repeated report', 11_000, createProgress(10, 20), null],
    ['20 s of jumps after an outage', 30_000, createProgress(30, 120), null],
    ['an older report', 11_000, createProgress(9, 18), 'outOfOrder'],
    ['a falling count', 11_000, createProgress(11, 19), 'impossible'],
    ['31 jumps within 5 s', 15_000, createProgress(15, 51), 'impossible'],
    ['a time that the match has not reached', 11_000, createProgress(13, 25), 'impossible'],
    ['a time after the timer', 62_000, createProgress(61, 25), 'impossible'],
    ['a final count 5 s after the timer', 65_000, createProgress(60, 150, true), null],
    ['a final count 1 ms later', 65_001, createProgress(60, 150, true), 'late'],
  ])('judges %s after 20 jumps in 10 s', (_, matchTimeMs, next, expected) => {
    expect(getProgressRefusal(createMatch(matchTimeMs), createProgress(10, 20), next)).toBe(expected);
  });

  it.each([null, -5000])('refuses a count at match time %s', (matchTimeMs) => {
    expect(getProgressRefusal(createMatch(matchTimeMs), INITIAL_PROGRESS, createProgress(0, 1))).toBe(
      'impossible',
    );
  });

  it('refuses small increases that add up to more than 6 jumps a second', () => {
    const previous = createProgress(59, 355);
    expect(getProgressRefusal(createMatch(60_000), previous, createProgress(60, 360))).toBeNull();
    expect(getProgressRefusal(createMatch(60_000), previous, createProgress(60, 361))).toBe('impossible');
  });

  it('accepts only its own repetition after a final count', () => {
    const previous = createProgress(20, 40, true);
    expect(getProgressRefusal(createMatch(30_000), previous, previous)).toBeNull();
    expect(getProgressRefusal(createMatch(30_000), previous, createProgress(30, 50))).toBe('outOfOrder');
  });

  it('lets a score fall, but not exceed its highest average', () => {
    const match = createMatch(10_000, 'fruit-slice');
    expect(getProgressRefusal(match, createProgress(9, 300), createProgress(10, 250))).toBeNull();
    expect(getProgressRefusal(match, createProgress(9, 300), createProgress(10, 5001))).toBe('impossible');
  });
});
