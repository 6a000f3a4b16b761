export interface Tone {
  base: string;
  shade: string;
}

export const SKIN_TONES = {
  sand: { base: '#f5c396', shade: '#dfa372' },
  ivory: { base: '#fde0cb', shade: '#ecbfa3' },
  honey: { base: '#e3a869', shade: '#c88b4e' },
  bronze: { base: '#c58550', shade: '#a86b3b' },
  umber: { base: '#9c623a', shade: '#804c2a' },
  ebony: { base: '#74472c', shade: '#5b3520' },
} satisfies Record<string, Tone>;

export const HAIR_TONES = {
  brown: { base: '#6b3f24', shade: '#4e2c18' },
  black: { base: '#3f3d50', shade: '#312f3f' },
  blond: { base: '#f2c75c', shade: '#d3a238' },
  ginger: { base: '#dd6528', shade: '#b44a17' },
  silver: { base: '#d9dee8', shade: '#a9b1c2' },
  purple: { base: '#9061f0', shade: '#6d3fd1' },
} satisfies Record<string, Tone>;

export const OUTFIT_TONES = {
  red: { base: '#ef4444', shade: '#c42b2f' },
  orange: { base: '#fb8a2e', shade: '#d96512' },
  yellow: { base: '#facc15', shade: '#d6a00a' },
  green: { base: '#22c55e', shade: '#15964a' },
  cyan: { base: '#22d3ee', shade: '#0e9fbd' },
  blue: { base: '#3b82f6', shade: '#255fd0' },
  violet: { base: '#9b6cf8', shade: '#7545dc' },
  pink: { base: '#f672b6', shade: '#d64896' },
} satisfies Record<string, Tone>;

export const DARK_FABRIC_TONE: Tone = { base: '#34426b', shade: '#263154' };
export const WHITE_FABRIC_TONE: Tone = { base: '#f8fafc', shade: '#d3dae6' };
