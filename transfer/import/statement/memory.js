// What a home remembers of its statements' payees: those taken, those left out, and the last
// payments of any that may yet turn out to be a bill.
import { isDate } from '@/core/days';
import { amountFault } from '@/core/money';
import { holderOfName } from '@/core/names';
import { isFrequent } from './verdict';

const PAYMENTS_KEPT = 60;
// They are in every backup.
const MOST_UNDECIDED = 2000;

const isPayment = (paid) =>
  Array.isArray(paid) && isDate(paid[0]) && Number.isInteger(paid[1]) && !amountFault(paid[1]);

/** A Map by key of `{ label, category, isLeftOut, paid }`. A backup's details may be any JSON. */
export function recallPayees(records, categories) {
  const byId = new Map(categories.map((category) => [category.id, category]));
  return new Map(
    records.map(({ payeeKey, categoryId, details: { label, isLeftOut, paid } }) => [
      payeeKey,
      {
        label: typeof label === 'string' ? label : payeeKey,
        category: byId.get(categoryId),
        isLeftOut: isLeftOut === true,
        paid: Array.isArray(paid) ? paid.filter(isPayment) : [],
      },
    ]),
  );
}

const lastPaid = ({ details }) => details.paid?.at(-1)?.[0] ?? '';

/** The records to store for a statement's filed `groups`, once their `categories` exist. */
export function payeesToKeep(groups, categories) {
  return groups.map(({ key, label, name, isSuggested, wasLeftOut, history, says }) => {
    // One that was only too new to tell is looked at again in the next statement.
    const isRuledOut = isSuggested || wasLeftOut || says.shop || says.moved || isFrequent(history);
    const paid = history
      .filter(({ date }) => date)
      .slice(-PAYMENTS_KEPT)
      .map(({ date, amountMinor }) => [date, amountMinor]);
    return {
      payeeKey: key,
      categoryId: name === null ? null : (holderOfName(name, categories)?.id ?? null),
      details: name === null && isRuledOut ? { isLeftOut: true } : { label, paid },
    };
  });
}

/** Of a home's `records`, the undecided ones that are too old to keep. */
export const payeesToForget = (records) =>
  records
    .filter(({ categoryId, details }) => categoryId === null && !details.isLeftOut)
    .sort((a, b) => (lastPaid(a) < lastPaid(b)) - (lastPaid(a) > lastPaid(b)))
    .slice(MOST_UNDECIDED);
