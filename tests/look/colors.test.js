import { CATEGORY_COLORS, colorAt } from '@/constants/categoryColors';
import { THEMES } from '@/constants/palettes';

function luminance(color) {
  const [red, green, blue] = color.match(/[\da-f]{2}/gi).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [darker, lighter] = [a, b].map(luminance).sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const categoryColors = Object.values(CATEGORY_COLORS);

describe.each(Object.entries(THEMES))('the %s theme', (_, { paint, tintOf, inkOf }) => {
  const fainterThan = (least, tones, grounds) =>
    tones.flatMap((tone) =>
      grounds
        .filter((ground) => contrast(paint(tone), paint(ground)) < least)
        .map((ground) => `${tone} on ${ground}`),
    );

  test('keeps text at 4.5 on every ground', () => {
    const grounds = [
      'ground',
      'sheet',
      'soft',
      'goodTint',
      'linkTint',
      'dangerTint',
      'cautionTint',
      ...categoryColors.map(tintOf),
    ];
    expect([
      ...fainterThan(4.5, ['text', 'muted', 'good', 'link', 'danger', 'caution'], grounds),
      ...fainterThan(4.5, ['text', 'muted', 'good'], ['summary']),
      ...fainterThan(4.5, ['onFill'], ['action', 'alarm', 'chosen', 'header', 'toast']),
      ...fainterThan(4.5, ['accent'], ['toast']),
      ...fainterThan(4.5, ['onAccent'], ['accent']),
    ]).toEqual([]);
  });

  test('keeps icons and bars at 3', () => {
    expect([
      ...fainterThan(3, ['onFill'], categoryColors),
      ...fainterThan(3, ['progress', 'pastBar', ...categoryColors.map(inkOf)], ['ground']),
    ]).toEqual([]);
  });
});

test('the first six categories added differ from electricity, water, gas and each other', () => {
  const positions = [0, 1, 2, 8, 9, 10, 11, 12, 13];
  expect(new Set(positions.map(colorAt)).size).toBe(positions.length);
});
