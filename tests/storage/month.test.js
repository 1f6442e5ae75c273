import { judgeTyped } from '@/core/month/typedBill';
import { deleteBill, saveBill } from '@/storage/bills';
import { enterFixedBills } from '@/storage/month';
import { answerQuestions } from '@/storage/plans';
import { openCurrentMonth } from '@/storage/snapshots';
import { repeated } from '../support/categories';
import { editBill, openHousehold } from '../support/household';

const NOW = '2027-01';
let home;
const write = (...job) => home.store.write(...job);
const save = async (name, amountMinor) =>
  write(saveBill, home.profileId, {
    categoryId: (await home.category(name)).id,
    period: NOW,
    amountMinor,
  });
const namesToCome = async () => (await home.overview()).toCome.map(({ category }) => category.name);
const settled = async (name) => [await home.nextAmount(name), await home.question(name)];

beforeEach(async () => {
  home = await openHousehold('2027-01-06');
  for (const period of ['2026-09', '2026-10', '2026-11', '2026-12']) {
    await home.add('Dues', period, 20_000, `Receipt of ${period}`);
    await home.add('Subscriptions', period, 999, 'Music');
    await home.add('Subscriptions', period, 1599, 'Films');
  }
  await write(openCurrentMonth, home.profileId);
});

describe('one tap', () => {
  test('enters every fixed bill once, with the notes that tell a pair apart', async () => {
    const picks = await home.oneTapPicks();
    const [entered, again] = await Promise.all(
      [1, 2].map(() => write(enterFixedBills, NOW, picks)),
    );
    expect(entered.map(({ amountMinor, note, period }) => [amountMinor, note, period])).toEqual([
      [20_000, null, NOW],
      [999, 'Music', NOW],
      [1599, 'Films', NOW],
    ]);
    expect(again).toEqual([]);
    expect(await home.overview()).toMatchObject({ toCome: [], enteredMinor: 22_598 });
  });

  test('enters all or none', async () => {
    const before = await home.dump();
    home.connection.beforeStatement = (sql) => {
      if (sql.includes('SET frozen')) throw new Error('Disk full');
    };
    await expect(home.oneTap()).rejects.toThrow('Disk full');
    expect(await home.dump()).toEqual(before);
  });

  test.each([
    ['Mine', 'Hers'],
    ['Hers', 'Mine'],
  ])('tells two bills of one amount apart by their notes: %s leaves %s', async (paid, left) => {
    for (const note of ['Mine', 'Hers'])
      await home.addMonths('Phone', '2026-11', [3500, 3500], note);
    const phones = async () =>
      (await home.oneTapPicks()).filter(({ category }) => category.name === 'Phone');
    await write(
      enterFixedBills,
      NOW,
      (await phones()).filter(({ charge }) => charge.line.name === paid),
    );
    expect((await phones()).map(({ charge }) => charge.line.name)).toEqual([left]);
  });

  test('gives each bill of a weekly line its date, and leaves the other weeks to come', async () => {
    for (const day of ['07', '14', '21', '28']) {
      await home.add('Cleaner', '2026-12', 6000, { date: `2026-12-${day}` });
    }
    home.setClock('2027-01-11');
    const weeks = (await home.oneTap()).filter(({ date }) => date !== null);
    expect(weeks).toMatchObject([
      { date: '2027-01-04', isUnpaid: false },
      { date: '2027-01-11', isUnpaid: false },
    ]);
    const [rest] = (await home.overview()).toCome.filter(
      ({ category }) => category.name === 'Cleaner',
    );
    expect(rest.charges.map(({ day }) => day)).toEqual([18, 25]);
  });

  test('is undone, and the figure then on show is still the one that is scored', async () => {
    const { bills } = await home.dump();
    const takeBack = await home.undoable(enterFixedBills, NOW, await home.oneTapPicks());
    await takeBack();
    expect((await home.dump()).bills).toEqual(bills);
    await home.add('Dues', '2026-12', 6000);
    expect((await home.overview()).toCome[0].expectedMinor).toBe(20_000);
    expect((await save('Dues', 26_000)).result.forecastMinor).toBe(20_000);
  });
});

test('a month of two bills is scored after the second', async () => {
  expect((await save('Subscriptions', 1799)).result).toBeNull();
  expect((await save('Subscriptions', 999)).result).toEqual({
    forecastMinor: 2598,
    actualMinor: 2798,
  });
  expect((await home.question('Subscriptions')).evidence.prices).toMatchObject([
    { line: { name: 'Films' }, priceMinor: 1599, bills: [{ amountMinor: 1799 }] },
  ]);
});

describe('a different amount for a fixed bill', () => {
  test('as a new price, is the next forecast, keeps its score, and is not asked about again', async () => {
    await save('Dues', 25_000);
    await home.accept({ Dues: 'update' });
    expect(await home.category('Dues')).toMatchObject({
      kind: 'fixed',
      frozen: [{ period: NOW, forecastMinor: 20_000 }],
    });
    expect(await settled('Dues')).toEqual([25_000, undefined]);
    await home.openOn('2027-02-06');
    await home.add('Dues', '2027-02', 25_000);
    expect(await settled('Dues')).toEqual([25_000, undefined]);
  });

  test('as a new price, is the next forecast even after several rises', async () => {
    await home.addMonths('Internet', '2025-12', [...repeated(10, 3000), 3300, 3600, 3900, 7000]);
    await home.accept({ Internet: 'newPrice' });
    expect(await settled('Internet')).toEqual([7000, undefined]);
  });

  test.each([
    ['alone', 'Dues', [25_000], 20_000],
    ['as one of a pair', 'Subscriptions', [1599, 1299], 2598],
  ])('just this once, %s, is in place of the usual bill', async (_, name, amounts, usual) => {
    for (const amount of amounts) await save(name, amount);
    const question = await home.question(name);
    const takeBack = await home.undoable(answerQuestions, home.profileId, [
      { question, answer: 'once' },
    ]);
    expect((await home.category(name)).bills.filter(({ role }) => role !== 'usual')).toMatchObject([
      { amountMinor: amounts.at(-1), role: 'inPlace' },
    ]);
    expect(await settled(name)).toEqual([usual, undefined]);
    expect(await namesToCome()).not.toContain(name);
    await takeBack();
    expect((await home.question(name)).id).toBe(question.id);
  });

  test('as an extra bill, leaves the usual one to come', async () => {
    await save('Dues', 7500);
    await home.accept({ Dues: 'extra' });
    expect(await home.nextAmount('Dues')).toBe(20_000);
    expect(await namesToCome()).toContain('Dues');
  });

  test('is not asked about as a new price once the usual one has followed it', async () => {
    const { bill } = await save('Dues', 25_000);
    expect((await home.question('Dues')).kind).toBe('newPrice');
    await home.openOn('2027-02-06');
    const later = await home.add('Dues', '2027-02', 20_000);
    expect((await home.question('Dues')).kind).toBe('lines');
    await write(deleteBill, later.id);
    await write(editBill, bill, { amountMinor: 20_100 });
    expect((await home.question('Dues'))?.kind).not.toBe('newPrice');
  });
});

test('before a bill has a range, over twice its highest is unusual', async () => {
  await home.addMonths('Sewer', '2026-08', [3000, 4000, 3400, 3800, 3200]);
  const { plan } = await home.entry('Sewer');
  const judged = (amountMinor) => judgeTyped(plan, NOW, { amountMinor })?.direction;
  expect([9500, 7500, 1400].map(judged)).toEqual(['high', undefined, 'low']);
});
