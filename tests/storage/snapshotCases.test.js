import { accuracyOf } from '@/core/accuracy';
import { deleteBill, restoreBill, updateBill } from '@/storage/bills';
import { importBills } from '@/storage/imports';
import cases from '../cases/snapshots.json';
import { openHousehold } from '../support/household';

test.each(cases)('$name', async ({ steps, snapshots, accuracy }) => {
  const home = await openHousehold(steps[0][1]);
  const { write } = home.store;
  const bills = {};
  const actions = {
    today: home.openOn,
    add: async (label, period, amount) => (bills[label] = await home.add('Gas', period, amount)),
    edit: (label, period, amountMinor) =>
      write(updateBill, bills[label].id, { ...bills[label], period, amountMinor }),
    delete: async (label) => (bills[label] = await write(deleteBill, bills[label].id)),
    undo: (label) => write(restoreBill, bills[label]),
    import: (actuals) =>
      write(importBills, home.profileId, {
        policy: 'skip',
        rows: Object.entries(actuals).map(([period, amountMinor]) => ({
          category: 'Gas',
          period,
          amountMinor,
        })),
      }),
  };
  for (const [action, ...args] of steps) await actions[action](...args);

  const gas = await home.category('Gas');
  const stored = gas.snapshots.map((each) => [each.period, [each.forecastMinor, each.frozen]]);
  expect(Object.fromEntries(stored)).toEqual(snapshots);
  expect(accuracyOf(gas, '2026-12')?.score ?? null).toBe(accuracy);
});
