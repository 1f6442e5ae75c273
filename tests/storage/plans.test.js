// What a new user tries, through the repository calls that the screens make.
import { sumOfForecasts } from '@/core/forecast/household';
import { yearAhead } from '@/core/forecast/yearAhead';
import { remindersFor } from '@/core/month/reminders';
import { amountToRepeat } from '@/core/month/typedBill';
import { ALL_MONTHS, periodsFrom } from '@/core/periods';
import { patchForDueDay, patchWithoutPrice, patchWithPrice } from '@/core/plan/patches';
import { deleteBill } from '@/storage/bills';
import { updateCategory } from '@/storage/categories';
import { openCurrentMonth } from '@/storage/snapshots';
import { textFor } from '@/text';
import { explainForecast } from '@/text/explanation';
import { repeated } from '../support/categories';
import { editBill, openHousehold } from '../support/household';

const NOW = '2027-01';
const POWER = [112, 104, 92, 81, 84, 108, 131, 128, 101, 86, 95, 115].map((whole) => whole * 100);

let home;
const write = (...job) => home.store.write(...job);
const projected = async (name) =>
  (await home.entry(name)).outlook.projection.map(({ forecastMinor }) => forecastMinor);
const oneTapAmounts = async () =>
  (await home.oneTapPicks()).map(({ charge }) => charge.amountMinor);
const changePrice = (name, change) =>
  home.change(name, (plan) => patchWithPrice(plan, null, change));
const explained = async (name) => explainForecast(await home.entry(name), textFor('en'));

beforeEach(async () => (home = await openHousehold('2027-01-20')));

describe('when a bill comes', () => {
  test('insurance and a repair in an imported year are asked about, and leave next month', async () => {
    await home.import([
      ...periodsFrom('2026-01', 12).flatMap((period, at) => [
        { period, category: 'Rent', amountMinor: 120_000 },
        { period, category: 'Internet', amountMinor: 6200 },
        { period, category: 'Electricity', amountMinor: POWER[at] },
      ]),
      { period: '2026-11', category: 'Car insurance', amountMinor: 64_000 },
      { period: '2026-12', category: 'Plumber', amountMinor: 22_000 },
    ]);
    for (const name of ['Car insurance', 'Plumber']) {
      expect(await home.question(name)).toMatchObject({ kind: 'schedule' });
    }
    await home.accept({ 'Car insurance': 'yearly', Plumber: 'occasional', Electricity: 'keep' });

    const { total, entries, calendar, questions } = await home.forecast();
    expect([total.forecastMinor, questions]).toEqual([136_600, []]);
    expect((await home.entry('Car insurance')).outlook.projection).toMatchObject([
      { period: '2027-11', forecastMinor: 64_000 },
    ]);
    expect(yearAhead(entries, calendar).occasional).toMatchObject([{ forecastMinor: 22_000 }]);
  });

  test('quarterly water is still four bills after a fresh start and one new bill', async () => {
    await home.addMonths('Electricity', '2026-01', POWER);
    for (const [at, period] of ['2026-01', '2026-04', '2026-07', '2026-10'].entries()) {
      await home.add('Water', period, 9000 + 300 * at);
    }
    await home.change('Water', () => ({ freshStart: NOW }));
    await home.add('Water', NOW, 14_000);
    expect(await projected('Water')).toEqual(repeated(4, 14_000));
  });

  test('a month in which nothing was entered leaves the bills monthly', async () => {
    await home.addMonths('Electricity', '2026-11', [9000, null, 9000]);
    await home.addMonths('Rent', '2026-11', [90_000, null, 90_000]);
    await home.accept();
    const { total, entries } = await home.forecast();
    expect(entries.map(({ plan }) => plan.months)).toEqual([ALL_MONTHS, ALL_MONTHS]);
    expect(total.forecastMinor).toBe(99_000);
  });

  test('one insurance bill is counted twelve times only with a caution', async () => {
    await home.addMonths('Water', '2026-01', repeated(12, 5000));
    await home.add('Insurance', '2026-12', 120_000);
    async function year() {
      const { entries, calendar } = await home.forecast();
      return yearAhead(entries, calendar);
    }
    expect((await year()).shares).toMatchObject([
      { category: { name: 'Insurance' }, caveats: ['seenOnce'] },
      { caveats: [] },
    ]);
    expect((await year()).comparison.isWhole).toBe(false);
    await home.accept({ Insurance: 'yearly' });
    expect((await year()).setAsideMinor).toBe(15_000);
  });

  test('a new name changes nothing else about a bill', async () => {
    await home.addMonths('Gas', '2026-07', repeated(3, 1800));
    async function stateOf(name) {
      const { outlook } = await home.entry(name);
      return [
        outlook.projection,
        outlook.caveats,
        (await home.question(name)).kind,
        await oneTapAmounts(),
      ];
    }
    const before = await stateOf('Gas');
    expect(before.slice(2)).toEqual(['heating', []]);
    const { id } = await home.category('Gas');
    for (const name of ['British Gas', 'Boiler']) {
      await write(updateCategory, id, { name });
      expect(await stateOf(name)).toEqual(before);
    }
  });
});

