import fc from 'fast-check';
import { toHistory } from '@/core/forecast/history';
import { forecastHousehold } from '@/core/forecast/household';
import { LANGUAGES } from '@/core/languages';
import { addMonths, periodsFrom } from '@/core/periods';
import { textFor } from '@/text';
import { explainForecast } from '@/text/explanation';
import { rhythmText } from '@/text/plan';
import { answerLabel, questionText } from '@/text/questions';
import { explainConfidence, explainRange, rangeSentence } from '@/text/trust';
import cases from '../cases/forecast.json';
import {
  anyBills,
  anyHome,
  anyPlan,
  categoryOf,
  categoryWith,
  entryFor,
  monthsFrom,
} from '../support/categories';
import { amountsIn, figuresOf, readForecast, rounded } from './calculator';

const risingBills = fc
  .tuple(fc.integer({ min: 14, max: 30 }), fc.integer({ min: 102, max: 108 }))
  .map(([count, pct]) =>
    periodsFrom(addMonths('2027-01', -count), count).map((period, at) => ({
      period,
      amountMinor: Math.round((10_000 + (at % 3) * 700) * (pct / 100) ** at),
    })),
  );

const steadyBills = fc
  .array(fc.constantFrom(4999, 4999, 4999, 5020, 8999), { minLength: 2, maxLength: 9 })
  .map((amounts) => toHistory(monthsFrom('2026-04', amounts)));

const anyEntry = fc
  .tuple(
    fc.oneof(anyBills, anyBills, risingBills, steadyBills),
    anyPlan,
    anyHome,
    fc.constantFrom(0, 0, 1, 5, 13),
  )
  .map(([bills, plan, home, wait]) =>
    entryFor(categoryOf(bills, plan), addMonths('2027-01', wait), home),
  )
  .filter(({ outlook }) => outlook.forecast !== null);

