import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HomeTile } from '@/components/home/HomeTile';

export function FunSportsTile(): ReactElement {
  const navigation = useNavigation();
  return <HomeTile id="funSports" onPress={() => navigation.navigate('FunSports')} />;
}
