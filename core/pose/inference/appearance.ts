import type { Point } from '@/core/math/geometry';

import { MODEL_INPUTS } from './models';

const SAMPLE_FRACTIONS = [0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8];
/** The index in an appearance at which the thighs' colour follows the torso's. */
export const THIGH_COLOR_OFFSET = 3;

/** Added to each channel, because the ratio of two nearly black values is noise. */
const BLACK_LEVEL = 0.1;
/** Natural logarithms: 2.5 times the exposure, or channel gains that deviate by about 20%. */
const MAX_LOG_GAIN = 0.9;
const MAX_LOG_GAIN_DEVIATION = 0.2;

/** Returns the mean RGB of the landmark model's input along `segments`, which are in crop pixels. */
export function sampleMeanColor(input: Float32Array, segments: [Point, Point][]): number[] {
  'worklet';
  const { sizePx } = MODEL_INPUTS.landmark;
  const toPixelIndex = (value: number): number => Math.min(sizePx - 1, Math.max(0, Math.floor(value)));
  const sampleCount = segments.length * SAMPLE_FRACTIONS.length;
  const color = [0, 0, 0];
  for (const [start, end] of segments) {
    for (const fraction of SAMPLE_FRACTIONS) {
      const column = toPixelIndex(start.x + (end.x - start.x) * fraction);
      const row = toPixelIndex(start.y + (end.y - start.y) * fraction);
      for (let channel = 0; channel < 3; channel++) {
        color[channel] += input[(row * sizePx + column) * 3 + channel] / sampleCount;
      }
    }
  }
  return color;
}

/** Returns the mean absolute difference per channel, in [0, 1]. */
export function getAppearanceDistance(first: number[], second: number[]): number {
  'worklet';
  return first.reduce((total, value, index) => total + Math.abs(value - second[index]), 0) / first.length;
}

/**
 * Returns whether a change of light can explain the difference between two appearances. Exposure scales all
 * channels of all garments by one factor, and white balance spreads those factors only a little.
 */
export function isIlluminationChange(first: number[], second: number[]): boolean {
  'worklet';
  const logGains = first.map((value, index) =>
    Math.log((second[index] + BLACK_LEVEL) / (value + BLACK_LEVEL)),
  );
  const mean = logGains.reduce((total, logGain) => total + logGain, 0) / logGains.length;
  const variance = logGains.reduce((total, logGain) => total + (logGain - mean) ** 2, 0) / logGains.length;
  return Math.hypot(mean / MAX_LOG_GAIN, Math.sqrt(variance) / MAX_LOG_GAIN_DEVIATION) <= 1;
}
