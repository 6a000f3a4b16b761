import { toDisplayValue } from '@/core/units/units';
import { useUnit } from '@/hooks/settings/useUnit';

/** Returns a formatter of signed changes, such as "−0.4 kg". A change that rounds to zero has no sign. */
export function useWeightChangeFormat(): (changeKg: number) => string {
  const { unit, formatValue } = useUnit('weight');
  return (changeKg) => {
    const magnitudeKg = Math.abs(changeKg);
    if (toDisplayValue(magnitudeKg, unit) === 0) return formatValue(0);
    return (changeKg > 0 ? '+' : '−') + formatValue(magnitudeKg);
  };
}
