import { z } from 'zod';

import { GENDERS, profileSchema } from './profile';

/** In the order in which they are taken. */
export const TEST_ITEMS = ['rope', 'sit-up', 'long-jump', 'sit-and-reach'] as const;
/** Best first. */
export const GRADES = ['A', 'B', 'C', 'D'] as const;
const NORM_SOURCES = ['chinaStudents', 'chinaAdults', 'fitnessTesting', 'japanDerived'] as const;

const valueSchema = z.number().min(-1000).max(1000);

/** The person whom a test is graded for, as they were on its day. */
export const testSubjectSchema = z.object({
  gender: z.enum(GENDERS),
  ageYears: z.int().min(0).max(300),
  schoolGrade: profileSchema.shape.schoolGrade,
});

const normSchema = z.object({
  /** The lowest values for the grades A, B and C. */
  thresholds: z.array(valueSchema).length(3),
  sources: z.array(z.enum(NORM_SOURCES)).min(1).max(2),
  /** True when no published row applies to the subject. */
  isEstimate: z.boolean(),
});

const itemResultSchema = z.object({
  item: z.enum(TEST_ITEMS),
  value: valueSchema,
  unit: z.enum(['count', 'cm']),
  grade: z.enum(GRADES),
  norm: normSchema,
});

export const fitnessTestSchema = z.object({
  /** Also the id of the test's session. */
  id: z.uuid(),
  takenAt: z.iso.datetime(),
  localDate: z.iso.date(),
  subject: testSubjectSchema,
  /** Skipped and unmeasured items are absent. */
  items: z
    .array(itemResultSchema)
    .min(1)
    .refine((items) => new Set(items.map(({ item }) => item)).size === items.length),
  overallGrade: z.enum(GRADES),
});

export type TestItem = (typeof TEST_ITEMS)[number];
export type Grade = (typeof GRADES)[number];
export type NormSource = (typeof NORM_SOURCES)[number];
export type TestSubject = z.infer<typeof testSubjectSchema>;
export type Norm = z.infer<typeof normSchema>;
export type ItemResult = z.infer<typeof itemResultSchema>;
export type FitnessTest = z.infer<typeof fitnessTestSchema>;
