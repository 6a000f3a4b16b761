import { useNavigation } from '@react-navigation/native';

/** These activities need a stage, a routine or a pedometer, which their own screens supply. */
export const SEPARATE_ROUTE_NAMES = {
  party: 'Party',
  workout: 'Fitness',
  'fitness-test': 'FitnessTest',
  'outdoor-run': 'OutdoorRun',
};

export function useOpenActivity() {
  const navigation = useNavigation();
  return (activityId) => {
    const routeName = SEPARATE_ROUTE_NAMES[activityId];
    if (routeName) navigation.navigate(routeName);
    else navigation.navigate('Activity', { activityId });
  };
}
