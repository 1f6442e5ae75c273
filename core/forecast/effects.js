// What a change of settings would do to the forecast, before it is made.
import { rememberedPer } from '../remember';
import { SUGGESTION_KINDS } from './answers';
import { forecastHousehold } from './household';
import { outlookFor } from './outlook';
import { scheduleOf } from './schedule';
import { withAnswers } from './suggestions';

// A later month is worth naming when it moves this many times as much as the first.
const OUTWEIGHS = 4;

function yearOf(category, calendar) {
  const { projection } = outlookFor(category, scheduleOf(category, calendar), calendar);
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

/** The kinds that move a forecast most come first. A category's own keep the order they rest on. */
export const weightiestFirst = (questions) =>
  SUGGESTION_KINDS.flatMap((kind) => questions.filter((question) => question.kind === kind));

// Remembered, so that changing one answer works out only that category again.
const answered = rememberedPer(
  (category, answers) => withAnswers([category], answers)[0],
  (answers) => answers.map(({ suggestion, answer }) => `${suggestion.id} ${answer}`).join(),
);

/**
 * For `answers`, each `{ suggestion, answer }`: the `total` that they lead to, and as `steps` each
 * answer with its category `before` and `after` it.
 */
export function previewAnswers(categories, answers, currentPeriod) {
  const given = new Map(categories.map((category) => [category, []]));
  const soFar = (category) => answered(category, given.get(category));
  const steps = answers.map((each) => {
    const { category } = each.suggestion;
    const before = soFar(category);
    given.get(category).push(each);
    return { ...each, before, after: soFar(category) };
  });
  return { steps, total: forecastHousehold(categories.map(soFar), currentPeriod).total };
}
