import { roundToDecimals } from '@/core/math/scalar';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
/** Stored as kilograms, centimetres and metres respectively. */
export type Quantity = 'weight' | 'length' | 'distance';
type UnitSymbol = 'kg' | 'lb' | 'cm' | 'in' | 'km' | 'mi';

export interface Unit {
  symbol: UnitSymbol;
  /** The size of this unit in the quantity's stored unit. */
  factor: number;
  decimalCount: number;
}

const UNITS: Record<Quantity, Record<UnitSystem, Unit>> = {
  weight: {
    metric: { symbol: 'kg', factor: 1, decimalCount: 1 },
    imperial: { symbol: 'lb', factor: 0.45359237, decimalCount: 1 },
  },
  length: {
    metric: { symbol: 'cm', factor: 1, decimalCount: 1 },
    imperial: { symbol: 'in', factor: 2.54, decimalCount: 1 },
  },
  distance: {
    metric: { symbol: 'km', factor: 1000, decimalCount: 2 },
    imperial: { symbol: 'mi', factor: 1609.344, decimalCount: 2 },
  },
};

export function getUnit(quantity: Quantity, unitSystem: UnitSystem): Unit {
  return UNITS[quantity][unitSystem];
}

export function toDisplayValue(storedValue: number, unit: Unit): number {
  return roundToDecimals(storedValue / unit.factor, unit.decimalCount);
}

/** The result is not rounded, so that it displays as entered. */
export function toStoredValue(displayValue: number, unit: Unit): number {
  return displayValue * unit.factor;
}
