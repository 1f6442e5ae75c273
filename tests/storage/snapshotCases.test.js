import { toHistory } from '@/core/forecast/history';
import { deleteBill } from '@/storage/bills';
import cases from '../cases/snapshots.json';
import { editBill, openHousehold } from '../support/household';

test.each(cases)('$name', async ({ steps, snapshots, accuracy }) => {
  const home = await openHousehold(steps[0][1]);
  const { write } = home.store;
  const [bills, undos] = [{}, {}];
  const actions = {
    today: home.openOn,
    add: async (label, period, amount) => (bills[label] = await home.add('Gas', period, amount)),
    edit: (label, period, amountMinor) => write(editBill, bills[label], { period, amountMinor }),
    delete: async (label) => (undos[label] = await home.undoable(deleteBill, bills[label].id)),
    undo: (label) => undos[label](),
    import: (actuals) =>
      home.import(
        toHistory(actuals).map((month) => ({ ...month, category: 'Gas' })),
        'skip',
      ),
  };
  for (const [action, ...args] of steps) await actions[action](...args);

  const gas = await home.category('Gas');
  const stored = gas.snapshots.map((each) => [each.period, [each.forecastMinor, each.frozen]]);
  expect(Object.fromEntries(stored)).toEqual(snapshots);
  expect((await home.entry('Gas'))?.outlook.accuracy?.score ?? null).toBe(accuracy);
});
