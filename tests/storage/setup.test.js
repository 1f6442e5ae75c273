import { yearAhead } from '@/core/forecast/yearAhead';
import { commonBills } from '@/core/setup/commonBills';
import { blankRow, setupRows } from '@/core/setup/rows';
import { readHome } from '@/storage/ledgers';
import { forecastAfterSetup, storeSetup } from '@/storage/setup';
import { rehearse } from '@/storage/store';
import { openHousehold } from '../support/household';

let home;
beforeEach(async () => (home = await openHousehold('2026-10-12')));

async function allRows() {
  const { calendar } = await home.forecast();
  const { categories } = await home.store.read(readHome, home.profileId);
  return setupRows({ categories, calendar, currency: 'TRY' }, 'en', ({ name }) => name);
}
const listed = async (name) => (await allRows()).find((row) => row.name === name);

/** The listed rows that `changes` names, with those changes. */
async function setupOf(changes, more) {
  const all = await allRows();
  const rows = Object.entries(changes).map(([name, fields]) => ({
    ...(all.find((row) => row.name === name) ?? blankRow(name, { name })),
    ...fields,
  }));
  return { rows, currency: 'TRY', ...more };
}

const setUp = async (...args) =>
  home.store.write(storeSetup, home.profileId, await setupOf(...args));
const billsOf = async (name) =>
  (await home.category(name)).bills.map(({ period, amountMinor }) => [period, amountMinor]);

const ISTANBUL = {
  Rent: { amountMinor: 2_500_000, rise: { month: 7, basisPoints: 3500 } },
  MTV: { amountMinor: 320_000 },
  DASK: { amountMinor: 90_000, months: [1] },
  Water: { amountMinor: 40_000 },
};

test('the list follows the language and the currency', () => {
  const names = (...args) => commonBills(...args).map((bill) => bill.names.en);
  expect(names('tr', 'TRY')).toEqual(expect.arrayContaining(['Rent', 'Dues', 'DASK', 'MTV']));
  expect(names('en', 'GBP')).toContain('Council tax');
  expect(names('en', 'GBP')).not.toContain('MTV');
});

test('each amount is a bill in the month that it was last paid, and none is scored', async () => {
  await setUp({ ...ISTANBUL, Internet: { amountMinor: 55_000, isPaidThisMonth: true } });
  expect(await billsOf('Rent')).toEqual([['2026-09', 2_500_000]]);
  expect(await billsOf('MTV')).toEqual([['2026-07', 320_000]]);
  expect(await billsOf('DASK')).toEqual([['2026-01', 90_000]]);
  expect(await billsOf('Internet')).toEqual([['2026-10', 55_000]]);
  const { entries, questions } = await home.forecast();
  expect(entries.map(({ outlook }) => outlook.accuracy)).toEqual(entries.map(() => null));
  expect(questions).toEqual([]);
});

test('day one knows January’s taxes and July’s rent', async () => {
  await setUp(ISTANBUL);
  const { entries, calendar } = await home.forecast();
  const { months } = yearAhead(entries, calendar);
  const totals = Object.fromEntries(months.map((each) => [each.period, each.forecastMinor]));
  expect(totals).toMatchObject({
    '2026-12': 2_540_000,
    '2027-01': 2_950_000,
    '2027-07': 3_735_000,
    '2027-08': 3_415_000,
  });
});

test('its preview is the forecast that it gives, and stores nothing', async () => {
  const [setup, before] = [
    await setupOf(ISTANBUL, { inflationBasisPoints: 3500 }),
    await home.dump(),
  ];
  const preview = await home.store.read(rehearse, forecastAfterSetup, home.profileId, setup);
  expect(await home.dump()).toEqual(before);
  await home.store.write(storeSetup, home.profileId, setup);
  expect((await home.forecast()).total).toEqual(preview.total);
});

