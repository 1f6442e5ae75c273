import fc from 'fast-check';
import { toDate } from '@/core/days';
import { periodsFrom } from '@/core/periods';
import { patchWithLine } from '@/core/plan/patches';
import { undoLastImport } from '@/storage/imports';
import { readPayees } from '@/storage/payees';
import { textFor } from '@/text';
import { seriesText } from '@/text/payees';
import { payeeReader } from '@/transfer/import';
import { repeated } from '../../support/categories';
import { openHousehold } from '../../support/household';
import { importStatement, monthly, previewStatement, statementOf } from '../../support/statements';

const FIRST = '2026-05';
const dayAfterStart = (days) => new Date(Date.UTC(2026, 4, 2 + days)).toISOString().slice(0, 10);
const everyWeek = (text, amountAt, count = 34) =>
  Array.from({ length: count }, (_, at) => [dayAfterStart(7 * at), text, amountAt(at)]);
const visits = (text, days) => days.map((day, at) => [dayAfterStart(day), text, 20 + 3 * at]);
const GROCERIES = everyWeek('OAKFIELD #', (at) => 40 + ((at * 37) % 53));
const FILMS = monthly('STREAMLY.COM # CA', FIRST, 5, repeated(8, 17.99));
const MUSIC = monthly('TUNEBOX #', FIRST, 22, repeated(8, 9.99));
const WATER = monthly('VALLEY WATER', FIRST, 14, [41, 38.5, 44.2, 47, 45.1, 39, 36.4, 40]);
const RENT = monthly('TRANSFER TO A LANDLORD', FIRST, 7, repeated(8, 950));
const ALL = [...GROCERIES, ...FILMS, ...MUSIC, ...WATER, ...RENT];

const between = (payments, from, to) => payments.filter(([date]) => date >= from && date <= to);

let home;
beforeEach(async () => (home = await openHousehold('2027-01-06')));

const previewOf = (payments, options) => previewStatement(home, statementOf(payments), options);
const storedBills = async () =>
  (await home.dump()).bills.map((bill) => `${bill.date} ${bill.note} ${bill.amount_minor}`).sort();
async function evidenceOf(payments) {
  const { groups } = await previewOf([...GROCERIES, ...payments]);
  const ticked = groups.filter(({ name }) => name !== null);
  return ticked.flatMap(({ series }) => series.map((each) => seriesText(each, textFor('en'))));
}

test.each([
  ['Spotify USA PQ77DY1K5', 'Spotify'],
  ['PAYPAL *SPOTIFY 4029357733', 'Spotify'],
  ['PURCHASE AUTHORIZED ON 05/04 STREAMLY.COM LOS GATOS CA CARD 1234', 'Streamly'],
  ['DIRECT DEBIT PAYMENT TO VALLEY WATER REF 12345678', 'Valley Water'],
  ['STREAMLY ON 04 MAY', 'Streamly'],
  ['İGDAŞ 49916725 MART FATURASI', 'İgdaş'],
  ['MART KİRA ÖDEMESİ', 'Kira'],
  ['FRESH MART #552', 'Fresh Mart'],
  ['ECZANE İSTANBUL', 'Eczane'],
  ['O2 UK', 'O2'],
  ['ZORBA6462495', 'Zorba'],
  ['BT/2169481', 'BT'],
  ['ZORBA FITNESS/2169481', 'Zorba Fitness'],
  ['JAN ZORBA', 'Zorba'],
  ['123456', '123456'],
])('the payee of %s is %s', (text, payee) => expect(payeeReader()(text)).toBe(payee));

