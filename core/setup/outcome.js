// What the set-up's rows make of one category: a patch for its plan, and its bills.
import { addMonths, laterOf, monthOf, periodsFrom } from '../periods';
import { latestBilled } from '../plan/ledger';
import { firstPeriodOf, nextLineId } from '../plan/lines';
import {
  answersWith,
  newLine,
  patched,
  patchForHeating,
  patchForKind,
  patchWithLine,
} from '../plan/patches';
import { planOf } from '../plan/plan';
import { withChange } from '../plan/prices';
import { hasOwnBills, isEnding, lastPaidPeriod } from './rows';

/** `changes` with the row's rise and ending in place of those that it was shown. */
function withWhatIsComing(changes, { rise, ending }, after, currentPeriod) {
  const shown = changes.filter(({ kind }) => kind === 'yearly').at(-1);
  const isSameRise =
    rise?.basisPoints === shown?.basisPoints && rise?.month === (shown && monthOf(shown.period));
  const kept = changes.filter(
    (change) => !isEnding(change, currentPeriod) && (isSameRise || change !== shown),
  );
  const added = [
    rise &&
      !isSameRise && {
        period: periodsFrom(addMonths(after, 1), 12).find(
          (period) => monthOf(period) === rise.month,
        ),
        kind: 'yearly',
        basisPoints: rise.basisPoints,
      },
    ending,
  ];
  return added.filter(Boolean).reduce(withChange, kept);
}

function varyingPatch(plan, row, after) {
  const { category, currentPeriod } = plan;
  return {
    kind: 'varies',
    billingMonths: row.months,
    ...((row.heats || category.heating !== null) && patchForHeating(plan, row.heats)),
    priceChanges: withWhatIsComing(category.priceChanges, row, after, currentPeriod),
  };
}

/** A category that has only the set-up's bills is made anew from its rows. */
function madeAnew(plan, rows) {
  const { category, currentPeriod } = plan;
  const [first] = rows;
  if (!first)
    return { patch: { kind: null, billingMonths: null, lines: [], priceChanges: [] }, bills: [] };

  const periodOf = (row) => (row.weekly ? currentPeriod : lastPaidPeriod(row, currentPeriod));
  const billOf = (row, lineId = null) => ({
    period: periodOf(row),
    amountMinor: row.amountMinor,
    note: row.lineName,
    lineId,
  });
  if (first.kind === 'varies' && rows.length === 1) {
    return { patch: varyingPatch(plan, first, periodOf(first)), bills: [billOf(first)] };
  }
  const lines = rows.map((row, at) => {
    const { months, weekly, lineName: name, amountMinor } = row;
    const old = category.lines.find(({ id }) => id === row.lineId);
    const line = newLine(old?.id ?? nextLineId(category) + at, amountMinor, periodOf(row));
    const later = old?.priceChanges.slice(1).filter(({ period }) => period > periodOf(row)) ?? [];
    const priceChanges = withWhatIsComing(
      [...line.priceChanges, ...later],
      row,
      periodOf(row),
      currentPeriod,
    );
    return { ...line, ...old, name, months, weekly, priceChanges };
  });
  // One of a weekly line's bills would pass for its whole month.
  const bills = rows.flatMap((row, at) => (row.weekly ? [] : billOf(row, lines[at].id)));
  return { patch: { kind: 'fixed', lines }, bills };
}

/** A category with bills of its own keeps them, and only its plan changes. */
function amended(plan, rows, calendar) {
  const { currentPeriod } = plan;
  const after = laterOf(addMonths(currentPeriod, -1), latestBilled(plan.category));
  if (rows.length === 0) return {};
  if (rows[0].kind === 'varies') return varyingPatch(plan, rows[0], after);

  const patch = patchForKind(plan, 'fixed', calendar);
  const planSoFar = () => planOf(patched(plan.category, patch), calendar);
  for (const row of rows) {
    // A bill that varied until now has just been given its line.
    const id = row.lineId ?? (plan.lines.length === 0 ? patch.lines?.[0]?.id : undefined);
    const { amountMinor, lineName: name, months, weekly } = row;
    const edit = patchWithLine(planSoFar(), { id, amountMinor, name, months, weekly });
    const edited = edit.lines.find((line) => line.id === id) ?? edit.lines.at(-1);
    const start = laterOf(after, firstPeriodOf(edited));
    const priceChanges = withWhatIsComing(edited.priceChanges, row, start, currentPeriod);
    patch.lines = edit.lines.map((line) => (line === edited ? { ...line, priceChanges } : line));
    patch.marks = [...(patch.marks ?? []), ...(edit.marks ?? [])];
  }
  return patch;
}

/** `rows` are the category's that have an amount. `bills`, if given, replace the set-up's earlier ones. */
export function setupOutcome(plan, rows, calendar) {
  const { patch, bills } = hasOwnBills(plan)
    ? { patch: amended(plan, rows, calendar) }
    : madeAnew(plan, rows);
  const settled = rows.length > 0 ? ['timing', 'stopped', 'lines', 'rise'] : [];
  return { patch: { ...patch, answers: answersWith(plan, ...settled) }, bills };
}
