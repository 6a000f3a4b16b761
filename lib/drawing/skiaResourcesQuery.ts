import { Inter_900Black } from '@expo-google-fonts/inter/900Black';
import { Skia, type SkTypeface } from '@shopify/react-native-skia';
import { queryOptions } from '@tanstack/react-query';
import { Asset } from 'expo-asset';

import chineseFont from '@/assets/generated/overlay-cjk.ttf';
import { createSkiaResources, type SkiaResources } from '@/overlays/painter/skiaResources';

async function loadTypeface(moduleId: number): Promise<SkTypeface> {
  const { localUri, uri, name } = await Asset.fromModule(moduleId).downloadAsync();
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(await Skia.Data.fromURI(localUri ?? uri));
  if (!typeface) throw new Error(`Font asset ${name} cannot be decoded`);
  return typeface;
}

async function loadResources(): Promise<SkiaResources> {
  const [latin, chinese] = await Promise.all([loadTypeface(Inter_900Black), loadTypeface(chineseFont)]);
  return createSkiaResources(Skia, { latin, chinese });
}

/** The app's one set of Skia fonts and caches. */
export const SKIA_RESOURCES_QUERY = queryOptions({
  queryKey: ['skiaResources'],
  queryFn: loadResources,
  staleTime: 'static',
  gcTime: Infinity,
});