describe('what recurs as a bill', () => {
  test.each([
    ['a weekly cleaner', everyWeek('BRIGHT HOMES', () => 45), ['Weekly, on Saturday · $45.00']],
    [
      'a quarterly utility with an unknown name',
      monthly('ZORBA', FIRST, 10, [120, null, null, 131.5, null, null, 140.2]),
      ['Every 3 months, about the 10th · varies'],
    ],
    [
      'a yearly fee',
      [
        ['2025-06-03', 'KESTREL', 79],
        ['2026-06-05', 'KESTREL', 79],
      ],
      ['Yearly, in June, about the 3rd · $79.00'],
    ],
    [
      'a price that rose, and one that has just risen',
      monthly('ZORBA', FIRST, 10, [8, 8, 8, 9, 9, 9, 9, 11]),
      ['Monthly, about the 10th · $9.00, now $11.00'],
    ],
    [
      'two subscriptions from one payee',
      [
        ...monthly('ZORBA', FIRST, 4, repeated(8, 2.99)),
        ...monthly('ZORBA', FIRST, 19, repeated(8, 10.99)),
      ],
      ['Monthly, about the 4th · $2.99', 'Monthly, about the 19th · $10.99'],
    ],
    [
      'two at one price',
      [
        ...monthly('ZORBA', FIRST, 4, repeated(8, 5)),
        ...monthly('ZORBA', FIRST, 19, repeated(8, 5)),
      ],
      ['Monthly, about the 4th · $5.00', 'Monthly, about the 19th · $5.00'],
    ],
    [
      'a membership among a shop’s payments',
      [
        ...everyWeek('AMAZON #', (at) => 11 + at * 1.37),
        ...monthly('AMAZON #', FIRST, 12, repeated(8, 8.99)),
      ],
      ['Monthly, about the 12th · $8.99'],
    ],
    [
      'a yearly fee that rose',
      [
        ['2025-06-03', 'KESTREL', 79],
        ['2026-06-05', 'KESTREL', 85],
      ],
      ['Yearly, in June, about the 3rd · varies'],
    ],
    [
      'not visits that wander through the month',
      visits('KESTREL', [0, 24, 49, 74, 110, 147, 184, 220]),
      [],
    ],
    [
      'not a filling station with gas in its name',
      visits('KESTREL GAS', [0, 3, 50, 58, 61, 130, 139, 200]),
      [],
    ],
    ['not a card’s repayment', monthly('ZORBA CREDIT CRD AUTOPAY', FIRST, 9, repeated(8, 300)), []],
    ['not a weekly coffee at one price', everyWeek('CORNER COFFEE', () => 3.5), []],
    ['not savings', monthly('TRANSFER TO SAVINGS', FIRST, 26, repeated(8, 200)), []],
    ['not two visits a month apart', monthly('KESTREL', FIRST, 9, [25, 25]), []],
    ['not a shop that is named after a utility', [['2026-06-03', 'WATER STREET BOOKS', 12]], []],
  ])('%s', async (_, payments, evidence) => expect(await evidenceOf(payments)).toEqual(evidence));
});

describe('texts that begin alike', () => {
  const ending = (ends, payments) =>
    payments.map(([date, text, amount], at) => [date, `${text} ${ends[at % ends.length]}`, amount]);
  const FEES = monthly('ZORBA CLUB', FIRST, 10, repeated(8, 30));
  async function tickedOf(payments) {
    const { groups } = await previewOf([...GROCERIES, ...payments]);
    return groups.flatMap(({ name, label, count }) => (name ? `${label} ${count}` : [])).sort();
  }

  test.each([
    ['references of letters', 'QWHZA PLOKE MNBVU TREWS HGFDI XCVBO LKJHA POIUY'.split(' ')],
    ['changing towns', ['LEEDS', 'SAN JOSE', 'YORK']],
    ['one odd reference', [...repeated(7, 'A1B2C3D4'), 'QWHZAPLO']],
  ])('are one payee with %s', async (_, ends) =>
    expect(await tickedOf(ending(ends, FEES))).toEqual(['Zorba Club 8']),
  );

  test('stay two if each is a bill by itself', async () => {
    const films = monthly('ZORBA FILMS', FIRST, 20, repeated(8, 12));
    expect(await tickedOf([...FEES, ...films])).toEqual(['Zorba Club 8', 'Zorba Films 8']);
  });

  test('stay two if they name two bills, though they take turns', async () => {
    const both = monthly('CITY', FIRST, 10, [40, 55, 42, 58, 41, 52, 44, 57]);
    expect(await tickedOf(ending(['WATER', 'GAS'], both))).toEqual(['City Gas 4', 'City Water 4']);
  });

  test('are the remembered payee in a statement of one month', async () => {
    await importStatement(home, FEES.slice(0, 7));
    expect(await tickedOf(ending(['QWHZA'], FEES.slice(7)))).toEqual(['Zorba Club 1']);
  });
});

