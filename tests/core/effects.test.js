import { forecastHousehold } from '@/core/forecast/household';
import { parseTypedInflation, parseTypedPercent } from '@/core/percent';
import { effectsBetween, weightiestFirst } from '@/core/questions/effects';
import { categoryWith, monthsFrom } from '../support/categories';

const NOW = '2027-01';

test('the questions that move a forecast most come first, and none is lost', () => {
  const asked = ['adaptive', 'oneOff', 'schedule', 'newPrice', 'oneOff'].map((kind) => ({ kind }));
  expect(weightiestFirst(asked).map(({ kind }) => kind)).toEqual([
    'schedule',
    'newPrice',
    'oneOff',
    'oneOff',
    'adaptive',
  ]);
});

test('an effect names the month that it reaches, or none', () => {
  const rent = categoryWith(monthsFrom('2026-01', Array(12).fill(1000)));
  const { calendar } = forecastHousehold([rent], NOW);
  const effectsOf = (settings) => effectsBetween(rent, { ...rent, ...settings }, calendar);
  expect(effectsOf({ method: 'adaptive' })).toEqual([]);
  expect(effectsOf({ kind: 'stopped' })).toEqual([
    { period: '2027-02', fromMinor: 1000, toMinor: null },
  ]);
  expect(
    effectsOf({ priceChanges: [{ period: '2027-06', kind: 'percent', basisPoints: 1000 }] }),
  ).toEqual([{ period: '2027-06', fromMinor: 1000, toMinor: 1100 }]);
});

test.each([
  ['12.5', 1, 'en', { basisPoints: 1250 }],
  ['%12,5', 1, 'tr', { basisPoints: 1250 }],
  [' +8 % ', 1, 'en', { basisPoints: 800 }],
  ['1.000', 1, 'tr', { basisPoints: 100_000 }],
  ['10', -1, 'en', { basisPoints: -1000 }],
  ['-10', -1, 'en', { basisPoints: -1000 }],
  ['-10', 1, 'en', { fault: 'negative' }],
  ['', 1, 'en', { fault: 'empty' }],
  ['0', -1, 'en', { fault: 'zero' }],
  ['$10', 1, 'en', { fault: 'invalid' }],
  ['1.234', 1, 'en', { fault: 'invalid' }],
  ['100', -1, 'en', { fault: 'outOfRange' }],
  ['99999999999', 1, 'en', { fault: 'outOfRange' }],
])('the percent %j with sign %d in %s', (typed, sign, language, expected) => {
  expect(parseTypedPercent(typed, sign, language)).toEqual(expected);
});

test.each([
  ['0', { basisPoints: 0 }],
  ['200', { basisPoints: 20_000 }],
  ['200.01', { fault: 'invalid' }],
  ['-3', { fault: 'invalid' }],
  ['', { fault: 'empty' }],
])('prices that rise by %j', (typed, expected) => {
  expect(parseTypedInflation(typed, 'en')).toEqual(expected);
});
