import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { VectorArt } from '@/types/vectorArt';

/** Must be rendered inside an `Svg`. */
export function ArtPaths({ art }: { art: VectorArt }): ReactElement[] {
  return art.map(({ path, fill = 'none', ...paint }, index) => (
    <Path key={index} d={path} fill={fill} strokeLinecap="round" strokeLinejoin="round" {...paint} />
  ));
}
