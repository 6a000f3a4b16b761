export const XP_PER_ACHIEVEMENT = 10;
const XP_PER_LEVEL = 100;
const SECONDS_PER_XP = 60;

export interface LevelProgress {
  xp: number;
  level: number;
  /** The total XP at which `level` starts. */
  levelStartXp: number;
  /** The total XP at which the next level starts. */
  nextLevelXp: number;
  /** The position of `xp` between the two, in [0, 1). */
  fraction: number;
}

/** `totalDurationSec` is the sum over all sessions, so their partial minutes add up. */
export function computeXp(totalDurationSec: number, achievementCount: number): number {
  return Math.floor(totalDurationSec / SECONDS_PER_XP) + achievementCount * XP_PER_ACHIEVEMENT;
}

/** The lowest level is 1, so it spans twice as much XP as the others. */
export function computeLevel(xp: number): number {
  return Math.max(1, Math.floor(xp / XP_PER_LEVEL));
}

export function getLevelProgress(xp: number): LevelProgress {
  const level = computeLevel(xp);
  const levelStartXp = level === 1 ? 0 : level * XP_PER_LEVEL;
  const nextLevelXp = (level + 1) * XP_PER_LEVEL;
  return {
    xp,
    level,
    levelStartXp,
    nextLevelXp,
    fraction: (xp - levelStartXp) / (nextLevelXp - levelStartXp),
  };
}
