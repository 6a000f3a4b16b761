import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HomeTile } from '@/components/home/HomeTile';

export function SportsShowTile(): ReactElement {
  const navigation = useNavigation();
  return <HomeTile id="sportsShow" onPress={() => navigation.navigate('SportsShow')} />;
}
