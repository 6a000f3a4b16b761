import type { ReactElement } from 'react';

import { FitnessTile } from '@/components/fitness/FitnessTile';
import { FitnessTestTile } from '@/components/fitnessTest/FitnessTestTile';
import { FunSportsTile } from '@/components/funSports/FunSportsTile';
import { PartyTile } from '@/components/party/PartyTile';
import { RunningTile } from '@/components/running/RunningTile';
import { SportsShowTile } from '@/components/sportsShow/SportsShowTile';
import { Grid } from '@/components/ui/Grid';

import { GameTile } from './GameTile';
import { MazeChaseTile } from './MazeChaseTile';

export function HomeTiles(): ReactElement {
  return (
    <Grid fillsLastRow>
      <GameTile id="rope" activityId="rope" />
      <GameTile id="fruitSlice" activityId="fruit-slice" />
      <MazeChaseTile />
      <FunSportsTile />
      <SportsShowTile />
      <PartyTile />
      <FitnessTile />
      <RunningTile />
      <FitnessTestTile />
    </Grid>
  );
}
