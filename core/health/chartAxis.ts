export const AXIS_SECTION_COUNT = 4;
const STEP_MANTISSAS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

export interface ChartAxis {
  start: number;
  step: number;
}

/** Returns the smallest round, whole step with which the axis covers `minimum` to `maximum`. */
export function createChartAxis(minimum: number, maximum: number): ChartAxis {
  const start = Math.floor(minimum);
  const minimumStep = Math.max(1, (maximum - start) / AXIS_SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const steps = STEP_MANTISSAS.map((mantissa) => mantissa * magnitude);
  return { start, step: Math.min(...steps.filter((step) => Number.isInteger(step) && step >= minimumStep)) };
}
