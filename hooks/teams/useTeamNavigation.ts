import { StackActions, useNavigation } from '@react-navigation/native';

interface TeamNavigation {
  openTeamList(): void;
  /** Returns to the team's screen if the stack has one, and otherwise replaces the current screen. */
  popToTeam(teamId: string): void;
}

/** Both actions do nothing once the user has left the screen, since they follow server replies. */
export function useTeamNavigation(): TeamNavigation {
  const navigation = useNavigation();
  return {
    openTeamList() {
      if (!navigation.isFocused()) return;
      navigation.navigate('Tabs', { screen: 'Compete', params: { segment: 'teams' } }, { pop: true });
    },
    popToTeam(teamId) {
      if (navigation.isFocused()) navigation.dispatch(StackActions.popTo('Team', { teamId }));
    },
  };
}
