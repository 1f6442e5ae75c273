// What is particular to a bank's or another app's export: directions, payees and their ticks.
import { tidyName } from '@/core/names';
import { pick } from '../columns/describe';
import { defaultMentionedIn } from '../names';
import { isOneOf, meaningsOf, wordsOf } from '../words';

const [isIncoming, isOutgoing] = ['incoming', 'outgoing'].map(isOneOf);

/** What a type or direction cell says of its row: 'income', 'transfer', 'payment' or null. */
export function directionOf(cell) {
  const says = meaningsOf(cell);
  if (says.transfer) return 'transfer';
  if (isIncoming(cell) || says.received || says.wages) return 'income';
  return isOutgoing(cell) || says.spent ? 'payment' : null;
}

const isDirection = (cell) => wordsOf(cell).length <= 2 && directionOf(cell);

// "Credit" or "Transfer" under "Paid via" is how a bill was paid, and no income.
function mayBeDirection({ says, values }) {
  if (says.category || says.note || says.payee) return false;
  // Flats and meters are called A and B too.
  if (!says.direction && values.some((cell) => /^[ab]$/i.test(cell))) return false;
  if (says.description) return values.every(isDirection);
  return !(says.detail || says.paid) || values.some((cell) => meaningsOf(cell).wages);
}

export const findDirection = (columns) =>
  pick(
    columns.filter(mayBeDirection),
    ({ holds }) => holds(isDirection),
    ({ says, values, holds }) =>
      says.direction &&
      values.some(isDirection) &&
      !holds((cell) => meaningsOf(cell).bill) &&
      columns.some((other) => other.says.category || other.says.payee || other.says.description),
  );

export function isStatement({ columns }, jobs, { isMostlyNegative }) {
  const { payee, description } = columns[jobs.indexOf('category')]?.says ?? {};
  const hasMarks = jobs.includes('direction') || jobs.includes('moneyIn');
  const hasBalance = columns.some(({ says }) => says.running);
  return (
    jobs.includes('category') &&
    Boolean(payee || description || hasMarks || hasBalance || isMostlyNegative)
  );
}

// A word with four digits, a long one with any, a branch's #451, or a day such as 12/6.
const REFERENCE = /\S*\d[\d./-]{2,}\d\S*|(?=\S*\d)\S{8,}|#\d+|\b\d\d?\/\d\d?\b/g;
// What announces a reference: "WEB ID:", "Ref:" or "transaction#:".
const REFERENCE_LABEL = /\b(?:(?:web|ppd|ccd|tel) )?id:|\bref:|\b\w+#:/gi;
const LONGEST_PAYEE = 200;

/** "NETFLIX.COM 88213" and "NETFLIX.COM 90417" are one payee. */
export const payeeIn = (text) =>
  tidyName(text.slice(0, LONGEST_PAYEE).replace(REFERENCE, ' ').replace(REFERENCE_LABEL, ' ')) ||
  text;

// A statement with more payees than this is mostly shopping, so the user ticks the bills.
const FEW_PAYEES = 12;
const FEWEST_MONTHS = 4;

function isMoneyMoved(label) {
  const [words, says] = [wordsOf(label), meaningsOf(label)];
  const { wages, transfer } = meaningsOf(words[0]);
  const isPlain = words.length === 1 || wages || transfer;
  return (says.wages || says.received || says.transfer) && !says.bill && isPlain;
}

/** A statement's labels, ticked where they are likely to be bills, and the likeliest first. */
export function tickPayees(labels) {
  if (labels.length <= FEW_PAYEES) {
    return labels.map((each) => ({
      ...each,
      isSuggested: each.isKnown || !isMoneyMoved(each.label),
    }));
  }
  // Bills come once a month, month after month, which says more than a word in a shop's name.
  const monthCount = new Set(labels.flatMap(({ months }) => [...months.keys()])).size;
  const isMonthly = ({ months, count }) =>
    monthCount >= FEWEST_MONTHS && count <= months.size + 1 && months.size >= 0.75 * monthCount;
  return labels
    .map((each) => {
      const { label, isKnown, months, count, suggestedName } = each;
      const { bill } = meaningsOf(label);
      return {
        ...each,
        suggestedName: (!isKnown && bill && defaultMentionedIn(label)) || suggestedName,
        isSuggested: Boolean(isKnown || (bill && wordsOf(label).length === 1)),
        likeness: (isMonthly(each) ? 2000 : 0) + (bill ? 1000 : 0) + months.size ** 2 / count,
      };
    })
    .sort((a, b) => b.isSuggested - a.isSuggested || b.likeness - a.likeness);
}
