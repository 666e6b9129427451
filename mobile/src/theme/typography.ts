import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { TextStyle } from 'react-native';

/** Loaded behind the splash screen; an icon is blank until its font has loaded. */
export const FONT_FILES = { DMSans_400Regular, DMSans_500Medium, DMSans_700Bold, ...Ionicons.font };

export const FONT_FAMILIES = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
} satisfies Record<string, keyof typeof FONT_FILES>;
export type FontWeight = keyof typeof FONT_FAMILIES;

const { regular, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  hero: { fontFamily: bold, fontSize: 40, lineHeight: 46, letterSpacing: -0.5 },
  display: { fontFamily: bold, fontSize: 36, lineHeight: 42, letterSpacing: -0.5 },
  title: { fontFamily: bold, fontSize: 27, lineHeight: 32, letterSpacing: -0.3 },
  subtitle: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.2 },
  heading: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  headline: { fontFamily: bold, fontSize: 17, lineHeight: 24 },
  statement: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  lead: { fontFamily: regular, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 25 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: bold, fontSize: 11, lineHeight: 16, letterSpacing: 1, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_STYLES;
