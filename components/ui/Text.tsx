import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { COLORS, type ColorName, FONTS, TYPOGRAPHY } from '@/constants/theme';

export type TextVariant = keyof typeof TYPOGRAPHY;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for `caption` and `overline`, otherwise `text`. */
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export const HAN_CHARACTER = /[\u3400-\u9fff]/;
const LARGE_FONT_SIZE = 24;

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactElement {
  const { weight, ...metrics } = TYPOGRAPHY[variant];
  const defaultColor = variant === 'caption' || variant === 'overline' ? 'textSecondary' : 'text';
  // Inter has no Han glyphs, and the fallback for a single-weight family is always regular.
  const hasHanText = [props.children]
    .flat()
    .some((part) => typeof part === 'string' && HAN_CHARACTER.test(part));
  const font: TextStyle = hasHanText ? { fontWeight: `${weight}` } : { fontFamily: FONTS[weight] };

  return (
    <NativeText
      maxFontSizeMultiplier={metrics.fontSize >= LARGE_FONT_SIZE ? 1.2 : 1.8}
      style={[metrics, font, { color: COLORS[color ?? defaultColor], textAlign: align }, style]}
      {...props}
    />
  );
}