test('Confirm files the bills, and sets their plans as they were shown', async () => {
  const { ticked } = await importStatement(home, ALL);
  expect(ticked).toEqual({
    Streamly: 'Subscriptions',
    Tunebox: 'Subscriptions',
    'Valley Water': 'Water',
    'A Landlord': 'A Landlord',
  });
  expect(await home.category('Subscriptions')).toMatchObject({
    kind: 'fixed',
    lines: [
      { name: 'Streamly', dueDay: 5, paysItself: true },
      { name: 'Tunebox', dueDay: 22 },
    ],
  });
  expect(await home.category('Water')).toMatchObject({ dueDay: 14, paysItself: false });
  expect(await home.nextAmount('Subscriptions')).toBe(2798);
  expect(await home.nextAmount('A Landlord')).toBe(95_000);
  expect((await home.forecast()).questions).toEqual([]);
});

test('rent that is paid a day or two before the 1st belongs to the month that it is for', async () => {
  const dates = ['05-01', '05-29', '07-01', '07-31', '09-01', '10-02', '10-30', '12-01'];
  await importStatement(
    home,
    dates.map((date) => [`2026-${date}`, 'OAK RENT', 900]),
  );
  expect(Object.keys((await home.category('Rent')).actuals)).toEqual(periodsFrom(FIRST, 8));
});

test('a line that the user made keeps its terms, and gets its payments', async () => {
  await home.add('Subscriptions', '2026-12', 1799);
  await home.change('Subscriptions', () => ({
    kind: 'fixed',
    lines: [
      {
        ...{ id: 1, name: null, months: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] },
        ...{ weekly: null, dueDay: 6, paysItself: true },
        priceChanges: [{ period: '2026-12', kind: 'amount', amountMinor: 1799 }],
      },
    ],
  }));
  await importStatement(home, [...GROCERIES, ...FILMS, ...MUSIC]);
  const { lines, actuals } = await home.category('Subscriptions');
  expect(lines).toMatchObject([{ id: 1, dueDay: 6, paysItself: true }, { name: 'Tunebox' }]);
  expect(Object.values(actuals)).toEqual(repeated(8, 2798));
});

test('a line that is named after one service does not take another at its price', async () => {
  await home.change('Subscriptions', (plan) =>
    patchWithLine(plan, { name: 'Netflix', amountMinor: 1799 }),
  );
  await importStatement(home, [...GROCERIES, ...FILMS]);
  expect(await home.nextAmount('Subscriptions')).toBe(3598);
});

describe('the next statement', () => {
  const [EARLY, LATE] = [between(ALL, FIRST, '2026-10-31'), between(ALL, '2026-11', '2027')];

  test('keeps each choice, whatever its columns and however short it is', async () => {
    await importStatement(home, EARLY, { filing: { ':tunebox': null, ':valley water': 'Dues' } });
    const csv = statementOf(between(ALL, '2026-11', '2026-11-31'), 'Booked,Payee,Value');
    const { ticked, news } = await previewStatement(home, csv);
    expect(ticked).toEqual({
      Streamly: 'Subscriptions',
      'Valley Water': 'Dues',
      'A Landlord': 'A Landlord',
    });
    expect(news).toEqual([]);
  });

  test('shows only a new payee, a changed price and a bill that has stopped', async () => {
    await importStatement(home, EARLY);
    const { news, silent } = await previewOf([
      ...LATE.filter(([, text]) => !/STREAMLY|TUNEBOX/.test(text)),
      ...monthly('STREAMLY.COM # CA', '2026-11', 5, [17.99, 19.99]),
      ...monthly('KESTREL', '2026-11', 12, [6, 6]),
    ]);
    expect({ news: news.sort(), silent }).toEqual({
      news: ['Kestrel', 'Streamly'],
      silent: ['Tunebox'],
    });
  });

  test('of one month finds a subscription, with the payments that it had passed over', async () => {
    for (const period of periodsFrom(FIRST, 3)) {
      await importStatement(home, between(ALL, period, `${period}-31`));
    }
    expect(Object.values((await home.category('Subscriptions')).actuals)).toEqual(
      repeated(3, 2798),
    );
  });
});

