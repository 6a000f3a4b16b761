import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import * as tileArt from '@/assets/art/homeTiles';
import { Tile } from '@/components/ui/Tile';
import { TINTS } from '@/constants/theme';

const TILE_STYLES = {
  rope: { tint: TINTS.red, art: tileArt.ROPE_TILE_ART },
  fruitSlice: { tint: TINTS.green, art: tileArt.FRUIT_SLICE_TILE_ART },
  mazeChase: { tint: TINTS.cyan, art: tileArt.MAZE_CHASE_TILE_ART },
  funSports: { tint: TINTS.amber, art: tileArt.FUN_SPORTS_TILE_ART },
  sportsShow: { tint: TINTS.blue, art: tileArt.SPORTS_SHOW_TILE_ART },
  party: { tint: TINTS.yellow, art: tileArt.PARTY_TILE_ART },
  fitness: { tint: TINTS.violet, art: tileArt.FITNESS_TILE_ART },
  running: { tint: TINTS.orange, art: tileArt.RUNNING_TILE_ART },
  fitnessTest: { tint: TINTS.pink, art: tileArt.FITNESS_TEST_TILE_ART },
};

export type HomeTileId = keyof typeof TILE_STYLES;

interface HomeTileProps {
  id: HomeTileId;
  /** The user's result, which replaces the tile's tagline. */
  summary?: string;
  onPress(): void;
}

export function HomeTile({ id, summary, onPress }: HomeTileProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Tile
      title={t(`home.tiles.${id}.title`)}
      subtitle={summary ?? t(`home.tiles.${id}.tagline`)}
      onPress={onPress}
      testID={`tile-${id}`}
      {...TILE_STYLES[id]}
    />
  );
}
