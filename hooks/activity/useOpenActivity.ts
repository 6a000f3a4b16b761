import { useNavigation } from '@react-navigation/native';

import type { ActivityId } from '@/core/activities/ids';

/** These activities need a stage, a routine or a pedometer, which their own screens supply. */
export const SEPARATE_ROUTE_NAMES: Partial<
  Record<ActivityId, 'Party' | 'Fitness' | 'FitnessTest' | 'OutdoorRun'>
> = {
  party: 'Party',
  workout: 'Fitness',
  'fitness-test': 'FitnessTest',
  'outdoor-run': 'OutdoorRun',
};

export function useOpenActivity(): (activityId: ActivityId) => void {
  const navigation = useNavigation();
  return (activityId) => {
    const routeName = SEPARATE_ROUTE_NAMES[activityId];
    if (routeName) navigation.navigate(routeName);
    else navigation.navigate('Activity', { activityId });
  };
}
