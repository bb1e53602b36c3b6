import type { TextStyle } from 'react-native';

export const fontFamilies = {
  medium: 'Cairo-Medium',
  semiBold: 'Cairo-SemiBold',
  bold: 'Cairo-Bold',
};

// Cairo is tall: a line height below 1.5 times the size clips it on a phone.
const createTextStyle = (
  fontFamily: string,
  fontSize: number,
  letterSpacing = 0,
) =>
  ({
    fontFamily,
    fontSize,
    fontWeight: '400',
    letterSpacing,
    lineHeight: Math.ceil(fontSize * 1.5),
  }) satisfies TextStyle;

export const typography = {
  display: createTextStyle(fontFamilies.bold, 32),
  headline: createTextStyle(fontFamilies.bold, 22),
  dose: createTextStyle(fontFamilies.bold, 22, 0.4),
  title: createTextStyle(fontFamilies.bold, 19),
  rowTitle: createTextStyle(fontFamilies.bold, 17),
  row: createTextStyle(fontFamilies.semiBold, 17),
  body: createTextStyle(fontFamilies.medium, 16),
  button: createTextStyle(fontFamilies.bold, 16),
  tab: createTextStyle(fontFamilies.semiBold, 15),
  label: createTextStyle(fontFamilies.bold, 14),
  secondary: createTextStyle(fontFamilies.medium, 14),
  caption: createTextStyle(fontFamilies.bold, 13),
};

export type TextVariant = keyof typeof typography;

/** Caps text in fixed bars, so that a large font leaves room for clinical text. */
export const BAR_FONT_SCALE_LIMIT = 1.3;
