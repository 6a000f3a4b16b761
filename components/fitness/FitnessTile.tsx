import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HomeTile } from '@/components/home/HomeTile';

export function FitnessTile(): ReactElement {
  const navigation = useNavigation();
  return <HomeTile id="fitness" onPress={() => navigation.navigate('Fitness')} />;
}
