import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Svg } from 'react-native-svg';

import type { VectorArt } from '@/types/vectorArt';

import { ArtPaths } from './ArtPaths';

interface ArtworkProps {
  art: VectorArt;
  size: number;
  style?: StyleProp<ViewStyle>;
}

export function Artwork({ art, size, style }: ArtworkProps): ReactElement {
  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <ArtPaths art={art} />
      </Svg>
    </View>
  );
}
