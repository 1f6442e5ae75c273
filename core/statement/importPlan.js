// What importing a statement will do: its payments are matched one by one, and its payees set plans.
import { categoryFinder, changesTo } from '../importedRows';
import { byPeriod, groupBy } from '../lists';
import { firstPlan } from '../plan/fields';
import { billDetailsFor } from '../plan/imported';
import { matchPayments } from './matching';
import { partMonthsOf } from './partMonths';
import { planFromPayees } from './plans';
import { duePeriodOf } from './terms';

/** A payment as a bill: in its due month, on its line, and named after its payee. */
function placed(payment, terms = {}, currentPeriod) {
  const { note, payee } = payment;
  const period = duePeriodOf(payment, terms);
  return {
    ...payment,
    period: period > currentPeriod ? payment.period : period,
    lineId: terms.id ?? null,
    dueDay: terms.dueDay ?? null,
    note: note ?? payee.label,
  };
}

function planCategory(draft, rows, stored, currentPeriod) {
  const category = { ...firstPlan(draft.name), ...draft };
  const payees = [...new Set(rows.map(({ payee }) => payee))];
  // Payments of earlier statements keep their own bills from being taken for one of this one's.
  const earlier = payees.flatMap((payee) =>
    payee.earlier.map((paid) => ({ ...paid, payee, paid })),
  );
  const payments = [...earlier, ...rows];
  const series = payees.flatMap((payee) => payee.series);
  function planWith(hasOtherBills) {
    const { patch, termsFor } = planFromPayees(category, payees, {
      stored,
      hasOtherBills,
      currentPeriod,
    });
    const termsOf = new Map(
      series.flatMap((each) => each.payments.map((paid) => [paid, termsFor(each)])),
    );
    const bills = payments.map((each) => placed(each, termsOf.get(each.paid), currentPeriod));
    return { patch, bills, pairs: matchPayments(bills, stored) };
  }
  const labels = new Set(payees.map(({ label }) => label));
  const alone = planWith(false);
  const matched = new Set(alone.pairs.values());
  const hasOtherBills = stored.some((bill) => !matched.has(bill) && !labels.has(bill.note));
  const { patch, bills, pairs } = hasOtherBills ? planWith(true) : alone;

  const own = bills.slice(-rows.length);
  const all = [...stored, ...own.filter((bill) => !pairs.has(bill))];
  return {
    patch: { ...patch, partMonths: partMonthsOf(category, all, payees[0].span) },
    placings: rows.map((row, at) => [row, { bill: own[at], stored: pairs.get(own[at]) }]),
  };
}

/**
 * As `planImport`, for rows that each have their `payee`, and are a copy of its payment `paid`.
 * It adds the `patches` of the categories' plans, and the bills that it shows to be `paid`.
 * Each of its `months` is one matched payment.
 */
export function planStatement(rows, { categories, storedBills = [], currentPeriod }, policy) {
  const { categoryOf, newCategories } = categoryFinder(categories);
  const storedBy = groupBy(storedBills, ({ categoryId }) => categoryId);
  const [patches, placings] = [new Map(), new Map()];
  for (const [category, own] of groupBy(rows, categoryOf)) {
    const planned = planCategory(category, own, storedBy.get(category.id) ?? [], currentPeriod);
    patches.set(category, planned.patch);
    for (const [row, placing] of planned.placings) placings.set(row, placing);
  }

  const asBill = billDetailsFor(rows, currentPeriod);
  const detailsOf = (row) => asBill(placings.get(row).bill);
  const isDuplicate = (row) => Boolean(placings.get(row).stored);
  const isSkipped = (row) => policy === 'skip' && isDuplicate(row);
  const duplicates = rows.filter(isDuplicate);
  const months = duplicates.map((row) => {
    const { stored } = placings.get(row);
    const changes = policy === 'replace' ? changesTo(stored, detailsOf(row)) : {};
    return {
      category: categoryOf(row),
      period: stored.period,
      storedMinor: stored.amountMinor,
      fileMinor: row.amountMinor,
      changed: Object.keys(changes).length > 0 ? [{ bill: stored, changes }] : [],
      removed: [],
    };
  });
  return {
    categoryOf,
    detailsOf,
    isSkipped,
    newCategories,
    newUnits: new Map(),
    patches,
    months: months.sort(byPeriod).reverse(),
    duplicateCount: duplicates.length,
    skipped: duplicates.filter(isSkipped),
    written: rows.filter((row) => !isSkipped(row)),
    added: policy === 'add' ? rows : rows.filter((row) => !isDuplicate(row)),
    changed: months.flatMap(({ changed }) => changed),
    removed: [],
    paid: duplicates.map((row) => placings.get(row).stored).filter(({ isUnpaid }) => isUnpaid),
  };
}
