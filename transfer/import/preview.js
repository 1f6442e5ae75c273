// From a table and the user's choices to what Confirm would do. A refusal becomes the `problem`.
import { roomFault } from '@/core/capacity';
import { sum } from '@/core/exact';
import { planImport } from '@/core/importPlan';
import { Refusal } from '@/core/refusal';
import { checkFiling, fileBills, labelsOf } from './filing';
import { questionIn } from './questions';
import { readBills } from './rows/bills';

function orProblem(work) {
  try {
    return work();
  } catch (problem) {
    if (problem instanceof Refusal) return { problem };
    throw problem;
  }
}

/**
 * Returns the `reading`, its `labels`, and the `mapping` with any of `lastAnswers` that were needed.
 * Those settle only a question that comes up again: another file may show a different order.
 */
export function readDraft({ table, mapping, lastAnswers }, categories, currentPeriod) {
  const { problem, ...reading } = orProblem(() => readBills(table, mapping, currentPeriod));
  if (!problem) return { mapping, reading, labels: labelsOf(reading, categories) };

  const { choice, answers } = questionIn(problem) ?? {};
  if (!answers?.includes(lastAnswers[choice])) return { mapping, problem };
  const answered = { ...mapping, [choice]: lastAnswers[choice] };
  return readDraft({ table, mapping: answered, lastAnswers }, categories, currentPeriod);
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

// The notes of replaced bills are not counted as freed, which errs on the side of refusing.
const roomProblem = ({ written, removedCount }, { room }) =>
  roomFault({ ...room, bills: room.bills + removedCount }, written) ?? undefined;

/** Adds the `plan`, what it has `stored` in all, and the same for each label in `groups`. */
export function previewOf({ reading, labels }, { filing, policy }, target) {
  const { groups, bills, errors } = fileBills(reading, labels, filing);
  const { plan, problem } = orProblem(() => ({ plan: planImport(bills, target, policy, errors) }));

  const storedMonths = groups.map(({ name, months }) =>
    [...months.values()].filter(
      ({ period }) => name === null || !plan?.isSkipped({ category: name, period }),
    ),
  );
  return {
    bills,
    errors,
    plan,
    problem: problem ?? orProblem(() => checkFiling(groups))?.problem ?? roomProblem(plan, target),
    groups: groups.map((group, at) => ({ ...group, stored: totalOf(storedMonths[at]) })),
    stored: totalOf(storedMonths.filter((_, at) => groups[at].name !== null).flat()),
  };
}
