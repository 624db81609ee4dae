import { DARK_COLORS, HUES, LIGHT_COLORS } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map((hexColor) => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s colors', (_name, colors) => {
  test('give every text a contrast of at least 4.5', () => {
    const pairs = [
      ...[colors.card, colors.page].flatMap((surface) =>
        [...HUES, 'text', 'secondaryText'].map((name) => [colors[name], surface]),
      ),
      ...HUES.flatMap((hue) => [
        [colors[hue], colors.tint[hue]],
        [colors.text, colors.tint[hue]],
        [colors.onHue, colors[hue]],
      ]),
      [colors.onHeader, colors.headerStart],
      [colors.onHeader, colors.headerEnd],
    ];

    expect(pairs.filter((pair) => getContrastRatio(...pair) < 4.5)).toEqual([]);
  });

  test('give an input border a contrast of at least 3', () => {
    expect(getContrastRatio(colors.inputBorder, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
