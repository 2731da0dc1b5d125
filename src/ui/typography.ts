import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  IBMPlexMono_600SemiBold,
  ...MaterialCommunityIcons.font,
};

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'IBMPlexMono_600SemiBold',
} as const;

/** Limits system text scaling in controls that share a row and cannot wrap. */
export const COMPACT_FONT_SCALE = 1.3;

export const textVariants = {
  display: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 46, letterSpacing: -1 },
  title: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  subtitle: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  headline: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 15 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  identifier: { fontFamily: fonts.mono, fontSize: 16, lineHeight: 21 },
  identifierCaption: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18 },
  identifierHeading: { fontFamily: fonts.mono, fontSize: 22, lineHeight: 28 },
  identifierTitle: { fontFamily: fonts.mono, fontSize: 30, lineHeight: 38 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
