import { createTheme } from '@rneui/themed';
import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#E9EDF8',
  card: '#FFFFFF',
  input: '#F9FAFB',
  divider: '#E5E7EB',
  inputBorder: '#8892A4',
  text: '#111827',
  textSecondary: '#4B5563',
  textMuted: '#616A79',
  primary: '#1D4ED8',
  heading: '#1E3A8A',
  tint: '#EEF2FF',
  success: '#137333',
  successFill: '#E6F4EA',
  warning: '#92400E',
  warningFill: '#FEF3C7',
  error: '#C5221F',
  errorFill: '#FCE8E6',
  neutralFill: '#F1F3F7',
  /** Behind a vehicle drawing. */
  backdrop: '#DCE6FB',
};

export type ThemeColors = typeof lightColors;

const darkColors: ThemeColors = {
  background: '#0D1117',
  card: '#1C2330',
  input: '#161B22',
  divider: '#2D3748',
  inputBorder: '#596D8E',
  text: '#F0F4FF',
  textSecondary: '#A9B6CA',
  textMuted: '#8B9AB1',
  primary: '#60A5FA',
  heading: '#93C5FD',
  tint: '#1C2845',
  success: '#34D399',
  successFill: '#12332B',
  warning: '#FBBF24',
  warningFill: '#3A2F14',
  error: '#F87171',
  errorFill: '#3B1D22',
  neutralFill: '#262F3F',
  backdrop: '#26365C',
};

/** The same in light and dark: for use on gradients, photos and the number plate. */
export const fixedColors = {
  onGradient: '#FFFFFF',
  onGradientSecondary: '#E8EFFF',
  onGradientAccent: '#93C5FD',
  onGradientFill: 'rgba(6, 14, 46, 0.28)',
  accent: '#2563EB',
  navy: '#1E3A8A',
  darkNavy: '#060E2E',
  emergency: '#991B1B',
  plate: '#FFD21F',
  plateText: '#111111',
  platePlaceholder: '#8A7211',
  scrim: 'rgba(6, 10, 24, 0.6)',
  successBar: '#16A34A',
  warningBar: '#F59E0B',
  errorBar: '#EF4444',
};

export type ColorName = keyof ThemeColors | keyof typeof fixedColors;

declare module '@rneui/themed' {
  interface Colors extends Record<ColorName, string> {}
}

function createAppTheme(mode: 'light' | 'dark') {
  return createTheme({
    mode,
    lightColors: { ...lightColors, ...fixedColors },
    darkColors: { ...darkColors, ...fixedColors },
  });
}

export const themes = { light: createAppTheme('light'), dark: createAppTheme('dark') };

export type Tone = 'info' | 'success' | 'warning' | 'error' | 'neutral';

export const toneColors: Record<Tone, { foreground: ColorName; fill: ColorName; bar: ColorName }> = {
  info: { foreground: 'primary', fill: 'tint', bar: 'primary' },
  success: { foreground: 'success', fill: 'successFill', bar: 'successBar' },
  warning: { foreground: 'warning', fill: 'warningFill', bar: 'warningBar' },
  error: { foreground: 'error', fill: 'errorFill', bar: 'errorBar' },
  neutral: { foreground: 'textSecondary', fill: 'neutralFill', bar: 'inputBorder' },
};

const LEFT_TO_RIGHT = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

/** Props for expo-linear-gradient. */
export const gradients = {
  brand: { colors: ['#1E3A8A', '#2563EB'], ...LEFT_TO_RIGHT },
  emergency: { colors: ['#991B1B', '#C5221F'], ...LEFT_TO_RIGHT },
  hero: { colors: ['#060E2E', '#0C1F5C', '#1E3A8A'], start: { x: 0.3, y: 0 }, end: { x: 0.6, y: 1 } },
} as const;

export const shadows = {
  card: '0 2px 8px rgba(0, 0, 0, 0.06)',
  mainButton: '0 8px 24px rgba(37, 99, 235, 0.28)',
  overlay: '0 8px 24px rgba(0, 0, 0, 0.2)',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { control: 12, card: 16, vehicleCard: 20, sheet: 24, round: 999 };

export const sizes = { touchTarget: 44, control: 52 };

export const MAX_FONT_SCALE = 2;

export const PLATE_FONT_FAMILY = 'RobotoCondensed_700Bold';

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: -0.4 },
  cardTitle: { fontSize: 17, lineHeight: 22, fontWeight: '800', letterSpacing: -0.2 },
  value: { fontSize: 15, lineHeight: 20, fontWeight: '800' },
  row: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: '400' },
} satisfies Record<string, TextStyle>;
