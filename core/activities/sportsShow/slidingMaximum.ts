/** Adds a sample and returns the largest value within the window. */
export type SlidingMaximum = (value: number, timestampMs: number) => number;

export function createSlidingMaximum(windowMs: number): SlidingMaximum {
  let samples: { value: number; timestampMs: number }[] = [];
  return (value, timestampMs) => {
    samples = samples.filter(
      (sample) => sample.value > value && timestampMs - sample.timestampMs <= windowMs,
    );
    samples.push({ value, timestampMs });
    return samples[0].value;
  };
}