describe('a second run', () => {
  beforeEach(() => setUp(ISTANBUL));

  test('with nothing changed leaves the forecast and the bills as they are', async () => {
    const yearOf = async () =>
      (await home.forecast()).entries.map(({ outlook }) =>
        outlook.projection.map((each) => each.forecastMinor),
      );
    const before = await yearOf();
    await setUp({ Rent: {}, MTV: {}, DASK: {}, Water: {} });
    expect(await yearOf()).toEqual(before);
    expect((await home.dump()).bills).toHaveLength(4);
  });

  test('corrects an amount, and takes a cleared one away', async () => {
    await setUp({ Rent: { amountMinor: 2_600_000 }, MTV: { amountMinor: null } });
    expect(await billsOf('Rent')).toEqual([['2026-09', 2_600_000]]);
    expect(await home.entry('MTV')).toBeUndefined();
  });

  test('months later keeps each bill in its month, and a rise that has passed', async () => {
    await home.openOn('2027-09-10');
    await setUp({ Rent: {}, Water: {}, MTV: {} });
    expect(await billsOf('Rent')).toEqual([['2026-09', 2_500_000]]);
    expect(await billsOf('Water')).toEqual([['2026-09', 40_000]]);
    expect(await home.nextAmount('Rent')).toBe(3_375_000);
  });

  test.each([
    [{ month: 7, basisPoints: 2000 }, 4_050_000],
    [null, 3_375_000],
  ])('that changes a rise to %j keeps the one that has happened', async (rise, nextJuly) => {
    await home.openOn('2027-09-10');
    await setUp({ Rent: { rise } });
    const { projection } = (await home.entry('Rent')).outlook;
    expect(projection.slice(8, 10)).toMatchObject([
      { period: '2028-06', forecastMinor: 3_375_000 },
      { period: '2028-07', forecastMinor: nextJuly },
    ]);
  });

  test('in the month of a rise keeps a typed amount beside a new percent', async () => {
    await home.openOn('2027-07-03');
    await setUp({ Rent: { amountMinor: 3_200_000, rise: { month: 7, basisPoints: 2500 } } });
    const { projection } = (await home.entry('Rent')).outlook;
    expect(projection[0].forecastMinor).toBe(3_200_000);
    expect(projection.at(-1).forecastMinor).toBe(4_000_000);
  });

  test('months later ends a cleared bill, keeps its records, and can start it again', async () => {
    await home.openOn('2027-01-10');
    await setUp({ Rent: { amountMinor: null } });
    expect(await home.nextAmount('Rent')).toBeUndefined();
    expect(await billsOf('Rent')).toEqual([['2026-09', 2_500_000]]);
    expect(await listed('Rent')).toMatchObject({ amountMinor: null, hasBills: true });
    await setUp({ Rent: { amountMinor: 3_000_000 } });
    expect(await home.nextAmount('Rent')).toBe(3_000_000);
  });

  test('months later shows a weekly bill at the price that it has risen to', async () => {
    const weekly = { weeks: 1, date: '2026-10-12' };
    await setUp({ Cleaner: { amountMinor: 4000, weekly, rise: { month: 1, basisPoints: 1000 } } });
    await home.openOn('2027-03-10');
    await setUp({ Cleaner: {} });
    expect((await listed('Cleaner')).amountMinor).toBe(4400);
  });

  test('never touches a bill that the user entered', async () => {
    await home.add('Rent', '2026-10', 2_500_000);
    const { bills } = await home.dump();
    await setUp({ Rent: { amountMinor: 2_700_000 } });
    expect((await home.dump()).bills).toEqual(bills);
    expect(await home.nextAmount('Rent')).toBe(2_700_000);
  });
});

test('a bill that was set up and never entered is asked about, but not dropped unseen', async () => {
  const weekly = { weeks: 1, date: '2026-10-12' };
  await setUp({ ...ISTANBUL, Cleaner: { amountMinor: 4000, weekly } });
  await home.openOn('2027-01-20');
  await home.addMonths('Electricity', '2026-10', [90_000, 99_000, 80_000, 95_000]);
  const names = ['Rent', 'Water', 'Cleaner'];
  for (const name of names) expect((await home.question(name)).answer).toBe('keep');
  await home.accept();
  expect(await Promise.all(names.map(home.nextAmount))).toEqual([2_500_000, 40_000, 16_000]);
});

test('a first bill is scored against what the set-up led to', async () => {
  await setUp(ISTANBUL);
  await home.openOn('2026-11-20');
  await home.add('Water', '2026-11', 50_000);
  expect((await home.entry('Water')).outlook.accuracy).toEqual({ score: 80, count: 1 });
});
