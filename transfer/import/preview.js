// From a reading and the user's filing to what Confirm would do. A refusal becomes the `problem`.
import { roomFault } from '@/core/capacity';
import { sum } from '@/core/exact';
import { planImport } from '@/core/importPlan';
import { groupBy } from '@/core/lists';
import { withLazy } from '@/core/memo';
import { Refusal } from '@/core/refusal';
import { Doubt } from './doubts';
import { fileBills } from './filing';

/** The result of `work`, or `{ problem }` if it is refused. */
export function orProblem(work) {
  try {
    return work();
  } catch (problem) {
    if (problem instanceof Refusal) return { problem };
    throw problem;
  }
}

/** The reading's doubts, and then those about its filed `groups`. */
export function allDoubts({ doubts }, groups) {
  const unnamed = groups.filter(
    ({ label, name, unnamedColumn }) => unnamedColumn >= 0 && name === label,
  );
  const isNoneTicked = groups.length > 0 && groups.every(({ name }) => name === null);
  return [
    ...doubts,
    ...unnamed.map(
      ({ key, unnamedColumn }) => new Doubt('name', { key, column: unnamedColumn + 1 }),
    ),
    ...(isNoneTicked ? [new Doubt('ticks')] : []),
  ];
}

/** The `count`, `sumMinor`, `first` and `last` period of some `{ period, count, sumMinor }`. */
function totalOf(months) {
  const periods = [...new Set(months.map(({ period }) => period))].sort();
  return {
    count: sum(months.map(({ count }) => count)),
    sumMinor: sum(months.map(({ sumMinor }) => sumMinor)),
    first: periods[0],
    last: periods.at(-1),
  };
}

const monthsStored =
  (plan) =>
  ({ name, months }) =>
    [...months.values()].filter(
      ({ period }) => name === null || !plan?.isSkipped({ category: name, period }),
    );

function paymentsStored(plan) {
  const written = groupBy(plan?.written ?? [], ({ payee }) => payee.key);
  return ({ key, name, payments }) =>
    (name === null || !plan ? payments : (written.get(key) ?? []).map(plan.detailsOf)).map(
      ({ period, amountMinor }) => ({ period, count: 1, sumMinor: amountMinor }),
    );
}

/** Adds the `plan`, what it has `stored` in all, and the same for each label in `groups`. */
export function previewOf({ reading, labels }, { filing, nowCalled, policy }, target) {
  const { groups, bills, errors } = fileBills(reading, labels, filing, nowCalled);
  const { plan, problem } = orProblem(() => ({ plan: planImport(bills, target, policy, errors) }));

  const storedOf = (reading.isStatement ? paymentsStored : monthsStored)(plan);
  return {
    bills,
    errors,
    plan,
    doubts: allDoubts(reading, groups),
    problem: problem ?? roomFault(target.room, plan.added, plan.removed) ?? undefined,
    // Of a statement's thousands of payees, few are ever shown.
    groups: groups.map((group) => withLazy(group, { stored: () => totalOf(storedOf(group)) })),
    stored: totalOf(groups.filter(({ name }) => name !== null).flatMap(storedOf)),
  };
}
