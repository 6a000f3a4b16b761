import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { AvatarPartPicker } from '@/components/avatar/AvatarPartPicker';
import { AvatarPreview } from '@/components/avatar/AvatarPreview';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { parseAvatar, serializeAvatar } from '@/core/avatar/catalog';
import { createSeededAvatar } from '@/core/avatar/createSeededAvatar';
import { useAppearance } from '@/hooks/activity/useAppearance';
import { useUnsavedChangesGuard } from '@/hooks/ui/useUnsavedChangesGuard';
import { saveProfile } from '@/lib/db/profileStore';
import { showToast } from '@/lib/ui/toast';

const SECTION_PARTS = {
  body: ['body', 'skin'],
  hair: ['hairStyle', 'hairColor'],
  outfit: ['outfit', 'color'],
} as const;
type Section = keyof typeof SECTION_PARTS;
const SECTIONS = Object.keys(SECTION_PARTS) as Section[];
const SIDE_BY_SIDE_MAX_WINDOW_HEIGHT = 500;

export function AvatarScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height: windowHeight } = useWindowDimensions();
  const appearance = useAppearance();
  const [initialChoices] = useState(() => parseAvatar(appearance.avatar));
  const [choices, setChoices] = useState(initialChoices);
  const [section, setSection] = useState<Section>('body');
  const disableGuard = useUnsavedChangesGuard(JSON.stringify(choices) !== JSON.stringify(initialChoices));
  const avatar = serializeAvatar(choices);
  const isSideBySide = windowHeight <= SIDE_BY_SIDE_MAX_WINDOW_HEIGHT;

  const saveMutation = useMutation({
    mutationFn: () => saveProfile({ avatar }),
    onError: () => showToast(t('common.saveFailed'), 'error'),
    onSuccess() {
      disableGuard();
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={t('avatar.title')}
      isScrollable={false}
      contentStyle={isSideBySide && styles.sideBySide}
      headerRight={
        <IconButton
          icon="shuffle"
          label={t('avatar.shuffle')}
          onPress={() => setChoices(parseAvatar(createSeededAvatar(Date.now(), avatar)))}
        />
      }
      footer={
        <Button
          label={t('common.save')}
          isLoading={saveMutation.isPending}
          onPress={() => saveMutation.mutate()}
        />
      }
    >
      <AvatarPreview
        appearance={{ ...appearance, avatar }}
        height={Math.round(windowHeight * (isSideBySide ? 0.46 : 0.34))}
      />
      <ScrollView style={styles.options} contentContainerStyle={styles.optionsContent}>
        <SegmentedControl<Section>
          label={t('avatar.section')}
          options={SECTIONS.map((value) => ({ value, label: t(`avatar.sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
        {SECTION_PARTS[section].map((part) => (
          <AvatarPartPicker key={part} part={part} choices={choices} onChange={setChoices} />
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  options: { flex: 1 },
  optionsContent: { gap: SPACING.md },
});
