import { z } from 'zod';

import { roundToDecimals } from '@/core/math/scalar';
import { HEIGHT_RANGE_CM } from '@/core/schemas/profile';
import { getUnit, toDisplayValue, toStoredValue, type UnitSystem } from '@/core/units/units';

import { createNumberField, createQuantityField, type Translate } from './fieldSchemas';

const INCHES_PER_FOOT = 12;
const CENTIMETER = getUnit('length', 'metric');
const INCH = getUnit('length', 'imperial');

/** The metric form shows `centimeters`, and the imperial form the other two. */
export interface HeightText {
  centimeters: string;
  feet: string;
  inches: string;
}

export function formatHeightText(heightCm: number | undefined): HeightText {
  if (heightCm === undefined) return { centimeters: '', feet: '', inches: '' };
  const totalInches = toDisplayValue(heightCm, INCH);
  return {
    centimeters: String(toDisplayValue(heightCm, CENTIMETER)),
    feet: String(Math.floor(totalInches / INCHES_PER_FOOT)),
    inches: String(roundToDecimals(totalInches % INCHES_PER_FOOT, INCH.decimalCount)),
  };
}

/** Parses a height to centimetres. Unchanged text yields `initialCm` itself. */
export function createHeightField(
  unitSystem: UnitSystem,
  initialCm: number | undefined,
  translate: Translate,
): z.ZodType<number, HeightText> {
  const textSchema = z.object({ centimeters: z.string(), feet: z.string(), inches: z.string() });
  if (unitSystem === 'metric') {
    const centimeters = createQuantityField(
      { range: HEIGHT_RANGE_CM, unit: CENTIMETER, initialValue: initialCm },
      translate,
    );
    return textSchema.extend({ centimeters }).transform((height) => height.centimeters);
  }
  return textSchema
    .extend({
      feet: createNumberField({ minimum: 2, maximum: 7, isInteger: true }, translate),
      inches: z
        .string()
        .transform((text) => text.trim() || '0')
        .pipe(createNumberField({ minimum: 0, maximum: 11.9 }, translate)),
    })
    .transform(({ feet, inches }, context) => {
      const totalInches = roundToDecimals(feet * INCHES_PER_FOOT + inches, INCH.decimalCount);
      if (initialCm !== undefined && toDisplayValue(initialCm, INCH) === totalInches) return initialCm;
      const heightCm = toStoredValue(totalInches, INCH);
      if (heightCm < HEIGHT_RANGE_CM.minimum || heightCm > HEIGHT_RANGE_CM.maximum) {
        context.addIssue({
          code: 'custom',
          path: ['feet'],
          message: translate('profile.input.imperialHeight', {}),
        });
      }
      return heightCm;
    });
}
