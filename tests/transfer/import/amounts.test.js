import fc from 'fast-check';
import { MAX_AMOUNT_MINOR } from '@/core/limits';
import { LANGUAGES } from '@/core/languages';
import { textFor } from '@/text';
import { csv, outcome, read, refusal } from './files';

const withAmounts = (...amounts) =>
  csv('Date;Category;Amount', ...amounts.map((amount) => `2026-03;Gas;${amount}`));
const minors = async (file, choices) =>
  (await read(file, choices)).bills.map(({ amountMinor }) => amountMinor);

test.each([
  ['212,40', 21240],
  ['1.212,4 TL', 121240],
  ['$1,212.40', 121240],
  ['1\u00a0212,40 €', 121240],
  ['1.234.567', 123456700],
  ['+7', 700],
  ['1,2124E+03', 121240],
  ['0', 0],
  ['0.125', 13],
  ['1.0049', 100],
  ['9,9950', 1000],
  ['9999999.99', MAX_AMOUNT_MINOR],
])('%s is %i', async (amount, minor) => {
  expect(await minors(withAmounts(amount))).toEqual([minor]);
});

test.each([
  ...['-18', '−18.00', '–18', '(18.00)', '18.00-', '-$18', '$-18', "'-18", '-3.250'].map(
    (amount) => [amount, 'negative'],
  ),
  ...['12 kWh', '1.2.3', '12,34.56', '1e3', '18 CR', '5%', 'NA', '.'].map((amount) => [
    amount,
    'invalid',
  ]),
  ['9999999.995', 'tooLarge'],
  ['', 'empty'],
])('"%s" is an error row: %s', async (amount, fault) => {
  const file = withAmounts(amount, '12.50');
  expect(await outcome(file)).toEqual(['2026-03 Gas 1250', `row 2 amount.${fault}`]);
});

test('the rest of the column decides what 3.250 means', async () => {
  expect(await minors(withAmounts('3.250', '12,50'))).toEqual([325000, 1250]);
  expect(await minors(withAmounts('3.250', '12.50'))).toEqual([325, 1250]);
});

test.each([[['40', '3.250', '4.500']], [['12,50', '3.250', '12.50']]])(
  'the user is asked about %j',
  async (amounts) => {
    await expect(read(withAmounts(...amounts))).rejects.toMatchObject(
      refusal('ask.decimal', { row: 3, value: '3.250' }),
    );
  },
);

test('one odd amount neither decides against like amounts, nor spoils a clear column', async () => {
  const odd = withAmounts('1.250', '1.310', '980.5');
  await expect(read(odd)).rejects.toMatchObject(refusal('ask.decimal', { row: 2 }));
  expect(await minors(withAmounts('1.250', '1.310', '980,5'))).toEqual([125000, 131000, 98050]);
  await expect(read(withAmounts('980.50', '1.250'))).rejects.toMatchObject(refusal('ask.decimal'));
  const clear = withAmounts(...Array(5).fill('980,50'), '1.250', '9.5');
  expect((await outcome(clear)).slice(-2)).toEqual(['2026-03 Gas 125000', 'row 8 amount.invalid']);
});

test('an amount that contradicts the chosen mark is an error row', async () => {
  expect(await outcome(withAmounts('3.250', '12.50'), { decimal: ',' })).toEqual([
    '2026-03 Gas 325000',
    'row 3 amount.invalid',
  ]);
});

test('every amount that the app shows reads back exactly', async () => {
  const amounts = fc.array(fc.nat(MAX_AMOUNT_MINOR), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(amounts, fc.constantFrom(...LANGUAGES), async (expected, language) => {
      const file = withAmounts(...expected.map(textFor(language, 'TRY').money));
      expect(await minors(file)).toEqual(expected);
    }),
  );
});
