import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { CATEGORY_ICONS, iconOf } from '@/constants/categoryIcons';
import { DEFAULT_CATEGORY_NAMES } from '@/core/names';
import { categories } from '@/text/en';

test.each([
  ['Netflix', 'tv'],
  ['SU FATURASI', 'water'],
  ['İSKİ', 'water'],
  ['İGDAŞ', 'flame'],
  ['Site Aidatı', 'business'],
  ['Car insurance', 'shield-checkmark'],
  ['Türk Telekom İnternet', 'wifi'],
  ['Kira', 'home'],
  ['Gasoline', 'car'],
  ['Sunday club', 'receipt'],
  ['חשמל', 'receipt'],
])('%s is guessed as %s', (name, icon) => {
  expect(iconOf({ name, icon: null })).toBe(icon);
});

test('each built-in category has its own icon, the same in both languages', () => {
  const iconsIn = (language) =>
    Object.values(DEFAULT_CATEGORY_NAMES).map((names) => iconOf({ name: names[language] }));
  expect(new Set(iconsIn('en')).size).toBe(8);
  expect(iconsIn('tr')).toEqual(iconsIn('en'));
});

test('a chosen icon stands, unless this version does not have it', () => {
  expect(iconOf({ name: 'Gas', icon: 'paw' })).toBe('paw');
  expect(iconOf({ name: 'Gas', icon: 'from-the-future' })).toBe('flame');
});

test('every icon on offer can be drawn and named', () => {
  expect(CATEGORY_ICONS.filter((icon) => !(icon in glyphs))).toEqual([]);
  expect(Object.keys(categories.icons)).toEqual(CATEGORY_ICONS);
});
