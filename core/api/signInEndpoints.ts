import { z } from 'zod';

import { signInCodeSchema } from '@/core/auth/signInCode';
import { createTargetSchema } from '@/core/auth/signInTarget';

import { emptySchema, type EndpointTable } from './endpointDefinition';

const targetSchema = createTargetSchema();
const languageSchema = z.enum(['en', 'zh-CN']);

export type MessageLanguage = z.infer<typeof languageSchema>;

export const SIGN_IN_ENDPOINTS = {
  requestCode: {
    isPublic: true,
    input: z.object({ target: targetSchema, language: languageSchema.default('en') }),
    output: emptySchema,
  },
  verifyCode: {
    isPublic: true,
    input: z.object({ target: targetSchema, code: signInCodeSchema }),
    output: z.object({ customToken: z.string() }),
  },
} satisfies EndpointTable;
