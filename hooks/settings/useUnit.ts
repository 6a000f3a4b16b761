import { useTranslation } from 'react-i18next';

import { getUnit, toDisplayValue, type Quantity, type Unit } from '@/core/units/units';

import { usePreferences } from './usePreferences';

interface LocalizedUnit {
  unit: Unit;
  label: string;
  /** Formats a stored value, such as 65.5 as "144.4 lb". */
  formatValue(storedValue: number): string;
}

/** Returns the unit of `quantity` under the unit setting. */
export function useUnit(quantity: Quantity): LocalizedUnit {
  const { t } = useTranslation();
  const unit = getUnit(quantity, usePreferences().units);
  const label = t(`profile.units.${unit.symbol}`);
  return { unit, label, formatValue: (storedValue) => `${toDisplayValue(storedValue, unit)} ${label}` };
}
