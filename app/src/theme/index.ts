import type { BillCategory } from '@wallet/core/contract';
import type { TextStyle } from 'react-native';

export const colors = {
  page: '#050816',
  card: '#0B1020',
  raised: '#111827',
  line: '#1F2937',
  outline: '#4B5563',
  text: '#F9FAFB',
  muted: '#9CA3AF',
  link: '#93C5FD',
  pill: '#BFDBFE',
  action: '#2563EB',
  positive: '#22C55E',
  negative: '#F97373',
  warning: '#F59E0B',
  electric: '#FBBF24',
  water: '#38BDF8',
  gas: '#FB923C',
  cable: '#A78BFA',
  /** The far corner of the card's face, whose near one is `action`. */
  deep: '#1E2A5A',
  scrim: 'rgba(0, 0, 0, 0.66)',
} as const;

/** Receipts are printed, so they are dark on white. */
export const paperColors = { ink: '#111827', muted: '#4B5563', line: '#D1D5DB' } as const;

export type Tone = 'text' | 'muted' | 'link' | 'pill' | 'positive' | 'negative' | 'warning';

/** The colour of an icon: a tone, or a bill's category. */
export type Tint = Tone | BillCategory;

/** A colour at 12%, as the ground of its icon. */
export function washOf(tint: Tint): string {
  return `${colors[tint]}1F`;
}

export const space = { xs: 4, sm: 8, md: 12, card: 14, gutter: 16, lg: 24 } as const;
export const radius = { input: 10, card: 14, sheet: 22, pill: 999 } as const;
export const FADE_MS = 200;
export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 480;
export const opacity = { pressed: 0.65, disabled: 0.45 } as const;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

export const typography = {
  hero: { fontFamily: fonts.heavy, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: fonts.heavy, fontSize: 24, lineHeight: 30 },
  headline: { fontFamily: fonts.heavy, fontSize: 21, lineHeight: 27 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  strong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  meta: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  tag: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

const MAX_TEXT_SCALE = 2;
const MAX_FONT_SIZE = 36;

/** Text doubles with the phone's setting, but large type grows less, so that an amount stays on one line. */
export function maxScaleOf(fontSize: number): number {
  return Math.min(MAX_TEXT_SCALE, MAX_FONT_SIZE / fontSize);
}

export type TextVariant = keyof typeof typography;
