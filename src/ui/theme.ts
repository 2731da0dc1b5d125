import { createContext, use } from 'react';
import { useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

const fixedColors = {
  hero: '#0B2239',
  primary: '#0B62D6',
  onPrimary: '#FFFFFF',
  scrim: 'rgba(4, 12, 22, 0.6)',
};

const lightColors = {
  ...fixedColors,
  background: '#F2F5F9',
  surface: '#FFFFFF',
  /** The selected part of a control that is drawn on `fill`. */
  surfaceRaised: '#FFFFFF',
  border: '#E1E7EF',
  text: '#0C1B2A',
  textSecondary: '#55657A',
  /** For icons and shapes only: its contrast is too low for text. */
  muted: '#8494A8',
  fill: '#E9EEF4',
  accent: '#0B62D6',
  accentSoft: '#62ABFF',
  accentTint: '#E6F0FD',
  success: '#12733F',
  successTint: '#E2F5EA',
  warning: '#8A5300',
  warningFill: '#F0A81F',
  warningTint: '#FFF1D6',
  danger: '#B8261D',
  dangerTint: '#FDE8E6',
};

export type Colors = typeof lightColors;
export type ColorRole = keyof Colors;

const darkColors: Colors = {
  ...fixedColors,
  background: '#07111C',
  surface: '#111F2F',
  surfaceRaised: '#2C425C',
  border: '#22344A',
  text: '#EDF3FA',
  textSecondary: '#97A9BE',
  muted: '#6F839B',
  fill: '#1A2B3F',
  accent: '#62ABFF',
  accentSoft: '#2F6FBA',
  accentTint: '#14304F',
  success: '#5BD692',
  successTint: '#10311F',
  warning: '#FFC15E',
  warningFill: '#FFC15E',
  warningTint: '#3A2A0B',
  danger: '#FF8F85',
  dangerTint: '#421814',
};

export const colorsByScheme = { light: lightColors, dark: darkColors };
export type Scheme = keyof typeof colorsByScheme;

/** The foreground and background roles of each status. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'fill' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { foreground: ColorRole; background: ColorRole }>;
export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { badge: 6, control: 12, card: 16, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;

/** Fixes the scheme of a subtree, such as a hero header, whatever the system's is. */
export const SchemeOverride = createContext<Scheme | null>(null);

export function useScheme(): Scheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return use(SchemeOverride) ?? systemScheme;
}

export function useColors(): Colors {
  return colorsByScheme[useScheme()];
}

/** Returns a hook that gives the styles of the current scheme. Each scheme's are built once. */
export function createStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = { light: buildStyles(lightColors), dark: buildStyles(darkColors) };
  return function useStyles() {
    return stylesByScheme[useScheme()];
  };
}
