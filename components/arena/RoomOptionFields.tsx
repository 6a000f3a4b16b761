import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LabeledControl } from '@/components/profile/LabeledControl';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OptionPicker } from '@/components/ui/OptionPicker';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { TINTS } from '@/constants/theme';
import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import {
  ARENA_ACTIVITY_IDS,
  MAX_PLAYER_COUNT,
  MIN_PLAYER_COUNT,
  ROOM_VISIBILITIES,
  type RoomOptions,
} from '@/core/arena/room';
import { TIMED_TARGETS_SEC } from '@/core/schemas/session';

interface RoomOptionFieldsProps {
  options: RoomOptions;
  onChange(changes: Partial<RoomOptions>): void;
}

export function RoomOptionFields({ options, onChange }: RoomOptionFieldsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <ListGroup>
        <OptionPicker
          variant="row"
          icon="game-controller"
          tint={TINTS.red}
          label={t('arena.create.activity')}
          options={ARENA_ACTIVITY_IDS.map((value) => ({
            value,
            label: t(`${ACTIVITY_DEFINITIONS[value].textKey}.title`),
          }))}
          value={options.activity}
          onChange={(activity) => onChange({ activity })}
        />
        <ListRow
          icon="people"
          tint={TINTS.cyan}
          title={t('arena.create.maxPlayers')}
          trailing={
            <Stepper
              label={t('arena.create.maxPlayers')}
              value={options.maxPlayers}
              minimum={MIN_PLAYER_COUNT}
              maximum={MAX_PLAYER_COUNT}
              onChange={(maxPlayers) => onChange({ maxPlayers })}
            />
          }
        />
      </ListGroup>
      <LabeledControl label={t('arena.create.duration')}>
        <SegmentedControl
          label={t('arena.create.duration')}
          options={TIMED_TARGETS_SEC.map((value) => ({ value, label: t('common.seconds', { value }) }))}
          value={options.durationSec}
          onChange={(durationSec) => onChange({ durationSec })}
        />
      </LabeledControl>
      <LabeledControl label={t('arena.create.visibility')}>
        <SegmentedControl
          label={t('arena.create.visibility')}
          options={ROOM_VISIBILITIES.map((value) => ({ value, label: t(`arena.visibilities.${value}`) }))}
          value={options.visibility}
          onChange={(visibility) => onChange({ visibility })}
        />
        <Text variant="caption">{t(`arena.create.visibilityHints.${options.visibility}`)}</Text>
      </LabeledControl>
    </>
  );
}
