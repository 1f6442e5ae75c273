import { csv, outcome, read, refusal } from './files';

const withDates = (...dates) =>
  csv('Date;Category;Amount', ...dates.map((date) => `${date};Gas;1`));
const periods = async (file, choices) =>
  (await read(file, choices)).bills.map(({ period }) => period);

test.each([
  ...['2026-03', '2026/3', '2026.03.04', '2026-03-31', '03/2026', '3.2026', '03-2026', '202603'],
  ...['04.03.2026', '4.3.26', '31/03/2026', '03/31/2026', '31-03-2026', '3/31/26', '20260304'],
  ...['2026-03-31T23:59:59-11:00', '2026-03-01T00:00:00.000Z', '31.03.2026 23:59'],
  ...['3/31/2026 11:59:00 PM', '46082', '46112.99', '46082,5', '03/03/2026'],
  ...['March 2026', 'MART 2026', 'Mar-26', "Mar '26", '4 Mart 2026', '04-Mar-26', '2026 Mar'],
  ...['March 4th, 2026', 'Wednesday, March 4, 2026', '4 Mart 2026 Çarşamba'],
])('%s is March 2026', async (date) => {
  expect(await periods(withDates(date))).toEqual(['2026-03']);
});

test('Turkish month names are read in any case, with or without their accents', async () => {
  const file = withDates('ŞUBAT 2026', 'subat 2026', 'MAYIS 2026', 'NİSAN 2026', 'Ağu 2026');
  expect(await periods(file)).toEqual(['2026-02', '2026-02', '2026-05', '2026-04', '2026-08']);
});

test.each([
  ...['2026-02-29', '2026-13', '31.04.2026', '2026', 'Mar 26', 'soon'].map((date) => [
    date,
    'invalid',
  ]),
  ['1969-12', 'tooEarly'],
  ['2027-02', 'future'],
  ['', 'empty'],
])('"%s" is an error row: %s', async (date, fault) => {
  expect(await outcome(withDates('2024-02-29', date, '2024-03', '2024-04'))).toEqual([
    ...['2024-02 Gas 100', '2024-03 Gas 100', '2024-04 Gas 100'],
    `row 3 date.${fault}`,
  ]);
});

describe('day or month first', () => {
  test('one date that reads only one way decides for its column', async () => {
    expect(await periods(withDates('04/09/2026', '23/10/2026'))).toEqual(['2026-09', '2026-10']);
    expect(await periods(withDates('04/09/2026', '10/23/2026'))).toEqual(['2026-04', '2026-10']);
  });

  test.each([
    ['nothing decides', ['2026-01', '04/09/2026']],
    ['the column has both orders', ['23/10/2026', '04/09/2026', '10/23/2026']],
    ['only a dotted date has a high day', ['23.10.2026', '04/09/2026']],
  ])('the user is asked when %s', async (_, dates) => {
    await expect(read(withDates(...dates))).rejects.toMatchObject(
      refusal('ask.order', { row: 3, value: '04/09/2026' }),
    );
  });

  test('one odd date is an error row where the others are clear', async () => {
    const dates = [1, 2, 3, 4, 5].map((month) => `2${month}/0${month}/2026`);
    const result = await outcome(withDates(...dates, '04/06/2026', '07/23/2026'));
    expect(result.slice(-2)).toEqual(['2026-06 Gas 100', 'row 8 date.invalid']);
  });

  test.each([
    [
      ['05.08.2026', '05.09.2026', '05.13.2026'],
      ['dmy', 'mdy'],
    ],
    [
      ['26/08/14', '26/09/15'],
      ['dmy', 'ymd'],
    ],
    [
      ['26/08/15', '26/09/15'],
      ['dmy', 'ymd'],
    ],
    [
      ['01/08/26', '01/09/26'],
      ['dmy', 'mdy'],
    ],
  ])('%j raises a question with the answers %j', async (dates, answers) => {
    await expect(read(withDates(...dates))).rejects.toMatchObject(
      refusal('ask.order', { answers }),
    );
  });

  test('a chosen order leaves dotted dates among slashed ones day first', async () => {
    const file = withDates('04/09/2026', '04.09.2026', '23/10/2026');
    expect(await outcome(file, { order: 'mdy' })).toEqual([
      '2026-04 Gas 100',
      '2026-09 Gas 100',
      'row 4 date.invalid',
    ]);
  });
});

test('a bill has a day only when its date has one', async () => {
  const days = async (...dates) => (await read(withDates(...dates))).bills.map(({ day }) => day);
  expect(await days('2026-03-04', '31.03.2026', '2026-04', '46082')).toEqual([4, 31, null, 1]);
  expect(await days('01.01.2026-31.01.2026')).toEqual([null]);
});
