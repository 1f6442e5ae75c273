import { patchWithPrice } from '@/core/plan/patches';
import { deleteBill } from '@/storage/bills';
import { setInflation } from '@/storage/plans';
import { editBill, openHousehold } from '../support/household';

let home, march;
const write = (...job) => home.store.write(...job);
const snapshotsIn = async (period) =>
  (await home.category('Water')).snapshots.filter((each) => each.period === period);
const typePrice = (period, amountMinor) =>
  home.change('Water', (plan) =>
    patchWithPrice(plan, null, { period, kind: 'amount', amountMinor }),
  );

beforeEach(async () => {
  home = await openHousehold('2026-03-20');
  await home.add('Water', '2026-02', 10_000);
  march = await home.add('Water', '2026-03', 20_000);
  await home.openOn('2026-04-10');
});

test('this month’s frozen forecast is not opened again once its bill is deleted', async () => {
  await write(deleteBill, (await home.add('Water', '2026-04', 25_000)).id);
  await typePrice('2026-04', 25_000);
  expect(await snapshotsIn('2026-04')).toMatchObject([{ forecastMinor: 16_000, frozen: true }]);
});

test('a setting changes this month’s forecast while the month lasts', async () => {
  await typePrice('2026-04', 25_000);
  expect(await snapshotsIn('2026-04')).toMatchObject([{ forecastMinor: 25_000, sealed: false }]);
});

describe('once a month has ended with no bill', () => {
  beforeEach(() => home.openOn('2026-05-10'));

  test.each(
    Object.entries({
      'a typed price': () => typePrice('2026-04', 25_000),
      'rising prices': () => write(setInflation, home.profileId, 4000),
      'a one-off mark': () => write(editBill, march, { role: 'inPlace' }),
    }),
  )('%s leaves its forecast as it was, through later bills too', async (_, say) => {
    await say();
    await home.add('Water', '2026-01', 90_000);
    expect(await snapshotsIn('2026-04')).toMatchObject([{ forecastMinor: 16_000, sealed: true }]);
    expect((await home.overview()).missing).toMatchObject([{ rows: [{ expectedMinor: 16_000 }] }]);
    await home.add('Water', '2026-04', 20_000);
    expect((await home.entry('Water')).outlook.accuracy).toEqual({ score: 80, count: 1 });
  });

  test('a corrected bill still moves it, after a setting that did not concern it', async () => {
    await typePrice('2026-09', 25_000);
    await write(editBill, march, { amountMinor: 10_000 });
    expect(await snapshotsIn('2026-04')).toMatchObject([{ forecastMinor: 10_000, sealed: false }]);
  });
});
