import { DEFAULT_AVATAR, DEFAULT_DAILY_GOAL_MIN, type Profile } from '@/core/schemas/profile';

export function createTestProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    nickname: 'Tester',
    gender: 'other',
    birthYear: 1994,
    heightCm: 170,
    weightKg: 65,
    dailyGoalMin: DEFAULT_DAILY_GOAL_MIN,
    avatar: DEFAULT_AVATAR,
    isHidden: false,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}
