import type { TextStyle } from 'react-native';

export const COLORS = {
  primary: '#0F4A2F',
  accent: '#5FD08A',
  background: '#F3F6F4',
  surface: '#FFFFFF',
  input: '#F9FAFB',
  border: '#E5E7EB',
  text: '#111827',
  textSecondary: '#55606E',
  placeholder: '#667085',
  /** Background and border of focused fields and stat boxes. */
  highlight: '#ECFDF5',
  highlightBorder: '#BBF7D0',
  switchTrack: '#C4CAD3',
  onPrimary: '#FFFFFF',
  onPrimarySecondary: '#C5D9CD',
  /** Translucent fills for use on `primary`. */
  primaryButton: 'rgba(255, 255, 255, 0.14)',
  primaryRings: 'rgba(255, 255, 255, 0.08)',
  primaryWell: 'rgba(0, 0, 0, 0.2)',
  backdrop: 'rgba(15, 23, 42, 0.5)',
  photoBackdrop: '#000000',
  wood: '#EBD3A7',
  woodShade: '#C99D5F',
  bark: '#8A5524',
} as const;

export const TONES = {
  green: { foreground: '#047857', background: '#D1FAE5' },
  amber: { foreground: '#92400E', background: '#FEF3C7' },
  red: { foreground: '#B91C1C', background: '#FEE2E2' },
  blue: { foreground: '#1D4ED8', background: '#DBEAFE' },
  violet: { foreground: '#6D28D9', background: '#EDE9FE' },
  neutral: { foreground: '#4B5563', background: '#EEF1F0' },
} as const;

export type Tone = keyof typeof TONES;

export const RADIUS = { header: 28, sheet: 24, card: 20, control: 14, chip: 12, tag: 9 } as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const SCREEN_MARGIN = SPACING.lg;

export const TOUCH_TARGET = { standard: 48, gloved: 56 } as const;

export const TYPOGRAPHY = {
  display: { fontSize: 36, fontWeight: '800', letterSpacing: -0.5 },
  title: { fontSize: 26, fontWeight: '800', letterSpacing: -0.3 },
  figure: { fontSize: 28, fontWeight: '800', fontVariant: ['tabular-nums'] },
  heading: { fontSize: 20, fontWeight: '800' },
  rowTitle: { fontSize: 16, fontWeight: '700' },
  rowFigure: { fontSize: 17, fontWeight: '800', fontVariant: ['tabular-nums'] },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, fontWeight: '700' },
  secondary: { fontSize: 13, lineHeight: 18, color: COLORS.textSecondary },
  caption: { fontSize: 12, fontWeight: '700' },
  label: {
    fontSize: 12,
    fontWeight: '700',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
    color: COLORS.textSecondary,
  },
} as const satisfies Record<string, TextStyle>;

export const SHADOWS = {
  card: { boxShadow: '0 2px 10px rgba(15, 23, 42, 0.05)' },
  floating: { boxShadow: '0 4px 14px rgba(15, 23, 42, 0.25)' },
  bottomBar: { boxShadow: '0 -2px 12px rgba(15, 23, 42, 0.08)' },
} as const;
