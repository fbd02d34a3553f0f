/** The design tokens of LOOK.md. */
export const COLORS = {
  background: '#FFF9F2',
  card: '#FFFFFF',
  border: '#F0E6DA',
  borderStrong: '#DCCDBB',
  coral: '#FF6B4A',
  coralSoft: '#FFE8E1',
  tealSoft: '#DDF6F3',
  goldSoft: '#FFF1C9',
  neutralSoft: '#F6EFE6',
  star: '#C77F00',
  backdrop: 'rgba(45, 32, 22, 0.45)',
} as const;

/** Each has a contrast of 4.5 or more on the page, on cards and on the soft fill of its tone. */
export const TEXT_COLORS = {
  body: '#2D2016',
  muted: '#75675A',
  coral: '#C2381A',
  teal: '#0F766E',
  gold: '#7A5600',
  inverse: '#FFFFFF',
} as const;

export type TextColor = keyof typeof TEXT_COLORS;

/** The soft fill behind each text colour. */
export const TONE_FILLS = {
  coral: COLORS.coralSoft,
  teal: COLORS.tealSoft,
  gold: COLORS.goldSoft,
  muted: COLORS.neutralSoft,
} as const;

export type Tone = keyof typeof TONE_FILLS;

export const MODE_TONES = { quick: 'coral', thorough: 'teal' } as const;

export const TILE_COLORS = {
  sand: '#FBE7CF',
  lavender: '#E9E3F8',
  peach: '#FFE1D6',
  butter: '#FFF0C9',
  blue: '#DFECF8',
  lemon: '#FFF6C4',
  mint: '#DDF6F3',
  sky: '#D8F0FC',
  mauve: '#ECE6EF',
  apricot: '#FFE6CC',
  green: '#DFF3D6',
  pink: '#FCE0EC',
} as const;

export const CORAL_GRADIENT = ['#FF8462', '#FFA463'] as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { md: 16, lg: 22, hero: 36, pill: 999 } as const;
export const SHADOW = '0 4px 12px rgba(58, 42, 26, 0.07)';
export const PRESSED_STYLE = { opacity: 0.8, transform: [{ scale: 0.98 }] };

/** One family per weight: Android drops a runtime-loaded font when fontWeight is 700 or more. */
export const FONT_FAMILIES = {
  medium: 'ZenMaruGothic-Medium',
  bold: 'ZenMaruGothic-Bold',
} as const;

export const TEXT_SIZES = {
  xs: { fontSize: 12, lineHeight: 18 },
  sm: { fontSize: 14, lineHeight: 22 },
  md: { fontSize: 16, lineHeight: 25 },
  lg: { fontSize: 18, lineHeight: 26 },
  xl: { fontSize: 22, lineHeight: 32 },
  xxl: { fontSize: 28, lineHeight: 40 },
} as const;

export type TextSize = keyof typeof TEXT_SIZES;

export const CARD_STYLE = {
  backgroundColor: COLORS.card,
  borderRadius: RADII.lg,
  boxShadow: SHADOW,
} as const;
