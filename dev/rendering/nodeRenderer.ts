import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

import type { SkTypeface } from '@shopify/react-native-skia';

import type { Size } from '@/core/math/geometry';
import { createSkiaPainter } from '@/overlays/painter/skiaPainter';
import { createSkiaResources, type SkiaApi } from '@/overlays/painter/skiaResources';
import type { Painter } from '@/overlays/painter/types';

interface RenderedImage {
  /** RGBA, row by row. */
  pixels: Uint8Array;
  encodePng(): Uint8Array;
}

export type ImageRenderer = (
  size: Size,
  draw: (painter: Painter) => void,
  layerScale?: number,
) => RenderedImage;

const requireModule = createRequire(resolve('package.json'));

/** Runs the phone's Skia painter in Node, on CanvasKit's software rasteriser. */
export async function createNodeRenderer(): Promise<ImageRenderer> {
  const { JsiSkApi } = requireModule('@shopify/react-native-skia/lib/commonjs/skia/web');
  const skia: SkiaApi = JsiSkApi(await requireModule('canvaskit-wasm/bin/full/canvaskit.js')());
  const loadTypeface = (path: string): SkTypeface => {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(
      skia.Data.fromBytes(readFileSync(requireModule.resolve(path))),
    );
    if (!typeface) throw new Error(`${path} is not a font`);
    return typeface;
  };
  const resources = createSkiaResources(skia, {
    latin: loadTypeface('@expo-google-fonts/inter/900Black/Inter_900Black.ttf'),
    chinese: loadTypeface('./assets/generated/overlay-cjk.ttf'),
  });

  return ({ width, height }, draw, layerScale = 1) => {
    const surface = skia.Surface.Make(width, height);
    if (!surface) throw new Error(`Cannot allocate a surface of ${width} x ${height} pixels`);
    draw(createSkiaPainter(resources, surface.getCanvas(), layerScale));
    const image = surface.makeImageSnapshot();
    surface.dispose();
    return { pixels: image.readPixels() as Uint8Array, encodePng: () => image.encodeToBytes() };
  };
}
