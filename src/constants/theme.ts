import type { TextStyle } from 'react-native';

export const colors = {
  brand: '#437409',
  brandDark: '#2F5406',
  brandTile: '#375F07',
  brandWatermark: '#53821A',
  accent: '#C8E686',
  onBrand: '#FFFFFF',

  page: '#F9FAFB',
  card: '#FFFFFF',
  selectedFill: '#F3FAE9',
  iconTile: '#EEF6E3',
  neutralFill: '#F3F4F6',
  trackFill: '#EBEDE8',
  scrim: 'rgba(17, 24, 39, 0.5)',

  text: '#111827',
  label: '#374151',
  caption: '#5B6472',
  divider: '#E5E7EB',
  inputBorder: '#8B93A1',

  success: '#166534',
  successFill: '#E9F7E1',
  warning: '#92400E',
  warningFill: '#FEF3C7',
  error: '#B91C1C',
  errorFill: '#FEE2E2',
  info: '#1E3A8A',
  infoFill: '#EFF6FF',

  lossFill: '#FEF2F2',
  lossBorder: '#FBC5C5',
  rain: '#1D4ED8',
  chartInRange: '#8CB83F',
  chartOutOfRange: '#FBE3A1',
  chartNeutral: '#9CA3AF',
  chartStale: '#E0A21B',
  wheatDark: '#C58A0B',
  wheatLight: '#DFA71F',
  sun: '#F8DC8B',
} as const;

export type ColorName = keyof typeof colors;

type ColorPair = { text: ColorName; fill: ColorName };

export const tones = {
  success: { text: 'success', fill: 'successFill' },
  warning: { text: 'warning', fill: 'warningFill' },
  error: { text: 'error', fill: 'errorFill' },
  info: { text: 'info', fill: 'infoFill' },
  neutral: { text: 'caption', fill: 'neutralFill' },
} as const satisfies Record<string, ColorPair>;

export type Tone = keyof typeof tones;
export type ResultTone = Exclude<Tone, 'info'>;

export const bandColors = {
  early: { text: colors.brandDark, fill: '#DCEFB4' },
  optimal: { text: colors.onBrand, fill: colors.brand },
  late: { text: colors.warning, fill: '#FBE3A1' },
} as const;

export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  figure: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  heroTitle: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  note: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = {
  cell: 8,
  input: 10,
  card: 12,
  dialog: 16,
  sheet: 24,
  hero: 28,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  button: 52,
  saveButtonWidth: 112,
  fieldMinWidth: 140,
  rowLengthInputWidth: 88,
  addButton: 56,
  tabBarWithoutLabel: 42,
  iconSmall: 18,
  icon: 22,
  iconLarge: 26,
  iconTile: 44,
  border: 1,
  borderActive: 2,
  progressBar: 6,
  chartBar: 12,
  chartMarker: 12,
  bandBar: 30,
  forecastDayWidth: 68,
  swipeActionWidth: 96,
  illustration: 192,
  illustrationSmall: 136,
  watermark: 132,
  dialogMaxWidth: 400,
  /** Below this window width, in points at the standard text size, rows stack. */
  compactWidth: 375,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.4 } as const;

export const shadows = {
  card: '0 1px 3px rgba(17, 24, 39, 0.1)',
  raised: '0 4px 10px rgba(17, 24, 39, 0.25)',
} as const;
