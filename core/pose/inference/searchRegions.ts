import type { Framing } from '../types';
import type { HorizontalRange, ModelName, Roi } from './types';

export interface SearchRegion {
  model: ModelName;
  roi: Roi;
}

/** Every third search covers the whole range, which finds a body of ordinary size anywhere. */
const WHOLE_RANGE_PERIOD = 3;
const TILE_SIZE = 0.55;

/**
 * Returns step `searchIndex` of an endless scan of `range`. The detector looks for a face and misses
 * small and averted ones, so the scan also magnifies tiles and tries the landmark model directly.
 */
export function getSearchRegion(range: HorizontalRange, framing: Framing, searchIndex: number): SearchRegion {
  'worklet';
  const width = range.maxX - range.minX;
  const centerX = range.minX + width / 2;
  const wholeRange = { x: centerX, y: 0.5, size: Math.max(1, width), rotationRad: 0 };
  if (searchIndex % WHOLE_RANGE_PERIOD === 0) return { model: 'detector', roi: wholeRange };

  const regions: SearchRegion[] = [];
  if (framing === 'floor') {
    for (const rotationRad of [-Math.PI / 2, Math.PI / 2]) {
      regions.push({ model: 'detector', roi: { ...wholeRange, rotationRad } });
      regions.push({
        model: 'landmark',
        roi: { x: centerX, y: 0.65, size: Math.min(1.1, width), rotationRad },
      });
    }
  }
  regions.push({ model: 'landmark', roi: { x: centerX, y: 0.55, size: 1, rotationRad: 0 } });
  const sideTileCount = Math.max(0, Math.round(width / TILE_SIZE - 1));
  for (let tileIndex = 0; tileIndex <= 2 * sideTileCount; tileIndex++) {
    // Tiles overlap by half, and alternate outwards from the centre.
    const x = centerX + (Math.ceil(tileIndex / 2) * (tileIndex % 2 === 0 ? 1 : -1) * TILE_SIZE) / 2;
    regions.push({ model: 'landmark', roi: { x, y: 0.62, size: TILE_SIZE, rotationRad: 0 } });
    regions.push({ model: 'detector', roi: { x, y: 0.55, size: TILE_SIZE, rotationRad: 0 } });
  }
  return regions[(searchIndex - Math.ceil(searchIndex / WHOLE_RANGE_PERIOD)) % regions.length];
}
