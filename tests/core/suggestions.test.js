import { toHistory } from '@/core/forecast/history';
import { forecastHousehold } from '@/core/forecast/household';
import { choosingMethod } from '@/core/forecast/suggest/method';
import { withAnswers } from '@/core/forecast/suggestions';
import { addMonths } from '@/core/periods';
import { textFor } from '@/text';
import { suggestionSentence } from '@/text/suggestions';
import { categoryOf, monthsFrom } from '../support/categories';

const TODAY = '2027-01';
const repeated = (count, amount) => Array(count).fill(amount);

/** Bills for consecutive months that end in December 2026. */
const billsOf = (amounts) => toHistory(monthsFrom(addMonths(TODAY, -amounts.length), amounts));
const ending = (amounts, fields) => categoryOf(billsOf(amounts), fields);
const questionsOf = (category, today = TODAY) => forecastHousehold([category], today).questions;
const keysOf = (...args) => questionsOf(...args).map(({ key }) => key);

function answering(category, answer) {
  const answers = questionsOf(category).map((suggestion) => ({ suggestion, answer }));
  return withAnswers([category], answers)[0];
}

const water = [160, 150, 170, 165, 155, 168, 900, 158, 166, 152, 162, 171].map(
  (whole) => whole * 100,
);
const promotion = [...repeated(8, 4999), ...repeated(6, 8999)];
const yearlyRises = [...repeated(3, 1000), ...repeated(12, 1500), ...repeated(9, 1800)];
const climbing = Array.from({ length: 12 }, (_, at) => 1000 + at * 150);

test.each([
  [
    'oneOff:2026-07',
    ending(water),
    'July 2026 cost $900.00, 5.4 times the $168.00 that would be normal.',
  ],
  [
    'newPrice:8999',
    ending(promotion),
    'Your last 6 bills were all about $89.99, but the standard formula expects $49.99.',
  ],
  ['heating', ending([190, 200], { name: 'Gas' }), 'Does it heat the home?'],
  ['adaptive:2026-12', ending(climbing), 'would have missed by 8% instead of 12%'],
  ['yearlyRise:2027-04', ending(yearlyRises, { method: 'adaptive' }), 'by 50% and then 20%'],
])('%s is asked with its evidence, until it has either answer', (key, category, words) => {
  const [suggestion] = questionsOf(category);
  expect(suggestion.key).toBe(key);
  expect(suggestionSentence(suggestion, textFor('en'))).toContain(words);
  expect(keysOf(answering(category))).toEqual([]);
  expect(keysOf(answering(category, 'keep'))).not.toContain(key);
});

test('a bill that only continues a climb has "it may recur" filled in, and a leak does not', () => {
  const inflating = [386, 431, 402, 415, 428, 440, 520, null, 545, 570, 610, 640, 665];
  expect(keysOf(ending(inflating))).toEqual(['adaptive:2026-12']);
  const afterDip = ending(inflating.with(4, 250));
  expect(questionsOf(afterDip)[0]).toMatchObject({ kind: 'oneOff', answer: 'keep' });
  expect(questionsOf(ending(water))[0]).toMatchObject({ kind: 'oneOff', answer: 'oneOff' });
});

test('the smaller yearly rise is offered, from its month', () => {
  expect(answering(ending(yearlyRises, { method: 'adaptive' })).priceChanges).toEqual([
    { period: '2027-04', basisPoints: 2000 },
  ]);
});

test('a method chosen by hand is not argued with until the price changes again', () => {
  const before = ending(promotion);
  const settings = choosingMethod(before, 'standard');
  expect(keysOf({ ...before, ...settings })).toEqual([]);
  const raised = [...billsOf(promotion), { period: TODAY, amountMinor: 9999 }];
  expect(keysOf(categoryOf(raised, settings))).toEqual(['newPrice:9999']);
});

describe('a one-off', () => {
  const oneOffsOf = (...args) => keysOf(...args).filter((key) => key.startsWith('oneOff'));

  test('is only the largest bill of its month', () => {
    const leak = { period: '2026-07', amountMinor: 74_000 };
    const category = categoryOf([...billsOf(water.with(6, 16_000)), leak]);
    expect(answering(category).withoutOneOffs).toEqual({ '2026-07': 16_000 });
  });

  test('is looked for further back under the adaptive method, whose seasons it would bend', () => {
    const twoYears = [...water, ...water.with(6, 16_000)];
    expect(oneOffsOf(ending(twoYears, { method: 'adaptive' }))).toEqual(['oneOff:2025-07']);
  });

  test('can be the very first bill', () => {
    expect(oneOffsOf(ending([90_000, 16_000, 15_000, 17_000]))).toEqual(['oneOff:2026-09']);
  });

  test('is likelier than a new price when a steady bill is over four times itself', () => {
    expect(keysOf(ending([...repeated(8, 1000), 4000]))).toEqual(['newPrice:4000']);
    expect(keysOf(ending([...repeated(8, 1000), 4001]))).toEqual(['oneOff:2026-12']);
  });

  test.each([
    ['later bills stayed as high', [...water.slice(0, 7), 88_000, 91_000, 86_000], {}],
    ['it came the year before too', [...water, ...water], {}],
    [
      'the standard method will not read it',
      [...water, ...water.with(6, 16_000)],
      { dismissed: ['adaptive'] },
    ],
    ['it is the first winter of gas', [190, 200, 185, 210, 400, 1450, 2600], { name: 'Gas' }],
  ])('is not suggested when %s', (_, amounts, fields) => {
    expect(oneOffsOf(ending(amounts, fields))).toEqual([]);
  });
});

test('gas that costs the same in winter and summer is taken for cooking gas', () => {
  const [{ kind, answer }] = questionsOf(ending([200, 190, 210, 205, 195, 215], { name: 'Gas' }));
  expect([kind, answer]).toEqual(['heating', 'keep']);
});
