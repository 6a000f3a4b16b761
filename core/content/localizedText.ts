import { z } from 'zod';

import { normalizeText } from '@/core/input/normalizeText';

export interface LocalizedText {
  en: string;
  'zh-CN': string;
}

export function createLocalizedTextSchema(maxLength: number): z.ZodType<LocalizedText, LocalizedText> {
  const textSchema = z.string().overwrite(normalizeText).min(1).max(maxLength);
  return z.object({ en: textSchema, 'zh-CN': textSchema });
}
