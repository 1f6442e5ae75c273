// What a patch or an answer would do to the forecast, before it is stored.
import { forecastHousehold } from '../forecast/household';
import { project } from '../forecast/projection';
import { memoizedPer } from '../memo';
import { patched } from '../plan/patches';
import { planOf } from '../plan/plan';
import { patchForAnswer, QUESTION_KINDS } from './index';

// A later month is worth naming when it moves this many times as much as the first.
const OUTWEIGHS = 4;

function yearOf(category, calendar) {
  const projection = project(planOf(category, calendar), calendar.target);
  return new Map(projection.map(({ period, forecastMinor }) => [period, forecastMinor]));
}

const sizeOf = (move) => Math.abs(move.toMinor - move.fromMinor);

/**
 * The months that best show how two versions of a category differ: the first that moves, and one
 * that moves far more. Each is `{ period, fromMinor, toMinor }`, with null for a month not due.
 */
export function effectsBetween(before, after, calendar) {
  const [from, to] = [before, after].map((category) => yearOf(category, calendar));
  const moves = [...new Set([...from.keys(), ...to.keys()])]
    .sort()
    .map((period) => ({
      period,
      fromMinor: from.get(period) ?? null,
      toMinor: to.get(period) ?? null,
    }))
    .filter(({ fromMinor, toMinor }) => fromMinor !== toMinor);
  if (moves.length === 0) return [];

  const [first] = moves;
  const largest = moves.reduce((most, move) => (sizeOf(move) > sizeOf(most) ? move : most));
  if (sizeOf(largest) <= OUTWEIGHS * sizeOf(first)) return [first];
  return first.period === calendar.target ? [first, largest] : [largest];
}

export const weightiestFirst = (questions) =>
  QUESTION_KINDS.flatMap((kind) => questions.filter((question) => question.kind === kind));

/** The question's category once it has this answer. Changing one answer works out only that one again. */
export const answered = memoizedPer((question, answer) =>
  patched(question.plan.category, patchForAnswer(question, answer)),
);

/** The household's forecast after `answers`, each `{ question, answer? }`. */
export function forecastAfter(categories, answers, calendar) {
  const changed = new Map(
    answers.map(({ question, answer }) => [question.plan.category, answered(question, answer)]),
  );
  const after = categories.map((category) => changed.get(category) ?? category);
  return forecastHousehold(after, calendar.currentPeriod, calendar);
}