describe.each(LANGUAGES)('in %s', (language) => {
  const text = textFor(language);

  test('the figures that the working shows reproduce the forecast, by either method or by lines', () => {
    const seen = new Set();
    fc.assert(
      fc.property(anyEntry, (entry) => {
        const { steps } = explainForecast(entry, text);
        for (const { key } of steps) seen.add(key);
        const lines = Object.fromEntries(steps.map((step) => [step.key, step.lines]));
        expect(Number(readForecast(lines))).toBe(entry.outlook.forecast.forecastMinor);
      }),
      { numRuns: 600 },
    );
    expect([...seen].sort().join(' ')).toBe(
      'baseline blend change lines price recent repeat repricing result seasons seen share steady trend year',
    );
  });

  test('the figures shown reproduce the likely range', () => {
    fc.assert(
      fc.property(anyEntry, ({ outlook }) => {
        const { range } = outlook;
        fc.pre(range !== null && range.lowMinor < range.highMinor && range.highMinor < 2 ** 53);
        const lines = explainRange(outlook, text);
        const [smaller, larger] = figuresOf(lines)
          .flat()
          .sort((a, b) => Number(a - b));
        const amount = BigInt(outlook.forecast.forecastMinor);
        expect(lines.filter((line) => line.formula).map((line) => amountsIn(line.formula))).toEqual(
          [
            [amount, smaller, larger, rounded(amount * smaller, larger)],
            [amount, larger, smaller, rounded(amount * larger, smaller)],
          ],
        );
      }),
    );
  });

  test('the factors for rising prices follow from the yearly rate and the months between', () => {
    const water = categoryWith(monthsFrom('2026-10', [9000, 11_000, 10_000]));
    const entry = entryFor(water, '2027-01', { inflationBasisPoints: 4000 });
    const [{ lines }] = explainForecast(entry, text).steps;
    const numberIn = (printed) =>
      Number(printed.match(/1[.,]\d+(?!.*1[.,]\d)/)[0].replace(',', '.'));
    const rate = numberIn(lines[1].text);
    expect(rate).toBe(1.4);
    expect(lines.slice(2).map(({ label }) => numberIn(label))).toEqual(
      [3, 2, 1].map((months) => Number((rate ** (months / 12)).toFixed(4))),
    );
  });

  test('no sentence is left unfilled', () => {
    fc.assert(
      fc.property(anyEntry, (entry) => {
        const { category, outlook } = entry;
        const { questions } = forecastHousehold([{ ...category, heating: 'maybe' }], '2027-02');
        const all = [
          explainForecast(entry, text),
          explainConfidence(outlook.forecast.working, text),
          explainRange(outlook, text),
          questions.map((each) => [
            questionText(each, text),
            Object.keys(each.options).map((answer) => answerLabel(each, answer, text)),
          ]),
        ];
        expect(JSON.stringify(all)).not.toMatch(/\{\{|undefined|NaN|null|"[a-z]+\.[a-z]/);
      }),
      { numRuns: 300 },
    );
  });
});

function entryOf(name) {
  const { actuals, forecast } = cases.find((each) => each.name === name);
  return entryFor(categoryWith(actuals), forecast.period);
}

const forecastOf = (name) => entryOf(name).outlook.forecast;

const explain = (name, language = 'en') => explainForecast(entryOf(name), textFor(language));

test('the first sentence has the baseline, the trend and the history', () => {
  expect(explain('spec check 3').summary).toBe(
    'Based on April last year (400.00), trend +20% capped to limits, from 7 months of stable history.',
  );
  expect(explain('spec check 3', 'tr').summary).toBe(
    'Geçen yılın Nisan ayı (400,00) baz alındı, eğilim +%20 ile sınırlandı; tahmin 7 aylık istikrarlı bir geçmişe dayanıyor.',
  );
});

test.each([
  ['one month', 'March 2026 (45.99), the only month billed so far'],
  ['two months weigh 3 and 2', '(200.00 × 3 + 100.00 × 2) ÷ 5 = 160.00'],
  ['missing months are not zero', 'skipped, not counted as zero'],
  ['the same month three years ago', 'Based on April 2023 (77.00)'],
  ['across new year', 'Based on January 2026'],
  ['five of the six trend months', 'and January 2025 has no bill'],
  ['spec check 2', 'January 2025, February 2025 and March 2025 have no bill'],
  ['one cent past +20% is capped', '= +20.003333%'],
  ['a fall is capped too', 'so −20% is used'],
  ['zero a year earlier gives no trend', 'add up to zero'],
  ['the latest actual is zero', 'March 2026, was zero'],
])('%s is explained with "%s"', (name, words) => {
  expect(JSON.stringify(explain(name))).toContain(words);
});

test('confidence shows its inputs, and the limit of 40 only where it applies', () => {
  const shown = (name) =>
    JSON.stringify(explainConfidence(forecastOf(name).working, textFor('en')));
  expect(shown('spec check 2')).toContain('100 × (1 − 81.65 ÷ 200.00) ≈ 59');
  expect(shown('spec check 2')).not.toContain('limited to 40');
  expect(shown('two months weigh 3 and 2')).toContain('limited to 40');
});

describe('what else a forecast says', () => {
  const en = textFor('en');
  const explained = (category, target = '2027-01') =>
    explainForecast(entryFor(category, target), en);
  const year = monthsFrom('2026-01', Array(12).fill(10_000));

  test('old bills are not called stable history', () => {
    const { summary, caveats } = explained(categoryWith(year), '2029-06');
    expect(summary).toContain('from history that ends in December 2026.');
    expect(caveats).toEqual([expect.stringContaining('The last bill is from December 2026')]);
    expect(explained(categoryWith(year), '2027-04').caveats).toEqual([]);
  });

  test('a forecast that falls back to last year’s price says so, until a rise is given', () => {
    const rising = monthsFrom(
      '2026-01',
      [386, 402, 415, 428, 440, 470, 520, 530, 545, 570, 590, 610],
    );
    const said = [expect.stringContaining('leaves out any rise in prices')];
    const priceChanges = [{ period: '2026-07', kind: 'percent', basisPoints: 4000 }];
    expect(explained(categoryWith(rising)).notes).toEqual(said);
    expect(explained(categoryWith(rising, { priceChanges })).notes).not.toEqual(
      expect.arrayContaining(said),
    );
    expect(explained(categoryWith(year)).notes).toEqual([]);
  });

  test('bills that vary only with the seasons are not called highly variable', () => {
    const gas = [300, 250, 150, 80, 30, 20, 20, 20, 30, 80, 150, 280];
    const summaryAfter = (later) =>
      explained(categoryWith(monthsFrom('2025-01', [...gas, ...later]))).summary;
    expect(summaryAfter(gas)).toContain('12 months of history that follows the seasons');
    expect(summaryAfter([...gas.slice(6), ...gas.slice(0, 6)])).toContain('highly variable');
  });

  test('gas that has seen no winter says so', () => {
    const gas = (first) => categoryWith(monthsFrom(first, [190, 200, 185]), { name: 'Doğalgaz' });
    expect(explained(gas('2026-07'), '2026-11').caveats).toEqual([
      expect.stringContaining('winter'),
    ]);
    expect(explained(gas('2026-10')).caveats).toEqual([]);
  });

  test('one-offs, a fresh start and price changes are each named', () => {
    const leak = { period: '2026-07', amountMinor: 90_000, role: 'extra' };
    const category = categoryOf([...toHistory(year), leak], {
      freshStart: '2026-05',
      priceChanges: [
        { period: '2027-01', kind: 'percent', basisPoints: 1250 },
        { period: '2027-06', kind: 'amount', amountMinor: 15_000 },
      ],
    });
    expect(explained(category).notes).toEqual([
      'Left out as a one-off: July 2026 (900.00).',
      'Bills from before your fresh start in May 2026 are left out.',
      'From January 2027 the price goes from 100.00 to 112.50 (+12.5%), so each earlier month counts as that.',
      'Still to come: 150.00 from June 2027.',
    ]);
  });

  test('a range is rounded outward to whole units, and one with no width is left out', () => {
    expect(rangeSentence({ lowMinor: 18_599, highMinor: 22_901 }, en)).toBe('Usually $185 to $230');
    expect(rangeSentence({ lowMinor: 4999, highMinor: 4999 }, en)).toBeNull();
  });

  test.each([
    [[1, 4, 7, 10], 'Every 3 months'],
    [[8], 'Yearly, in August'],
    [[1, 2, 12], 'Only in Jan, Feb and Dec'],
    [[1, 4, 5, 6, 7, 8, 9, 10, 11, 12], 'Not in Feb and Mar'],
  ])('the months %j are "%s"', (months, words) => expect(rhythmText(months, en)).toBe(words));
});
