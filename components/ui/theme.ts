import type { TextStyle, ViewStyle } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

export const SPACING = { small: 8, medium: 16, large: 24, extraLarge: 32 };
export const DISABLED_OPACITY = 0.45;
export const CORNER_RADIUS = 12;
export const TOUCH_TARGET_SIZE = 56;
export const MAIN_ACTION_HEIGHT = 72;

/** Each weight is its own family: on Android, a bold `fontWeight` falls back to the system font. */
export const FONTS = {
  regular: { fontFamily: 'AtkinsonHyperlegibleNext_400Regular', fontWeight: 'normal' },
  bold: { fontFamily: 'AtkinsonHyperlegibleNext_700Bold', fontWeight: 'normal' },
} satisfies Record<string, TextStyle>;

const LIGHT_PALETTE = {
  background: '#F3F5F8',
  surface: '#FFFFFF',
  text: '#0B1420',
  secondaryText: '#3A4757',
  outline: '#6F7D8F',
  divider: '#D5DBE4',
  header: '#0A2A5E',
  onHeader: '#FFFFFF',
  primary: '#0B47B8',
  onPrimary: '#FFFFFF',
  success: '#0B5D2A',
  onSuccess: '#FFFFFF',
  warning: '#FF9F1C',
  onWarning: '#0B1420',
  error: '#A31212',
  onError: '#FFFFFF',
  /** Behind a sheet, and over the part of a camera view that is outside the frame. */
  scrim: 'rgba(0, 0, 0, 0.6)',
};

type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  background: '#0B1420',
  surface: '#172436',
  text: '#F5F7FA',
  secondaryText: '#BCC7D5',
  outline: '#7F8FA4',
  divider: '#2E4059',
  header: '#172436',
  primary: '#7CC4FF',
  onPrimary: '#0B1420',
  success: '#5BE08A',
  onSuccess: '#0B1420',
  error: '#FF9B91',
  onError: '#0B1420',
};

/** A fill and the colour of the text and icons on it. Amber ('warning') is for flags only. */
export const TONES = {
  neutral: { fill: 'surface', content: 'text' },
  header: { fill: 'header', content: 'onHeader' },
  primary: { fill: 'primary', content: 'onPrimary' },
  success: { fill: 'success', content: 'onSuccess' },
  warning: { fill: 'warning', content: 'onWarning' },
  error: { fill: 'error', content: 'onError' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;
export type Tone = keyof typeof TONES;

export interface AppTheme extends MD3Theme {
  palette: Palette;
  isHighContrast: boolean;
  controlOutline: Required<Pick<ViewStyle, 'borderWidth' | 'borderRadius'>> & { borderColor: string };
  cardOutline: ViewStyle;
}

export function createAppTheme(isDark: boolean, isHighContrast: boolean): AppTheme {
  const paperTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const basePalette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const palette = isHighContrast ? { ...basePalette, secondaryText: basePalette.text } : basePalette;
  const outline = { borderWidth: isHighContrast ? 2 : 1, borderRadius: CORNER_RADIUS };

  return {
    ...paperTheme,
    palette,
    isHighContrast,
    controlOutline: { ...outline, borderColor: isHighContrast ? palette.text : palette.outline },
    cardOutline: { ...outline, borderColor: isHighContrast ? palette.text : palette.divider },
    fonts: configureFonts({ config: { ...FONTS.regular, letterSpacing: 0 } }),
    colors: {
      ...paperTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      background: palette.background,
      surface: palette.surface,
      onSurface: palette.text,
      onSurfaceVariant: basePalette.secondaryText,
      error: palette.error,
      backdrop: palette.scrim,
    },
  };
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
