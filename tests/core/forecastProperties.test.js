import fc from 'fast-check';
import { forecastFor } from '@/core/forecast/forecast';
import { forecastHousehold } from '@/core/forecast/household';
import { withAnswers } from '@/core/forecast/suggestions';
import { anyBills, anySettings, categoryOf, entryFor } from '../support/categories';

test('no history or setting gives NaN, a fraction of a cent or a negative amount', () => {
  function check(value, key) {
    if (value && typeof value === 'object') {
      return Object.getOwnPropertyNames(value).every((name) => check(value[name], name));
    }
    if (typeof value !== 'number') return true;
    if (/^(confidence|score)$/.test(key))
      return Number.isInteger(value) && value >= 0 && value <= 100;
    return /minor$/i.test(key) ? Number.isInteger(value) && value >= 0 : Number.isFinite(value);
  }
  fc.assert(
    fc.property(anyBills, anySettings, (bills, settings) =>
      check(entryFor(categoryOf(bills, settings), '2027-01').outlook),
    ),
    { numRuns: 400 },
  );
});

test('a forecast ignores its own month and later ones', () => {
  fc.assert(
    fc.property(anyBills, anySettings, fc.nat(), (bills, settings, index) => {
      const { period } = bills[index % bills.length];
      const earlier = bills.filter((bill) => bill.period < period);
      const amountFrom = (some) => forecastFor(categoryOf(some, settings), period)?.forecastMinor;
      expect(amountFrom(bills)).toBe(amountFrom(earlier));
    }),
    { numRuns: 300, endOnFailure: true },
  );
});

test('the first projected month is the forecast, with the same confidence', () => {
  fc.assert(
    fc.property(anyBills, anySettings, (bills, settings) => {
      const { forecast, projection } = entryFor(categoryOf(bills, settings), '2027-01').outlook;
      fc.pre(forecast !== null);
      expect(forecast).toMatchObject(projection[0]);
    }),
  );
});

test('accepting every suggestion leaves no question open', () => {
  const anyHome = fc.array(fc.tuple(anyBills, fc.constantFrom('Gas', 'Rent')), { maxLength: 3 });
  fc.assert(
    fc.property(anyHome, fc.constantFrom('2026-12', '2027-01', '2027-06'), (home, today) => {
      const categories = home.map(([bills, name], id) => categoryOf(bills, { id, name }));
      const answers = forecastHousehold(categories, today).questions.map((suggestion) => ({
        suggestion,
      }));
      const left = forecastHousehold(withAnswers(categories, answers), today).questions;
      // Taking a one-off out of an irregular bill can uncover a rhythm, which is new evidence.
      const marked = answers.filter(({ suggestion }) => suggestion.kind === 'oneOff');
      const isNew = ({ kind, category }) =>
        kind === 'schedule' &&
        marked.some(({ suggestion }) => suggestion.category.id === category.id);
      expect(left.filter((each) => !isNew(each)).map(({ key }) => key)).toEqual([]);
    }),
    { numRuns: 300, endOnFailure: true },
  );
});
