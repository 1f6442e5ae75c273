import fc from 'fast-check';
import { outlookFor } from '@/core/forecast/outlook';
import { LANGUAGES } from '@/core/languages';
import { addMonths } from '@/core/periods';
import { textFor } from '@/text';
import { explainForecast } from '@/text/explanation';
import { explainConfidence, explainRange, suggestionSentence } from '@/text/trust';
import cases from '../cases/forecast.json';
import { anyActuals, categoryWith } from '../support/categories';

// A reader with a calculator: everything below works from the printed text alone.
const amountsIn = (printed) =>
  printed.match(/\d[\d.,]*[.,]\d\d(?!\d)/g).map((each) => BigInt(each.replace(/\D/g, '')));
const figuresOf = (lines) =>
  lines.filter((line) => line.value).map((line) => amountsIn(line.value));
const formulaOf = (lines) => lines.find((line) => line.formula)?.formula;
const total = (amounts) => amounts.reduce((a, b) => a + b);
const rounded = (top, bottom) => (2n * top + bottom) / (2n * bottom);
const middleOf = (values, compare = (a, b) => Number(a - b)) =>
  [...values].sort(compare)[(values.length - 1) >> 1];

function readBaseline(lines) {
  const amounts = figuresOf(lines).flat();
  if (amounts.length === 1) return amounts[0];
  const weights = lines.filter((line) => line.value).map((line) => BigInt(line.label.at(-1)));
  const baseline = rounded(
    total(amounts.map((amount, at) => amount * weights[at])),
    total(weights),
  );
  expect(amountsIn(formulaOf(lines))).toEqual([...amounts, baseline]);
  return baseline;
}

function readTrend(lines) {
  if (!formulaOf(lines)) return [100n];
  const amounts = figuresOf(lines).flat();
  const [now, before] = [total(amounts.slice(0, 3)), total(amounts.slice(4, 7))];
  expect([amounts[3], amounts[7]]).toEqual([now, before]);
  if (now * 10n > before * 12n) return [120n];
  return now * 10n < before * 8n ? [80n] : [now, before];
}

function readRecent(lines, standard) {
  const figures = figuresOf(lines);
  const [shownStandard, latest, shownStepped] = figures.slice(-4).flat();
  const steps = figures.slice(0, -4);
  const [to, from] =
    steps.length > 0 ? middleOf(steps, (a, b) => Number(a[0] * b[1] - b[0] * a[1])) : [1n, 1n];
  const stepped = rounded(latest * to, from);
  expect([shownStandard, shownStepped]).toEqual([standard, stepped]);
  return middleOf([standard, latest, stepped]);
}

describe.each(LANGUAGES)('in %s', (language) => {
  const text = textFor(language);
  const anyOutlook = fc
    .tuple(anyActuals, fc.boolean(), fc.nat(13))
    .map(([actuals, followsRecent, wait]) =>
      outlookFor(categoryWith(actuals, { followsRecent }), addMonths('2027-01', wait)),
    );

  test('the figures that the working shows reproduce the forecast', () => {
    fc.assert(
      fc.property(anyOutlook, ({ forecast }) => {
        const { summary, steps } = explainForecast(forecast, text, '2026-12');
        const lines = Object.fromEntries(steps.map((step) => [step.key, step.lines]));
        const baseline = readBaseline(lines.baseline);
        const factor = readTrend(lines.trend);
        const standard = rounded(baseline * factor[0], factor[1] ?? 100n);
        expect(amountsIn(formulaOf(lines.result))).toEqual([baseline, ...factor, standard]);
        expect(Number(lines.recent ? readRecent(lines.recent, standard) : standard)).toBe(
          forecast.forecastMinor,
        );
        expect(amountsIn(summary)).toContain(baseline);
      }),
      { numRuns: 400 },
    );
  });

  test('the figures shown reproduce the likely range', () => {
    fc.assert(
      fc.property(anyOutlook, ({ forecast, range }) => {
        fc.pre(range !== null && range.lowMinor < range.highMinor);
        const [amount, miss, of, low, high] = amountsIn(
          formulaOf(explainRange(range, forecast.forecastMinor, text)),
        );
        expect([low, high]).toEqual([
          miss > of ? 0n : rounded(amount * (of - miss), of),
          rounded(amount * (of + miss), of),
        ]);
      }),
    );
  });

  test('no sentence is left unfilled', () => {
    fc.assert(
      fc.property(anyOutlook, ({ forecast, range }) => {
        const all = [
          explainForecast(forecast, text, '2026-12'),
          explainConfidence(forecast.working.confidence, text),
          explainRange(range, forecast.forecastMinor, text),
        ];
        expect(JSON.stringify(all)).not.toMatch(/\{\{|undefined|NaN|null|"[a-z]+\.[a-z]/);
      }),
      { numRuns: 300 },
    );
  });
});

function forecastOf(name) {
  const { actuals, forecast } = cases.find((each) => each.name === name);
  return outlookFor(categoryWith(actuals), forecast.period).forecast;
}

function explain(name, language = 'en') {
  const forecast = forecastOf(name);
  return explainForecast(forecast, textFor(language), addMonths(forecast.period, -1));
}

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
    JSON.stringify(explainConfidence(forecastOf(name).working.confidence, textFor('en')));
  expect(shown('spec check 2')).toContain('100 × (1 − 81.65 ÷ 200.00) ≈ 59');
  expect(shown('spec check 2')).not.toContain('limited to 40');
  expect(shown('two months weigh 3 and 2')).toContain('limited to 40');
});

test('a suggestion gives its evidence in the household’s own figures', () => {
  const suggestion = {
    kind: 'recent',
    count: 12,
    billedMinor: 1000,
    recentMiss: 40,
    standardMiss: 190,
  };
  expect(suggestionSentence(suggestion, textFor('en'))).toBe(
    'Over your last 12 bills, following recent bills would have missed by 4% instead of 19%.',
  );
});
