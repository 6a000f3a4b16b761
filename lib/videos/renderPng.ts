import { File } from 'expo-file-system';

import type { Size } from '@/core/math/geometry';
import { getDatabase } from '@/lib/db/currentDatabase';
import { SKIA_RESOURCES_QUERY } from '@/lib/drawing/skiaResourcesQuery';
import { queryClient } from '@/lib/queryClient';
import { createSkiaPainter } from '@/overlays/painter/skiaPainter';
import type { Painter } from '@/overlays/painter/types';

import { getAccountDirectory } from './nativePaths';

/** Resolves to the image's URI, which is valid until the next call. `size` is in pixels. */
export async function renderPng({ width, height }: Size, draw: (painter: Painter) => void): Promise<string> {
  const resources = await queryClient.fetchQuery(SKIA_RESOURCES_QUERY);
  const surface = resources.skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot allocate an image of ${width} x ${height} pixels`);
  draw(createSkiaPainter(resources, surface.getCanvas(), 1));
  const file = new File(getAccountDirectory(getDatabase().userId), 'hopcade.png');
  file.create({ intermediates: true, overwrite: true });
  file.write(surface.makeImageSnapshot().encodeToBytes());
  surface.dispose();
  return file.uri;
}
