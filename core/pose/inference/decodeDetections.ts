import { MODEL_INPUTS, toProbability } from './models';
import { createBodyRoi, getRoiOffset, projectFromRoi } from './roi';
import type { Detection, Roi } from './types';

const ANCHOR_GRIDS = [
  { cellsPerSide: 28, anchorsPerCell: 2 },
  { cellsPerSide: 14, anchorsPerCell: 2 },
  { cellsPerSide: 7, anchorsPerCell: 6 },
];

/** Each anchor has a face box and four points, in crop pixels from the centre of its cell. */
const VALUES_PER_ANCHOR = 12;
const HIP_CENTER_OFFSET = 4;
const BODY_TOP_OFFSET = 6;

/** A probability of 0.38. The landmark model rejects the false positives. */
const MIN_SCORE_LOGIT = -0.5;
const MAX_DUPLICATE_OFFSET = 0.15;

/** Decodes the detector's `outputs` for a crop of `roi` into one detection per person, best first. */
export function decodeDetections(outputs: Float32Array[], roi: Roi): Detection[] {
  'worklet';
  const [regressions, logits] = outputs;
  const { sizePx } = MODEL_INPUTS.detector;
  const detections: Detection[] = [];
  let anchorIndex = 0;
  ANCHOR_GRIDS.forEach(({ cellsPerSide, anchorsPerCell }) => {
    const anchorCount = cellsPerSide * cellsPerSide * anchorsPerCell;
    for (let gridIndex = 0; gridIndex < anchorCount; gridIndex++, anchorIndex++) {
      if (logits[anchorIndex] < MIN_SCORE_LOGIT) continue;
      const cellIndex = Math.floor(gridIndex / anchorsPerCell);
      const cellX = ((cellIndex % cellsPerSide) + 0.5) / cellsPerSide;
      const cellY = (Math.floor(cellIndex / cellsPerSide) + 0.5) / cellsPerSide;
      const [hipCenter, top] = [HIP_CENTER_OFFSET, BODY_TOP_OFFSET].map((offset) => {
        const index = anchorIndex * VALUES_PER_ANCHOR + offset;
        return projectFromRoi(
          roi,
          cellX + regressions[index] / sizePx,
          cellY + regressions[index + 1] / sizePx,
        );
      });
      detections.push({ roi: createBodyRoi(hipCenter, top), confidence: toProbability(logits[anchorIndex]) });
    }
  });

  return detections
    .sort((first, second) => second.confidence - first.confidence)
    .reduce<Detection[]>((distinctDetections, detection) => {
      const isDuplicate = distinctDetections.some(
        (other) => getRoiOffset(other.roi, detection.roi) < MAX_DUPLICATE_OFFSET,
      );
      return isDuplicate ? distinctDetections : distinctDetections.concat(detection);
    }, []);
}
