import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortCodeForm } from '@/components/compete/ShortCodeForm';
import { TeamDirectory } from '@/components/teams/TeamDirectory';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { MAX_SEARCH_TEXT_LENGTH, TEAM_CODE_FORMAT } from '@/core/teams/team';
import { useServerMutation } from '@/hooks/data/useServerMutation';
import { useTeamNavigation } from '@/hooks/teams/useTeamNavigation';

const SEARCH_DEBOUNCE_MS = 400;

export function FindTeamScreen(): ReactElement {
  const { t } = useTranslation();
  const { popToTeam } = useTeamNavigation();
  const [typedText, setTypedText] = useState('');
  const [searchText, setSearchText] = useState('');
  const { mutate, isPending, errorMessage } = useServerMutation('joinTeam', {
    feature: 'teams.invitation',
    isErrorInline: true,
    onSuccess: ({ teamId }) => popToTeam(teamId),
  });

  useEffect(() => {
    const timer = setTimeout(() => setSearchText(typedText.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typedText]);

  return (
    <Screen title={t('teams.find.title')}>
      <ShortCodeForm
        label={t('teams.code')}
        submitLabel={t('teams.join')}
        format={TEAM_CODE_FORMAT}
        isPending={isPending}
        errorMessage={errorMessage}
        onSubmit={(code) => mutate({ code })}
      />
      <TextField
        label={t('teams.find.search')}
        placeholder={t('teams.settings.name')}
        value={typedText}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        onChangeText={setTypedText}
      />
      <TeamDirectory searchText={searchText} onOpenTeam={popToTeam} />
    </Screen>
  );
}
