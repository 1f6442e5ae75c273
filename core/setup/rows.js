// The set-up's list: a row for each bill that the home has, and for each common one that it lacks.
import { monthsBefore } from '../forecast/past';
import { holderOfName } from '../names';
import { addMonths, ALL_MONTHS, monthOf, periodsFrom } from '../periods';
import { billedMonths } from '../plan/ledger';
import { firstPeriodOf, isRunning, priceIn } from '../plan/lines';
import { editedPeriodOf } from '../plan/patches';
import { planOf } from '../plan/plan';
import { commonBills } from './commonBills';

/**
 * @typedef {object} Row
 * @property {string} key
 * @property {string | null} categoryId Null for a category that is yet to be made.
 * @property {string} name That category's.
 * @property {number | null} lineId
 * @property {string | null} lineName
 * @property {'fixed' | 'varies'} kind
 * @property {number[] | null} months Null until the user has said when a yearly bill comes.
 * @property {object | null} weekly
 * @property {boolean} isPaidThisMonth
 * @property {boolean} heats
 * @property {number | null} amountMinor
 * @property {{ month: number, basisPoints: number } | null} rise
 * @property {object | null} ending A price change whose kind is dealEnds or stop.
 * @property {boolean} hasBills Whether its category has bills of the user's own. The set-up never
 *   adds to or changes those.
 */

export const blankRow = (key, fields) => ({
  key,
  categoryId: null,
  name: '',
  lineId: null,
  lineName: null,
  kind: 'fixed',
  months: ALL_MONTHS,
  weekly: null,
  isPaidThisMonth: false,
  heats: false,
  amountMinor: null,
  rise: null,
  ending: null,
  hasBills: false,
  ...fields,
});

/** The month of a row's last bill. */
export function lastPaidPeriod({ months, isPaidThisMonth }, currentPeriod) {
  const year = periodsFrom(addMonths(currentPeriod, isPaidThisMonth ? -11 : -12), 12);
  return year.filter((period) => months.includes(monthOf(period))).at(-1);
}

export const isEnding = ({ kind, period }, currentPeriod) =>
  (kind === 'dealEnds' || kind === 'stop') && period > currentPeriod;

function whatIsComing(changes, currentPeriod) {
  const rise = changes.filter(({ kind }) => kind === 'yearly').at(-1);
  return {
    rise: rise ? { month: monthOf(rise.period), basisPoints: rise.basisPoints } : null,
    ending: changes.find((change) => isEnding(change, currentPeriod)) ?? null,
  };
}

/** Whether any bill is the user's own. The set-up's become so once a later one has fallen due. */
export function hasOwnBills({ category: { bills, billCount, lines }, months, currentPeriod }) {
  const isStillLast = ({ period, lineId }) =>
    period >= lastPaidPeriod(lines.find(({ id }) => id === lineId) ?? { months }, currentPeriod);
  return bills.filter((bill) => bill.source === 'setup' && isStillLast(bill)).length < billCount;
}

function rowsOfPlan(plan, name) {
  const { category, currentPeriod } = plan;
  const hasBills = hasOwnBills(plan);
  const shared = { categoryId: category.id, name, hasBills };
  if (plan.kind === 'varies' && !plan.looksFixed) {
    return blankRow(category.id, {
      ...shared,
      kind: 'varies',
      months: plan.months,
      isPaidThisMonth: billedMonths(category).includes(currentPeriod),
      heats: plan.mayHeatHome,
      amountMinor: monthsBefore(plan, addMonths(currentPeriod, 1)).at(-1)?.amountMinor ?? null,
      ...whatIsComing(category.priceChanges, currentPeriod),
    });
  }
  return plan.lines
    .filter((line) => isRunning(line, editedPeriodOf(plan, line)))
    .map((line) =>
      blankRow(`${category.id} ${line.id}`, {
        ...shared,
        lineId: line.id,
        lineName: line.name,
        months: line.months,
        weekly: line.weekly,
        isPaidThisMonth: !line.weekly && firstPeriodOf(line) === currentPeriod,
        amountMinor: priceIn(line, hasBills ? editedPeriodOf(plan, line) : firstPeriodOf(line)),
        ...whatIsComing(line.priceChanges, currentPeriod),
      }),
    );
}

/** `nameOf(category)` is its name as it is shown. */
export function setupRows({ categories, calendar, currency }, language, nameOf) {
  const isInUse = ({ billCount, lines }) => billCount + lines.length > 0;
  const rowsOf = (category) => rowsOfPlan(planOf(category, calendar), nameOf(category));
  const listed = new Set();
  const common = commonBills(language, currency).flatMap(({ names, hasSeveral, ...terms }) => {
    const category = Object.values(names)
      .map((name) => holderOfName(name, categories))
      .find(Boolean);
    listed.add(category);
    const name = category ? nameOf(category) : names[language];
    const blank = blankRow(names.en, { ...terms, categoryId: category?.id ?? null, name });
    const rows = [category && isInUse(category) ? rowsOf(category) : blank].flat();
    return rows.map((row) => ({ ...row, hasSeveral }));
  });
  const others = categories.filter((category) => !listed.has(category) && isInUse(category));
  return [...common, ...others.flatMap(rowsOf)];
}