describe('payments are matched one by one', () => {
  test.each(['skip', 'replace'])(
    'so under %s, files that overlap from mid-month lose none',
    async (policy) => {
      await importStatement(home, between(ALL, FIRST, '2026-09-17'));
      await importStatement(home, between(ALL, '2026-09-10', '2027'), { policy });
      expect(await storedBills()).toHaveLength(32);
      expect((await home.category('Subscriptions')).actuals['2026-09']).toBe(2798);
    },
  );

  test('so Add doubles only those that are in both', async () => {
    await importStatement(home, between(ALL, FIRST, '2026-09-17'));
    await importStatement(home, between(ALL, '2026-09-10', '2027'), { policy: 'add' });
    expect(await storedBills()).toHaveLength(33);
  });

  test('and a typed bill is recognised, with or without its day', async () => {
    await home.add('Water', '2026-11', 3600, 'read by hand');
    await home.add('Water', '2026-12', 4000, { date: '2026-12-20', isUnpaid: true });
    const { plan } = await importStatement(home, WATER, { policy: 'replace' });
    expect([plan.added.length, plan.duplicateCount]).toEqual([6, 2]);
    expect(await storedBills()).toContain('2026-11-14 read by hand 3640');
    expect((await home.category('Water')).unpaid).toEqual([]);
  });

  test('and a month that is covered in part is not forecast from, until the rest is in', async () => {
    const both = [
      ...monthly('ZORBA ENERGY', FIRST, 6, [60, 62, 58, 61, 59, 63, 60, 61.5]),
      ...monthly('ZORBA ENERGY', FIRST, 23, [90, 88, 93, 91, 89, 92, 87, 90.5]),
    ];
    await importStatement(home, between(both, FIRST, '2026-12-15'));
    expect(await home.nextAmount('Zorba Energy')).toBeGreaterThan(14_500);
    await importStatement(home, between(both, '2026-12-16', '2027'));
    expect((await home.entry('Zorba Energy')).outlook.forecast.working.latest).toMatchObject({
      period: '2026-12',
      amountMinor: 15_200,
    });
  });
});

test('any overlapping cuts of a statement, in any order, give the same bills, and each can be undone', async () => {
  await importStatement(home, ALL);
  const whole = await storedBills();
  const days = periodsFrom(FIRST, 8).flatMap((period) =>
    [1, 8, 15, 22].map((day) => toDate(period, day)),
  );
  const anyFiles = fc
    .tuple(fc.subarray(days.slice(1), { minLength: 1, maxLength: 5 }), fc.nat(3))
    .map(([cuts, overlap]) =>
      [days[0], ...cuts].map((from, at) => {
        const to = days[days.indexOf(cuts[at] ?? days.at(-1)) + overlap + Number(!cuts[at])];
        return between(ALL, from, to ?? '2027');
      }),
    )
    .chain((files) => fc.shuffledSubarray(files, { minLength: files.length }));

  const stateOf = async () => ({
    ...(await home.dump()),
    snapshots: null,
    payees: await home.store.read(readPayees, home.profileId),
  });
  await fc.assert(
    fc.asyncProperty(anyFiles, fc.constantFrom('skip', 'replace'), async (files, policy) => {
      home = await openHousehold('2027-01-06');
      for (const file of files) {
        const before = await stateOf();
        const { plan } = await importStatement(home, file, { policy });
        if (plan.added.length === 0) continue;
        await home.store.write(undoLastImport, home.profileId);
        expect(await stateOf()).toEqual(before);
        await importStatement(home, file, { policy });
      }
      expect(await storedBills()).toEqual(whole);
    }),
    { numRuns: 15 },
  );
});
