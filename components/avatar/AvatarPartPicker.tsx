import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, LAYOUT, RADII, SPACING } from '@/constants/theme';
import { AVATAR_CATALOG, type AvatarChoices, type AvatarPart, serializeAvatar } from '@/core/avatar/catalog';
import { getAvatarStyle } from '@/overlays/avatar/getAvatarStyle';

import { AvatarThumbnail } from './AvatarThumbnail';

/** These parts are colours and are shown as swatches; the others are shown on the avatar. */
const SWATCH_TONES: Partial<Record<AvatarPart, 'skinTone' | 'hairTone' | 'outfitTone'>> = {
  skin: 'skinTone',
  hairColor: 'hairTone',
  color: 'outfitTone',
};

interface AvatarPartPickerProps {
  part: AvatarPart;
  choices: AvatarChoices;
  onChange(choices: AvatarChoices): void;
}

export function AvatarPartPicker({ part, choices, onChange }: AvatarPartPickerProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`avatar.parts.${part}`);
  const swatchTone = SWATCH_TONES[part];
  const ids = AVATAR_CATALOG[part];
  const columnCount = ids.length > 6 ? 4 : ids.length;

  return (
    <View style={styles.section}>
      <Text variant="overline">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {ids.map((id) => {
          const nextChoices = { ...choices, [part]: id };
          const avatar = serializeAvatar(nextChoices);
          const isSelected = choices[part] === id;
          return (
            <View key={id} style={[styles.cell, { width: `${99.99 / columnCount}%` }]}>
              <Touchable
                role="radio"
                aria-label={t(`avatar.choices.${part}.${id}`)}
                aria-checked={isSelected}
                onPress={() => onChange(nextChoices)}
                style={[styles.option, isSelected && styles.selected]}
              >
                {swatchTone ? (
                  <View
                    style={[styles.swatch, { backgroundColor: getAvatarStyle(avatar)[swatchTone].base }]}
                  />
                ) : part === 'hairStyle' ? (
                  <AvatarThumbnail avatar={avatar} size={60} />
                ) : (
                  <AvatarThumbnail avatar={avatar} size={104} crop="figure" />
                )}
              </Touchable>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { padding: 3 },
  option: {
    alignItems: 'center',
    backgroundColor: COLORS.cardRaised,
    borderColor: COLORS.cardRaised,
    borderRadius: RADII.control,
    borderWidth: 2,
    minHeight: LAYOUT.touchTarget,
    overflow: 'hidden',
    padding: SPACING.xs,
  },
  selected: { borderColor: COLORS.text },
  swatch: { alignSelf: 'stretch', borderRadius: RADII.control - 6, height: 36 },
});
