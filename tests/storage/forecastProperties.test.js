// Bills go in one at a time, so that the sums and snapshots are the ones the app would have.
import fc from 'fast-check';
import { toHistory } from '@/core/forecast/history';
import { reportOf } from '@/scripts/lib/report';
import { anyActuals } from '../support/categories';
import { openHousehold } from '../support/household';

const RUNS = { numRuns: 20 };
const anyBills = anyActuals.map(toHistory);

async function resultsOf(bills) {
  const home = await openHousehold('2026-12-20');
  for (const { period, amountMinor } of bills) await home.add('Gas', period, amountMinor);
  const { outlook } = await home.entry('Gas');
  return {
    report: reportOf(outlook),
    snapshots: (await home.category('Gas')).snapshots
      .filter(({ dormant }) => !dormant)
      .map(({ id, profileId, categoryId, ...figures }) => figures),
  };
}

test('the order of bills never changes a result', () => {
  const shuffled = anyBills.chain((bills) =>
    fc.tuple(fc.constant(bills), fc.shuffledSubarray(bills, { minLength: bills.length })),
  );
  return fc.assert(
    fc.asyncProperty(shuffled, async ([bills, reordered]) => {
      expect(await resultsOf(reordered)).toEqual(await resultsOf(bills));
    }),
    RUNS,
  );
});

test('splitting bills in two never changes a result', () =>
  fc.assert(
    fc.asyncProperty(anyBills, fc.nat(), async (bills, cut) => {
      const halves = bills.flatMap(({ period, amountMinor: whole }) => {
        const part = cut % (whole + 1);
        return [part, whole - part].map((amountMinor) => ({ period, amountMinor }));
      });
      expect(await resultsOf(halves)).toEqual(await resultsOf(bills));
    }),
    RUNS,
  ));
