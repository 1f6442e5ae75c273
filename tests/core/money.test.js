import fc from 'fast-check';
import { MAX_AMOUNT_MINOR } from '@/core/limits';
import { CURRENCIES, foreignCurrency, parseTypedAmount } from '@/core/money';
import { LANGUAGES } from '@/core/languages';
import { textFor } from '@/text';
import cases from '../cases/amounts.json';

const MORE_CASES = [
  { typed: '-$5', en: 'negative', tr: 'negative' },
  { typed: '₺-5', en: 'negative', tr: 'negative' },
  { typed: '(7.00)', en: 'negative', tr: 'negative' },
  { typed: '12,5tl', en: 1250, tr: 1250 },
  { typed: '100,-', en: 10_000, tr: 10_000 },
  { typed: '€ 1.250,–', en: 125_000, tr: 125_000 },
  { typed: '100.-- TL', en: 10_000, tr: 10_000 },
  { typed: '100-', en: 'negative', tr: 'negative' },
  { typed: '-100,-', en: 'negative', tr: 'negative' },
  { typed: '1$2', en: 'invalid', tr: 'invalid' },
  { typed: '1.234.56', en: 'invalid', tr: 'invalid' },
  { typed: '1234,567', en: 'decimals', tr: 'decimals' },
  { typed: '1,234.567', en: 'decimals', tr: 'decimals' },
  { typed: '9'.repeat(400), en: 'tooLarge', tr: 'tooLarge' },
];

describe.each(LANGUAGES)('typed amounts in %s', (language) => {
  test.each([...cases, ...MORE_CASES])('case %#', (entry) => {
    const { minor, fault } = parseTypedAmount(entry.typed, language);
    expect([entry.typed, minor ?? fault]).toEqual([entry.typed, entry[language]]);
  });

  test('every formatted amount parses back to itself', () => {
    const amounts = fc.integer({ min: 0, max: MAX_AMOUNT_MINOR });
    fc.assert(
      fc.property(amounts, fc.constantFrom(...CURRENCIES), (minor, currency) => {
        const { money, amount } = textFor(language, currency);
        expect(parseTypedAmount(money(minor), language)).toEqual({ minor });
        expect(parseTypedAmount(amount(minor), language)).toEqual({ minor });
      }),
      { numRuns: 1000 },
    );
  });

  test('any string gives an amount in range or a fault that has a message', () => {
    const amountLike = fc.string({ unit: fc.constantFrom(...'0123456789., -($₺TL') });
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), amountLike), (typed) => {
        const { minor, fault } = parseTypedAmount(typed, language);
        if (fault) return textFor(language).t(`amount.${fault}`) !== `amount.${fault}`;
        return Number.isInteger(minor) && minor >= 0 && minor <= MAX_AMOUNT_MINOR;
      }),
      { numRuns: 3000 },
    );
  });
});

test.each([
  ['en', 'USD', '$3,250.05'],
  ['en', 'TRY', '₺3,250.05'],
  ['tr', 'TRY', '₺3.250,05'],
  ['tr', 'EUR', '€3.250,05'],
  ['en', 'GBP', '£3,250.05'],
])('%s with %s writes %s', (language, currency, written) => {
  expect(textFor(language, currency).money(325005)).toBe(written);
});

test.each([
  ['€45', 'USD', 'EUR'],
  ['45 tl', 'USD', 'TRY'],
  ['45 gbp', 'EUR', 'GBP'],
  ['₺45 TL', 'TRY', undefined],
  ['45', 'USD', undefined],
])('%s in a %s home names the foreign currency %s', (typed, currency, foreign) => {
  expect(foreignCurrency(typed, currency)).toBe(foreign);
});
