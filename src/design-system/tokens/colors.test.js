import { darkColors, darkTones, lightColors, lightTones } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const SURFACES = ['background', 'surface', 'surfaceRaised', 'surfaceMuted'];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/[0-9A-F]{2}/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getLowestContrast(foreground, backgrounds) {
  const ratios = backgrounds.map((background) => {
    const luminances = [getLuminance(foreground), getLuminance(background)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  });
  return Math.min(...ratios);
}

test('black on white has the maximum contrast of 21', () => {
  expect(getLowestContrast('#000000', ['#FFFFFF'])).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors, lightTones],
  ['dark', darkColors, darkTones],
])('%s theme', (_name, colors, tones) => {
  const surfaces = SURFACES.map((name) => colors[name]);
  const containers = Object.values(tones).map((tone) => tone.container);

  test.each(['textPrimary', 'textSecondary', 'textTertiary'])(
    '%s is readable on every surface and tone container',
    (name) => {
      expect(getLowestContrast(colors[name], [...surfaces, ...containers])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  test.each(Object.keys(tones))(
    '%s text is readable on its container and every surface',
    (name) => {
      expect(
        getLowestContrast(tones[name].text, [tones[name].container, ...surfaces]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(Object.keys(tones))('%s graphics are visible on panels and the background', (name) => {
    expect(
      getLowestContrast(tones[name].graphic, [colors.surface, colors.background]),
    ).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  test.each([
    ['textPrimary', ['surfaceSelected']],
    ['onPrimary', ['primary', 'destructive', 'gradientStart', 'gradientEnd']],
    ['onGradientSecondary', ['gradientStart', 'gradientEnd']],
  ])('%s is readable on %j', (name, backgroundNames) => {
    const backgrounds = backgroundNames.map((backgroundName) => colors[backgroundName]);
    expect(getLowestContrast(colors[name], backgrounds)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('input outlines are visible on screens and sheets', () => {
    expect(
      getLowestContrast(colors.outlineStrong, [
        colors.surface,
        colors.surfaceRaised,
        colors.background,
      ]),
    ).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});
