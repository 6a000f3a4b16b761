export function computeCalories(met: number, weightKg: number, durationSec: number): number {
  return (met * weightKg * durationSec) / 3600;
}
