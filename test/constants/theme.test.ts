import { bandColors, colors, tones, type ColorName } from '@/constants/theme';

// WCAG 2.2, definitions of relative luminance and contrast ratio.
function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hexColor.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function calculateContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createPairs(textColors: ColorName[], fills: ColorName[]) {
  return textColors.flatMap((text) => fills.map((fill) => [text, fill] as const));
}

test.each([
  ...createPairs(
    ['text', 'label', 'caption', 'brand', 'brandDark', 'success', 'warning', 'error', 'rain'],
    [
      'page',
      'card',
      'selectedFill',
      'iconTile',
      'neutralFill',
      'trackFill',
      'lossFill',
      'warningFill',
    ],
  ),
  ...createPairs(['onBrand'], ['brand', 'brandTile', 'brandWatermark', 'error']),
  ...Object.values(tones).map(({ text, fill }) => [text, fill] as const),
])('%s on %s has a contrast of at least 4.5', (text, fill) => {
  expect(calculateContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
});

test.each(Object.entries(bandColors))(
  'the %s band has a contrast of at least 4.5',
  (_band, { text, fill }) => {
    expect(calculateContrast(text, fill)).toBeGreaterThanOrEqual(4.5);
  },
);

test('an input’s border has a contrast of at least 3 on a card', () => {
  expect(calculateContrast(colors.inputBorder, colors.card)).toBeGreaterThanOrEqual(3);
});
