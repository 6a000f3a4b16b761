export const COLORS = {
  background: '#050507',
  card: '#101014',
  cardRaised: '#1b1b21',
  border: 'rgba(255,255,255,0.1)',
  borderStrong: 'rgba(255,255,255,0.2)',
  /** The unfilled part of a bar, ring or switch. */
  track: 'rgba(255,255,255,0.12)',
  text: '#ffffff',
  textSecondary: 'rgba(255,255,255,0.62)',
  textPlaceholder: 'rgba(255,255,255,0.48)',
  textInverse: '#050507',
  accent: '#ef4444',
  /** The accent under white text, where `accent` has too little contrast. */
  accentStrong: '#dc2626',
  /** Error text, which keeps its contrast on tinted cards. */
  danger: '#f87171',
  success: '#22c55e',
  secondPlayer: '#22d3ee',
  gold: '#d4a017',
  highlight: '#facc15',
  warning: '#f59e0b',
  scrim: 'rgba(0,0,0,0.6)',
  tabBar: 'rgba(16,16,20,0.86)',
} as const;

export type ColorName = keyof typeof COLORS;

/** Indexed by player index. */
export const PLAYER_COLORS = [COLORS.accent, COLORS.secondPlayer] as const;

/** Hues for the gradients of tiles and cards, and for list icons. */
export const TINTS = {
  red: COLORS.accent,
  orange: '#f97316',
  amber: COLORS.warning,
  yellow: COLORS.highlight,
  green: COLORS.success,
  teal: '#2dd4bf',
  cyan: COLORS.secondPlayer,
  blue: '#60a5fa',
  violet: '#a78bfa',
  pink: '#f472b6',
} as const;

export const CONFETTI_COLORS = Object.values(TINTS);

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { small: 12, control: 16, card: 20, sheet: 28, pill: 999 } as const;
export const LAYOUT = { gutter: 16, touchTarget: 44, buttonHeight: 54, maxContentWidth: 560 } as const;

/** Font family by weight; each weight of Inter is a separate asset. */
export const FONTS = { 500: 'Inter_500Medium', 800: 'Inter_800ExtraBold', 900: 'Inter_900Black' } as const;

export const TYPOGRAPHY = {
  display: { weight: 900, fontSize: 104, lineHeight: 114, letterSpacing: -3 },
  hero: { weight: 900, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  title: { weight: 900, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  number: { weight: 900, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { weight: 900, fontSize: 19, lineHeight: 25, letterSpacing: -0.2 },
  label: { weight: 800, fontSize: 16, lineHeight: 22 },
  labelSmall: { weight: 800, fontSize: 13, lineHeight: 18 },
  body: { weight: 500, fontSize: 15, lineHeight: 22 },
  caption: { weight: 500, fontSize: 13, lineHeight: 18 },
  overline: { weight: 800, fontSize: 11, lineHeight: 16, letterSpacing: 0.8, textTransform: 'uppercase' },
} as const;

/** `hexColor` is `#rrggbb` and `opacity` is in [0, 1]. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alphaByte = Math.round(opacity * 255);
  return hexColor + alphaByte.toString(16).padStart(2, '0');
}
