import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MoveSection } from '@/components/fitness/MoveSection';
import { RoutineSection } from '@/components/fitness/RoutineSection';
import { PlanSection } from '@/components/plans/PlanSection';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ScreenProps } from '@/types/navigation';

const SECTIONS = { moves: MoveSection, routines: RoutineSection, plans: PlanSection };
type SectionName = keyof typeof SECTIONS;
const SECTION_NAMES = Object.keys(SECTIONS) as SectionName[];

export function FitnessScreen({ route }: ScreenProps<{ section?: SectionName } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sectionName = SECTION_NAMES.find((name) => name === route.params?.section) ?? 'moves';
  const Section = SECTIONS[sectionName];

  return (
    <Screen
      title={t('fitness.title')}
      headerRight={
        <IconButton
          icon="add"
          label={t('fitness.builder.newTitle')}
          onPress={() => navigation.navigate('RoutineBuilder')}
        />
      }
    >
      <SegmentedControl
        label={t('fitness.sectionLabel')}
        options={SECTION_NAMES.map((value) => ({ value, label: t(`fitness.sections.${value}`) }))}
        value={sectionName}
        onChange={(section) => navigation.navigate('Fitness', { section })}
      />
      <Section />
    </Screen>
  );
}
