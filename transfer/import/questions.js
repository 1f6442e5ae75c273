// Where a file reads two ways, the reader stops with a question. Its answer is one of the choices.
import { Refusal } from '@/core/refusal';
import { excerpt } from './cells';

const CODES = {
  encoding: 'importing.encoding',
  order: 'importing.askOrder',
  decimal: 'importing.askDecimal',
  firstYear: 'importing.askYear',
  currency: 'importing.askCurrency',
};

/** `answers` are the values of `choice` that are worth offering. */
export const question = (choice, answers, { row, cell } = {}) =>
  new Refusal(CODES[choice], { choice, answers, row: row?.number, value: excerpt(cell) });

/** `{ choice, answers }` if the problem is a question, or else null. */
export const questionIn = (problem) => (problem?.details?.choice ? problem.details : null);
