// A fixed bill's lines as screens list them.
import { sum } from '../exact';
import { amountsOf } from '../forecast/history';
import { addMonths, periodsFrom } from '../periods';
import { chargesOf, isRunning, movesUpTo, priceIn, stepsUpTo } from './lines';
import { editedPeriodOf } from './patches';

/**
 * `{ line, priceMinor, yearMinor, lastMove, coming, hasEnded }`, with the ended ones last. The price
 * is that of its next bill, and `coming` the first change after that.
 */
export function lineSummaries(plan, target) {
  const summaries = plan.lines.map((line) => {
    const period = editedPeriodOf(plan, line);
    const year = periodsFrom(target, 12);
    const steps = stepsUpTo(line, addMonths(period, 12));
    return {
      line,
      priceMinor: priceIn(line, period),
      yearMinor: sum(amountsOf(year.flatMap((month) => chargesOf(line, month)))),
      lastMove: movesUpTo(line, period).at(-1),
      coming: steps.find(
        (step) => step.period > period || (step.period === period && step.kind === 'dealEnds'),
      ),
      hasEnded: ![period, ...year].some((month) => isRunning(line, month)),
    };
  });
  return [
    ...summaries.filter((each) => !each.hasEnded),
    ...summaries.filter((each) => each.hasEnded),
  ];
}

/** Each `{ line, dueDay }` that can have a due day: a fixed bill's monthly lines, or else the bill itself. */
export function datedParts({ kind, lines, category, currentPeriod }) {
  if (kind !== 'fixed') return [{ line: null, dueDay: category.dueDay }];
  return lines
    .filter(
      (line) =>
        !line.weekly && [0, 1].some((step) => isRunning(line, addMonths(currentPeriod, step))),
    )
    .map((line) => ({ line, dueDay: line.dueDay }));
}