describe('prices', () => {
  test('a typed price holds after a bill confirms it', async () => {
    await home.addMonths(
      'Phone',
      '2026-01',
      [38, 41, 44, 39, 42, 40, 43, 38, 44, 41, 39, 42].map((whole) => whole * 100),
    );
    await changePrice('Phone', { period: NOW, kind: 'amount', amountMinor: 7000 });
    await home.add('Phone', NOW, 7000);
    expect(await projected('Phone')).toEqual(repeated(12, 7000));
  });

  test('a rise by a percent is not added to last year’s', async () => {
    await home.addMonths('Dues', '2025-01', [...repeated(12, 10_000), ...repeated(12, 11_000)]);
    await changePrice('Dues', { period: '2027-02', kind: 'percent', basisPoints: 1000 });
    expect(await projected('Dues')).toEqual(repeated(12, 12_100));
  });

  test('removing a new price brings the old forecast back', async () => {
    await home.addMonths('Water', '2026-11', [10_000, 20_000, 30_000]);
    const change = { period: '2027-02', kind: 'amount', amountMinor: 50_000 };
    await changePrice('Water', change);
    expect(await home.nextAmount('Water')).toBe(50_000);
    await home.change('Water', (plan) => patchWithoutPrice(plan, null, change));
    expect(await home.nextAmount('Water')).toBe(23_333);
  });

  test.each(
    Object.entries({
      corrected: (bill) => write(editBill, bill, { amountMinor: 25_000 }),
      deleted: (bill) => write(deleteBill, bill.id),
    }),
  )('a price learnt from a mistyped bill is gone once that bill is %s', async (_, putRight) => {
    await home.addMonths('Dues', '2026-07', repeated(6, 25_000));
    const typo = await home.add('Dues', NOW, 52_000);
    await home.accept({ Dues: 'update' });
    expect(await home.nextAmount('Dues')).toBe(52_000);

    await putRight(typo);
    expect(await projected('Dues')).toEqual(repeated(12, 25_000));
    await home.openOn('2027-02-03');
    expect(await oneTapAmounts()).toEqual([25_000]);
    expect(
      Object.values(await home.dump())
        .flat()
        .flatMap(Object.values)
        .join(' '),
    ).not.toMatch(/\b52000\b/);
  });

  test('after an accepted yearly rise, the sentence calls no scaled amount a bill', async () => {
    const amounts = [...repeated(3, 107_100), ...repeated(12, 150_000), ...repeated(11, 210_000)];
    await home.addMonths('Dues', '2024-11', amounts);
    await home.accept({ Dues: 'rise' });
    const { summary, steps } = await explained('Dues');
    expect(await home.nextAmount('Dues')).toBe(294_000);
    expect(summary).toBe('What is due in February: 2,940.00.');
    expect(steps[0].lines).toContainEqual({ formula: '2,100.00 × 1.4 = 2,940.00' });
  });

  test('after a typed rise, the sentence gives the bill beside its scaled amount', async () => {
    await home.addMonths('Dues', '2026-07', repeated(6, 210_000));
    await home.change('Dues', () => ({ method: 'adaptive' }));
    await changePrice('Dues', { period: NOW, kind: 'yearly', basisPoints: 4000 });
    expect((await explained('Dues')).summary).toContain(
      'December 2026 (2,100.00, or 2,940.00 at the new prices)',
    );
  });

  test('a promotion’s end can be answered as a new price, a one-off or "it varies"', async () => {
    await home.addMonths('Internet', '2026-07', [...repeated(6, 400), 2500]);
    const { kind, options } = await home.question('Internet');
    expect([kind, ...Object.keys(options)]).toEqual([
      'newPrice',
      'update',
      'once',
      'extra',
      'varies',
    ]);
    await home.accept({ Internet: 'update' });
    expect(await projected('Internet')).toEqual(repeated(12, 2500));
  });
});

