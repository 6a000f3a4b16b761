import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { TYPOGRAPHY } from '@/constants/theme';
import { computeSum } from '@/core/math/scalar';

import { HAN_CHARACTER, Text, type TextProps, type TextVariant } from './Text';

interface FittedTextProps extends Pick<TextProps, 'color' | 'align' | 'testID'> {
  variant: TextVariant;
  text: string;
  /** Follows `text` as a caption. */
  unit?: string;
}

/** In font sizes, for Inter's heavy digits and capitals. */
function estimateWidth(text: string): number {
  return computeSum(
    [...text].map((character) => {
      if (HAN_CHARACTER.test(character)) return 1.05;
      return /[\s.,:]/.test(character) ? 0.36 : 0.72;
    }),
  );
}

/** One line that shrinks to its column's width. Browsers ignore `adjustsFontSizeToFit`, so the size is estimated. */
export function FittedText({ variant, text, unit, ...props }: FittedTextProps): ReactElement {
  const [lineWidth, setLineWidth] = useState(0);
  const typography: { fontSize: number; letterSpacing?: number } = TYPOGRAPHY[variant];
  const fixedWidth =
    Math.max(0, typography.letterSpacing ?? 0) * text.length +
    (unit ? estimateWidth(unit) * TYPOGRAPHY.caption.fontSize : 0);
  const fittingSize = lineWidth > fixedWidth ? (lineWidth - fixedWidth) / estimateWidth(text) : Infinity;

  return (
    <Text
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      onLayout={({ nativeEvent }) => setLineWidth(nativeEvent.layout.width)}
      style={[styles.line, { fontSize: Math.min(typography.fontSize, fittingSize) }]}
      {...props}
    >
      {text}
      {unit ? <Text variant="caption"> {unit}</Text> : null}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch' },
});
