import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DemonstrationPlayer } from '@/components/fitness/DemonstrationPlayer';
import { DemonstrationThumbnail } from '@/components/fitness/DemonstrationThumbnail';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { findNorm } from '@/core/fitnessTest/findNorm';
import { getTestSubject } from '@/core/fitnessTest/grading';
import { ITEM_DEMONSTRATIONS } from '@/core/fitnessTest/itemDemonstrations';
import { TEST_ITEMS, type TestItem } from '@/core/schemas/fitnessTest';
import { useTestFormat } from '@/hooks/fitnessTest/useTestFormat';
import { useProfile } from '@/hooks/profile/useProfile';
import { useToday } from '@/hooks/time/useToday';

/** The four items; each opens its demonstration. */
export function TestItemList(): ReactElement {
  const { t } = useTranslation();
  const { formatValue } = useTestFormat();
  const subject = getTestSubject(useProfile(), useToday());
  const [openItem, setOpenItem] = useState<TestItem | null>(null);

  function describeItem(item: TestItem): string {
    const { thresholds, isEstimate } = findNorm(item, subject);
    const target = t(isEstimate ? 'fitnessTest.intro.estimatedTarget' : 'fitnessTest.intro.target', {
      value: formatValue(item, thresholds[0]),
    });
    return `${t(`fitnessTest.items.${item}.format`)} · ${target}`;
  }

  return (
    <>
      <ListGroup>
        {TEST_ITEMS.map((item) => (
          <ListRow
            key={item}
            leading={<DemonstrationThumbnail demonstration={ITEM_DEMONSTRATIONS[item]} size={52} />}
            title={t(`fitnessTest.items.${item}.title`)}
            subtitle={describeItem(item)}
            onPress={() => setOpenItem(item)}
          />
        ))}
      </ListGroup>
      {openItem && (
        <Sheet isVisible title={t(`fitnessTest.items.${openItem}.title`)} onClose={() => setOpenItem(null)}>
          <DemonstrationPlayer
            demonstration={ITEM_DEMONSTRATIONS[openItem]}
            label={t(`fitnessTest.items.${openItem}.title`)}
          />
          <Text>{t(`fitnessTest.items.${openItem}.instructions`)}</Text>
        </Sheet>
      )}
    </>
  );
}