describe('what a month still awaits', () => {
  test('an extra bill that comes first leaves the rent to come, to remind of and to score', async () => {
    await home.addMonths('Rent', '2026-07', repeated(6, 90_000));
    await home.change('Rent', (plan) => patchForDueDay(plan, undefined, 28));
    await home.add('Rent', NOW, 2500, { role: 'extra' });

    expect(await home.overview()).toMatchObject({ enteredMinor: 2500, toComeMinor: 90_000 });
    const [reminder] = remindersFor(await home.forecast(), { period: NOW, day: 20, hour: 12 });
    expect(reminder).toMatchObject({ period: NOW, day: 28, bills: [{ expectedMinor: 90_000 }] });
    expect((await home.entry('Rent')).outlook.accuracy).toBeNull();
    await home.oneTap();
    expect((await home.entry('Rent')).outlook.accuracy.score).toBe(97);
  });

  test('a router that was bought once is never entered again by one tap', async () => {
    await home.addMonths('Internet', '2026-07', repeated(7, 5000));
    await home.add('Internet', NOW, 8000);
    for (const period of ['2027-02', '2027-03']) {
      await home.openOn(`${period}-03`);
      expect(await home.oneTap()).toMatchObject([{ period, amountMinor: 5000 }]);
    }
    await home.accept();
    expect(await projected('Internet')).toEqual(repeated(12, 5000));
  });

  test('subscriptions that are only partly in are not forecast from', async () => {
    for (const minor of [1500, 3900, 4000, 5000]) {
      await home.addMonths('Subscriptions', '2026-10', repeated(3, minor));
    }
    for (const minor of [1500, 3900]) await home.add('Subscriptions', NOW, minor);
    const { forecast } = (await home.entry('Subscriptions')).outlook;
    expect(forecast).toMatchObject({ forecastMinor: 14_400, direction: 'flat' });
    expect(await home.overview()).toMatchObject({ enteredMinor: 5400, toComeMinor: 9000 });
    expect((await explained('Subscriptions')).notes).toEqual([
      expect.stringContaining('January 2027'),
    ]);
  });

  test('rent that has risen is to come at its new price, beside the formula’s figure', async () => {
    await home.addMonths('Rent', '2026-01', [...repeated(6, 90_000), ...repeated(6, 120_000)]);
    await write(openCurrentMonth, home.profileId);
    expect(await home.overview()).toMatchObject({
      toComeMinor: 120_000,
      toCome: [{ expectedMinor: 90_000, linesDiffer: true, fixed: [{ amountMinor: 120_000 }] }],
    });
    expect(amountToRepeat((await home.entry('Rent')).plan, NOW)).toBe(120_000);
    await home.accept();
    expect((await home.overview()).toCome).toMatchObject([
      { expectedMinor: 120_000, linesDiffer: false },
    ]);
  });

  test('a leak in one of two bills leaves nothing missing', async () => {
    await home.addMonths('Water', '2026-05', repeated(8, 5000).with(6, 40_000));
    await home.addMonths('Water', '2026-05', repeated(8, 2000));
    await home.accept();
    expect(await home.overview()).toMatchObject({ missing: [], toComeMinor: 7000 });
    expect(sumOfForecasts((await home.entry('Water')).outlook.projection)).toBe(12 * 7000);
  });
});
