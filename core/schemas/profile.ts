import { z } from 'zod';

export const NICKNAME_LENGTH_RANGE = { minimum: 2, maximum: 20 } as const;
const BIRTH_YEAR_RANGE = { minimum: 1900, maximum: 2100 } as const;
export const HEIGHT_RANGE_CM = { minimum: 80, maximum: 230 } as const;
export const WEIGHT_RANGE_KG = { minimum: 15, maximum: 250 } as const;
export const DAILY_GOAL_RANGE_MIN = { minimum: 5, maximum: 180 } as const;
export const SCHOOL_GRADE_RANGE = { minimum: 1, maximum: 12 } as const;
export const DEFAULT_DAILY_GOAL_MIN = 20;
export const GENDERS = ['female', 'male', 'other'] as const;
const ADULT_AGE_YEARS = 18;

const avatarPartSchema = z.string().min(1).max(24);

export const avatarSchema = z.object({
  body: avatarPartSchema,
  skin: avatarPartSchema,
  hair: avatarPartSchema,
  outfit: avatarPartSchema,
  color: avatarPartSchema,
});

export const weightKgSchema = z.number().min(WEIGHT_RANGE_KG.minimum).max(WEIGHT_RANGE_KG.maximum);

/** The fields of `users/{uid}` that its owner writes. */
export const profileSchema = z.object({
  nickname: z.string().min(NICKNAME_LENGTH_RANGE.minimum).max(NICKNAME_LENGTH_RANGE.maximum),
  gender: z.enum(GENDERS),
  birthYear: z.int().min(BIRTH_YEAR_RANGE.minimum).max(BIRTH_YEAR_RANGE.maximum),
  heightCm: z.number().min(HEIGHT_RANGE_CM.minimum).max(HEIGHT_RANGE_CM.maximum),
  weightKg: weightKgSchema,
  dailyGoalMin: z.int().min(DAILY_GOAL_RANGE_MIN.minimum).max(DAILY_GOAL_RANGE_MIN.maximum),
  avatar: avatarSchema,
  schoolGrade: z.int().min(SCHOOL_GRADE_RANGE.minimum).max(SCHOOL_GRADE_RANGE.maximum).optional(),
  /** Keeps the user off public leaderboards and PK lists. */
  isHidden: z.boolean(),
  createdAt: z.iso.datetime(),
});

/** All of `users/{uid}`. Only the server writes `xp` and `level`, which are absent until it does. */
export const userDocumentSchema = profileSchema.extend({
  xp: z.int().min(0).default(0),
  level: z.int().min(1).default(1),
});

export type Gender = (typeof GENDERS)[number];
export type Avatar = z.infer<typeof avatarSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type UserDocument = z.infer<typeof userDocumentSchema>;

/** A renderer draws its first choice for a part whose id it does not know. */
export const DEFAULT_AVATAR: Avatar = {
  body: 'default',
  skin: 'default',
  hair: 'default',
  outfit: 'default',
  color: 'default',
};

/** Only the birth year is known, so the year of the 18th birthday still counts as a minor's. */
export function isMinor(birthYear: number, currentYear: number): boolean {
  return currentYear - birthYear <= ADULT_AGE_YEARS;
}

export type ProfileDetails = Omit<Profile, 'avatar' | 'isHidden' | 'createdAt'>;

export function createProfile(details: ProfileDetails, now: Date): Profile {
  return {
    ...details,
    avatar: DEFAULT_AVATAR,
    isHidden: isMinor(details.birthYear, now.getFullYear()),
    createdAt: now.toISOString(),
  };
}
