import { darkColors, lightColors } from '@/theme/colors';

function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(pair) {
  const [darker, lighter] = pair.map(getLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('gives all text a contrast of 4.5 in the %s theme', (_, colors) => {
  const surfaces = ['background', 'surface', 'surfaceTinted', 'secondaryTinted'];
  const pairs = [
    ...['text', 'textMuted', 'primary', 'secondary', 'danger'].flatMap((text) =>
      surfaces.map((surface) => [colors[text], colors[surface]]),
    ),
    ...colors.intensity.map((background, score) => [colors.onIntensity[score], background]),
    [colors.text, colors.fatigueTinted],
    [colors.text, colors.anxietyTinted],
    [colors.surface, colors.chartFatigue],
    [colors.surface, colors.chartAnxiety],
    [colors.onPrimary, colors.primary],
    [colors.onPrimary, colors.danger],
  ];
  expect(pairs.filter((pair) => getContrast(pair) < 4.5)).toEqual([]);
});
