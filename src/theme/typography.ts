import type { TextStyle } from 'react-native';

/**
 * Android loads a font asset by its file name, so each weight is its own
 * family. Do not combine these with `fontWeight`: Android would fall back to
 * the system font.
 */
export const fontFamilies = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const textSizes = {
  caption: { fontSize: 11, lineHeight: 15 },
  small: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 15, lineHeight: 21 },
  heading: { fontSize: 17, lineHeight: 23 },
  title: { fontSize: 20, lineHeight: 26 },
  display: { fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
} as const satisfies Record<string, TextStyle>;

export type FontWeight = keyof typeof fontFamilies;
export type TextSize = keyof typeof textSizes;
