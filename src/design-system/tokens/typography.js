/**
 * Each value is both a file name in assets/fonts and a PostScript name, so it resolves on Android
 * and iOS. Never combine one with `fontWeight`: Android would fall back to the system font.
 */
export const fontFamilies = {
  displayBold: 'SpaceGrotesk-Bold',
  displaySemiBold: 'SpaceGrotesk-SemiBold',
  regular: 'PlusJakartaSans-Regular',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
};

const { displayBold, displaySemiBold, regular, semiBold, bold } = fontFamilies;

export const textVariants = {
  displayLarge: { fontFamily: displayBold, fontSize: 36, lineHeight: 40, letterSpacing: -0.8 },
  headlineLarge: { fontFamily: displayBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  headlineMedium: {
    fontFamily: displaySemiBold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.2,
  },
  metricLarge: { fontFamily: displayBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  metricMedium: { fontFamily: displaySemiBold, fontSize: 17, lineHeight: 22 },
  metricSmall: { fontFamily: displaySemiBold, fontSize: 15, lineHeight: 20 },
  metricTiny: { fontFamily: displaySemiBold, fontSize: 13, lineHeight: 18 },
  titleMedium: { fontFamily: bold, fontSize: 17, lineHeight: 24 },
  titleSmall: { fontFamily: semiBold, fontSize: 15, lineHeight: 22 },
  titleSmallBold: { fontFamily: bold, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  bodySmall: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  labelMedium: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  labelSmall: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
};

export const MAX_FONT_SCALE = 2;
const MAX_HEADLINE_FONT_SCALE = 1.5;

/** Headlines scale less than body text, as the system's do; at 200% their words would break. */
export function getMaxFontScale(variant) {
  const isHeadline = textVariants[variant].fontSize >= textVariants.headlineMedium.fontSize;
  return isHeadline ? MAX_HEADLINE_FONT_SCALE : MAX_FONT_SCALE;
}

/** Above this font scale, side-by-side layouts stack. */
export const LARGE_TEXT_FONT_SCALE = 1.3;
