import { computeSum } from '@/core/math/scalar';

/** Each row holds the predictors and then the observed value. Returns one coefficient per predictor. */
export function fitLeastSquares(rows: readonly (readonly number[])[]): number[] {
  if (rows[0].length === 1) return [];
  // Gram–Schmidt: remove the first predictor from the other columns, and fit their residuals.
  const [squaredNorm, ...products] = rows[0].map((_, index) =>
    computeSum(rows.map((row) => row[0] * row[index])),
  );
  const slopes = products.map((product) => product / (squaredNorm || 1));
  const coefficients = fitLeastSquares(
    rows.map(([first, ...others]) => others.map((value, index) => value - slopes[index] * first)),
  );
  const explainedSlope = computeSum(coefficients.map((coefficient, index) => coefficient * slopes[index]));
  return [slopes[coefficients.length] - explainedSlope, ...coefficients];
}
