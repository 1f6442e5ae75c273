import fc from 'fast-check';
import { forecastFor } from '@/core/forecast/forecast';
import { toHistory } from '@/core/forecast/history';
import { outlookFor } from '@/core/forecast/outlook';
import { ALL_MONTHS } from '@/core/periods';
import { anyActuals, categoryWith } from '../support/categories';

const anyBills = anyActuals.map(toHistory);

test('no history or setting gives NaN, a fraction of a cent or a negative amount', () => {
  const settings = fc.record({
    followsRecent: fc.boolean(),
    billingMonths: fc.subarray(ALL_MONTHS),
  });
  function check(value, key) {
    if (value && typeof value === 'object')
      return Object.entries(value).every(([name, inner]) => check(inner, name));
    if (typeof value !== 'number') return true;
    if (/^(confidence|score)$/.test(key))
      return Number.isInteger(value) && value >= 0 && value <= 100;
    return /minor$/i.test(key) ? Number.isInteger(value) && value >= 0 : Number.isFinite(value);
  }
  fc.assert(
    fc.property(anyActuals, settings, (actuals, fields) =>
      check(outlookFor(categoryWith(actuals, fields), '2027-01')),
    ),
    { numRuns: 500 },
  );
});

test('a forecast ignores its own month and later ones', () => {
  fc.assert(
    fc.property(anyBills, fc.nat(), fc.boolean(), (history, index, followsRecent) => {
      const at = index % history.length;
      const { period } = history[at];
      expect(forecastFor(history, period, followsRecent)).toEqual(
        forecastFor(history.slice(0, at), period, followsRecent),
      );
    }),
  );
});
