import type { StoolColor } from '@/domain/entry';
import type { AccentName } from '@/domain/settings';

export type ColorScheme = 'light' | 'dark';

const LIGHT_BASE = {
  pageBackground: '#F7F8FA',
  surface: '#FFFFFF',
  surfaceGradientTop: '#FFFFFF',
  surfaceGradientBottom: '#F4F4F8',
  surfaceInset: '#EBECF0',
  divider: '#E5E7EB',
  outline: '#858A96',
  foreground: '#1A1A2E',
  foregroundMuted: '#616774',
  onAccent: '#FFFFFF',
  onAccentTint: '#FFFFFF30',
  switchThumb: '#FFFFFF',
  scrim: '#00000059',
  normal: '#337535',
  normalTint: '#E0F1E1',
  abnormal: '#905C06',
  abnormalTint: '#FEF3C7',
  abnormalMark: '#C77A06',
  // The tiles of the second and third degree, and their text. The first degree uses abnormalTint.
  abnormalMedium: '#FBD87F',
  abnormalHigh: '#F2A93B',
  onAbnormal: '#4A2F00',
  noPoop: '#465A86',
  noPoopTint: '#E3E9F6',
  stool: '#86603F',
  stoolTint: '#F4ECE3',
  destructive: '#CE1212',
  destructiveTint: '#FEE2E2',
  yearNormal: '#6DB671',
  yearAbnormalLow: '#F9DC8C',
  yearAbnormalMedium: '#EFA631',
  yearAbnormalHigh: '#B36A00',
  yearNoPoop: '#8FA2CC',
  chartHard: '#86603F',
  chartNormal: '#6DB671',
  chartLoose: '#EFA631',
  chartNoPoop: '#465A86',
  chartSymptom: '#B36A00',
  chartFactor: '#465A86',
  chartMedicine: '#337535',
  chartBaseline: '#616774',
  chartEmpty: '#EBECF0',
};

const DARK_BASE: typeof LIGHT_BASE = {
  pageBackground: '#1C1C1E',
  surface: '#2C2C2E',
  surfaceGradientTop: '#3A3A3C',
  surfaceGradientBottom: '#2C2C2E',
  surfaceInset: '#242426',
  divider: '#454548',
  outline: '#8E8E93',
  foreground: '#F2F2F7',
  foregroundMuted: '#A5A5A9',
  onAccent: '#1C1C1E',
  onAccentTint: '#FFFFFF30',
  switchThumb: '#FFFFFF',
  scrim: '#00000059',
  normal: '#5DB961',
  normalTint: '#1A3D20',
  abnormal: '#F59E0B',
  abnormalTint: '#3D2E0A',
  abnormalMark: '#F59E0B',
  abnormalMedium: '#6B4A0A',
  abnormalHigh: '#96620A',
  onAbnormal: '#FFF4DB',
  noPoop: '#A9BBE6',
  noPoopTint: '#232C42',
  stool: '#D2AB86',
  stoolTint: '#33281F',
  destructive: '#FF7F77',
  destructiveTint: '#3D1919',
  yearNormal: '#3F8A45',
  yearAbnormalLow: '#7A5A1B',
  yearAbnormalMedium: '#C98612',
  yearAbnormalHigh: '#FFB83D',
  yearNoPoop: '#6A7DAD',
  chartHard: '#D2AB86',
  chartNormal: '#3F8A45',
  chartLoose: '#C98612',
  chartNoPoop: '#A9BBE6',
  chartSymptom: '#FFB83D',
  chartFactor: '#A9BBE6',
  chartMedicine: '#5DB961',
  chartBaseline: '#A5A5A9',
  chartEmpty: '#242426',
};

interface AccentPair {
  accent: string;
  accentTint: string;
}

export const ACCENTS: Record<AccentName, Record<ColorScheme, AccentPair>> = {
  green: {
    light: { accent: '#337535', accentTint: '#E8F5E9' },
    dark: { accent: '#5DB961', accentTint: '#1A3D20' },
  },
  blue: {
    light: { accent: '#0A69B6', accentTint: '#E3F2FD' },
    dark: { accent: '#4EACF5', accentTint: '#1A2D4A' },
  },
  orange: {
    light: { accent: '#965900', accentTint: '#FFF3E0' },
    dark: { accent: '#FF9800', accentTint: '#3D2A10' },
  },
  purple: {
    light: { accent: '#9C27B0', accentTint: '#F3E5F5' },
    dark: { accent: '#D788E5', accentTint: '#2A1A3D' },
  },
  red: {
    light: { accent: '#CD180B', accentTint: '#FFEBEE' },
    dark: { accent: '#F8837A', accentTint: '#3D1919' },
  },
  teal: {
    light: { accent: '#007469', accentTint: '#E0F2F1' },
    dark: { accent: '#00BAA8', accentTint: '#1A3333' },
  },
};

export const STOOL_SWATCHES: Record<StoolColor, { fill: string; checkmark: string }> = {
  brown: { fill: '#7B5233', checkmark: '#FFFFFF' },
  yellow: { fill: '#D9A92C', checkmark: '#1A1A2E' },
  green: { fill: '#5F7F3A', checkmark: '#FFFFFF' },
  black: { fill: '#22201E', checkmark: '#FFFFFF' },
  red: { fill: '#A83229', checkmark: '#FFFFFF' },
  pale: { fill: '#D8CDB8', checkmark: '#1A1A2E' },
};

export type Palette = typeof LIGHT_BASE & AccentPair;
export type ColorToken = keyof Palette;

/** A color token that has a matching `…Tint` background token. */
export type Tone =
  'accent' | 'onAccent' | 'normal' | 'abnormal' | 'noPoop' | 'stool' | 'destructive';

export interface PaletteOptions {
  colorScheme: ColorScheme;
  accentName: AccentName;
  isHighContrast: boolean;
}

export function createPalette({
  colorScheme,
  accentName,
  isHighContrast,
}: PaletteOptions): Palette {
  const base = colorScheme === 'dark' ? DARK_BASE : LIGHT_BASE;
  const palette = { ...base, ...ACCENTS[accentName][colorScheme] };
  if (!isHighContrast) {
    return palette;
  }
  return {
    ...palette,
    foregroundMuted: base.foreground,
    divider: base.outline,
    chartNormal: base.normal,
    chartLoose: base.abnormalMark,
  };
}
