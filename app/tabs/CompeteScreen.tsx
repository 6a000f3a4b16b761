import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { COMPETE_SEGMENTS } from '@/components/compete/competeSegments';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsShortScreen } from '@/hooks/ui/useIsShortScreen';
import type { ScreenProps } from '@/types/navigation';

type CompeteParams = { segment?: string } | undefined;

const SEGMENT_KEYS = Object.keys(COMPETE_SEGMENTS);

export function CompeteScreen({ route }: ScreenProps<CompeteParams>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<{ Compete: CompeteParams }>>();
  const selectedKey = SEGMENT_KEYS.find((key) => key === route.params?.segment) ?? SEGMENT_KEYS[0];
  const Segment = COMPETE_SEGMENTS[selectedKey];
  const hasTitle = !useIsShortScreen();

  return (
    <Screen title={hasTitle ? t('common.tabs.compete') : undefined} isScrollable={false}>
      <SegmentedControl
        label={t('common.tabs.compete')}
        options={SEGMENT_KEYS.map((key) => ({ value: key, label: t(`compete.segments.${key}`) }))}
        value={selectedKey}
        onChange={(segment) => navigation.setParams({ segment })}
      />
      <Segment />
    </Screen>
  );
}
