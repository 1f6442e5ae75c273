// Statements in a home that has other things in it, and that changes between them.
import { MAX_LINES } from '@/core/limits';
import { ALL_MONTHS } from '@/core/periods';
import { undoLastImport } from '@/storage/imports';
import { moveGroups } from '@/storage/regroup';
import { storeSetup } from '@/storage/setup';
import { categories } from '@/storage/tables';
import { repeated } from '../../support/categories';
import { openHousehold } from '../../support/household';
import { importStatement, monthly } from '../../support/statements';

const FIRST = '2026-05';
const FILMS = monthly('STREAMLY', FIRST, 5, [...repeated(4, 17.99), ...repeated(4, 19.99)]);
const MUSIC = monthly('TUNEBOX', FIRST, 22, repeated(8, 9.99));
const RENT = monthly('TRANSFER TO A LANDLORD', FIRST, 7, repeated(8, 950));

let home;
beforeEach(async () => (home = await openHousehold('2027-01-06')));

const row = (name, amountMinor, lineName = null) => ({
  ...{ name, amountMinor, lineName, kind: 'fixed', months: ALL_MONTHS },
  ...{ categoryId: null, lineId: null, weekly: null, rise: null, ending: null },
});
const idOf = async (name) => (await home.category(name)).id;
const monthsOf = async (name) => Object.values((await home.category(name)).actuals);

test('bills from the set-up are not doubled under the bank’s names for them', async () => {
  const rows = [
    row('Rent', 95_000),
    row('Subscriptions', 2000, 'Films'),
    row('Subscriptions', 999, 'Music'),
  ];
  await home.store.write(storeSetup, home.profileId, { rows, currency: 'USD' });
  await importStatement(home, [...FILMS, ...MUSIC, ...RENT]);
  await importStatement(home, monthly('STREAMLY', '2027-01', 5, [19.99]));

  expect(await monthsOf('Rent')).toEqual(repeated(8, 95_000));
  expect(await home.category('Subscriptions')).toMatchObject({
    billCount: 17,
    lines: [
      { name: 'Films', dueDay: 5 },
      { name: 'Music', dueDay: 22 },
    ],
  });
});

test('one figure for all subscriptions gives way to their lines', async () => {
  const rows = [row('Subscriptions', 3000)];
  await home.store.write(storeSetup, home.profileId, { rows, currency: 'USD' });
  await importStatement(home, [...FILMS, ...MUSIC, ...RENT]);
  expect(await home.nextAmount('Subscriptions')).toBe(2998);
});

test('another account’s subscription is kept, though its day and price were once another’s', async () => {
  await importStatement(home, [...FILMS, ...RENT]);
  await importStatement(home, monthly('KESTREL', FIRST, 5, repeated(8, 17.99)));
  expect(await monthsOf('Subscriptions')).toEqual([...repeated(4, 3598), ...repeated(4, 3798)]);
});

test('a subscription that another export words differently is the same line', async () => {
  await importStatement(home, MUSIC);
  await importStatement(home, monthly('TBX MEDIA', FIRST, 22, repeated(8, 9.99)));
  expect(await home.category('Subscriptions')).toMatchObject({
    billCount: 8,
    lines: [{ name: 'Tunebox' }],
  });
});

test('a payee follows its bills to another category', async () => {
  await importStatement(home, [...FILMS.slice(0, 6), ...MUSIC.slice(0, 6), ...RENT]);
  const { id } = (await home.category('Subscriptions')).lines.find(
    ({ name }) => name === 'Tunebox',
  );
  await home.store.write(moveGroups, {
    ...{ name: 'Subscriptions', keys: [`line ${id}`] },
    ...{ fromId: await idOf('Subscriptions'), intoId: await idOf('Internet') },
  });
  await importStatement(home, [...FILMS, ...MUSIC]);
  expect(await monthsOf('Internet')).toEqual(repeated(8, 999));
  expect(await monthsOf('Subscriptions')).toEqual([...repeated(4, 1799), ...repeated(4, 1999)]);
});

test('an import is undone though its payee’s old category has gone', async () => {
  await importStatement(home, RENT.slice(0, 4), { filing: { ':a landlord': 'Rent' } });
  await importStatement(home, RENT.slice(4), { filing: { ':a landlord': 'Flat' } });
  await home.store.write(categories.remove, await idOf('Rent'));
  await home.store.write(undoLastImport, home.profileId);
  expect((await home.dump()).bills).toEqual([]);
});

test('subscriptions beyond a category’s lines are still forecast', async () => {
  const names = [...'ABCDEFGHIJKLMNOPQRSTUV'].map((letter) => `ZORBA${letter}`);
  await importStatement(
    home,
    names.flatMap((name, at) => monthly(name, FIRST, 3 + at, repeated(8, 10))),
  );
  expect((await home.category('Subscriptions')).lines).toHaveLength(MAX_LINES);
  expect(await home.nextAmount('Zorbau')).toBe(1000);
  expect(await home.nextAmount('Zorbav')).toBe(1000);
});

test('rent on the 1st and the 30th of a first statement is for that month and the next', async () => {
  await importStatement(home, [
    ['2026-10-01', 'OAK RENT', 900],
    ['2026-10-30', 'OAK RENT', 900],
  ]);
  expect((await home.category('Rent')).actuals).toEqual({ '2026-10': 90_000, '2026-11': 90_000 });
});
