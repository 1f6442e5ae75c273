import fc from 'fast-check';
import { effectsBetween, previewAnswers, weightiestFirst } from '@/core/forecast/effects';
import { forecastHousehold } from '@/core/forecast/household';
import { withAnswers } from '@/core/forecast/suggestions';
import { parseTypedPercent } from '@/core/percent';
import { anyBills, categoryOf, categoryWith, monthsFrom } from '../support/categories';

const NOW = '2027-01';
const filledIn = (questions) =>
  questions.map((suggestion) => ({ suggestion, answer: suggestion.answer }));

test('reordered questions preview the total that their own order gives', () => {
  fc.assert(
    fc.property(anyBills, anyBills, (...bills) => {
      const categories = bills.map((each, id) => categoryOf(each, { id }));
      const { questions } = forecastHousehold(categories, NOW);
      const { steps, total } = previewAnswers(
        categories,
        filledIn(weightiestFirst(questions)),
        NOW,
      );
      expect(steps).toHaveLength(questions.length);
      expect(total).toEqual(
        forecastHousehold(withAnswers(categories, filledIn(questions)), NOW).total,
      );
    }),
    { numRuns: 40, seed: 12 },
  );
});

test('an effect names the month that it reaches, or none', () => {
  const rent = categoryWith(monthsFrom('2026-01', Array(12).fill(1000)));
  const { calendar } = forecastHousehold([rent], NOW);
  const effectsOf = (settings) => effectsBetween(rent, { ...rent, ...settings }, calendar);
  expect(effectsOf({ method: 'adaptive' })).toEqual([]);
  expect(effectsOf({ isStopped: true })).toEqual([
    { period: '2027-02', fromMinor: 1000, toMinor: null },
  ]);
  expect(effectsOf({ priceChanges: [{ period: '2027-06', basisPoints: 1000 }] })).toEqual([
    { period: '2027-06', fromMinor: 1000, toMinor: 1100 },
  ]);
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
