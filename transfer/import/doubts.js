// What the reader is not sure of. A reading goes on with its best guess, and carries the doubt.
import { Refusal } from '@/core/refusal';
import { excerpt } from './cells';

/** The kinds of doubt that the user settles by saying that the reading is right. */
export const SETTLEABLE = 'sheets dates labels columns unread tables total repeats errors'.split(
  ' ',
);

/**
 * A doubt is worded like any refusal. With `answers`, one of them must be chosen as the choice
 * named `kind`. Without, the user corrects the reading or says that it is right.
 */
export class Doubt extends Refusal {
  constructor(kind, details, answers) {
    super(`importing.ask.${kind}`, details);
    Object.assign(this, { kind, answers });
  }
}

/**
 * Collects a reading's `doubts`. A kept answer settles only a question that comes up again, since
 * another file may show a different order. `asked` has each question that came up, with its answers.
 */
export function collectDoubts(choices, keptAnswers = {}) {
  const [doubts, asked] = [[], {}];
  function add(kind, details, answers) {
    const isSettled = choices.settled?.includes(kind) || doubts.some((each) => each.kind === kind);
    if (!isSettled) doubts.push(new Doubt(kind, details, answers));
  }
  /** The answer to go on with: the first, until one is chosen. */
  function ask(kind, answers, { row, cell }) {
    const answer = [choices[kind], keptAnswers[kind]].find((each) => answers.includes(each));
    asked[kind] = { answers, answer };
    if (answer === undefined) add(kind, { row, value: excerpt(cell) }, answers);
    return answer ?? answers[0];
  }
  return { doubts, asked, add, ask };
}
