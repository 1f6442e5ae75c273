// Which quantity goes with which bill.
import { quantityIn } from '../amounts';
import { correlation, sharedRows } from './relations';

/** `{ unit, implies }` as the header or the cells show them. */
export const unitOf = ({ says, values }) =>
  says.unit ? says : { unit: values.map(quantityIn).find(Boolean)?.unit };

// A few rising figures are readings only if they rise by little beside their level.
const SLIGHT_RISE = 1.1;

export const isMeter = ({ says, climb, numbers }) =>
  climb === 'long' ||
  (says.meter && !says.usage) ||
  (climb && Math.max(...numbers) < SLIGHT_RISE * Math.min(...numbers));

/** True for a quantity that was used up: no reading, no count of days, and no average. */
export function mayBeUsage(column) {
  const { says, verdict, hasCents, hasCurrency } = column;
  const isOtherFigure = says.measure || says.rate || says.derived || says.statistic || says.running;
  if (isOtherFigure || isMeter(column)) return false;
  if (verdict.shows === 'twin') return verdict.isSure && says.bill && !hasCents && !hasCurrency;
  return (
    verdict.shows === 'unit' &&
    verdict.isSure &&
    Boolean(unitOf(column).unit || says.usage || !says.subject || 'costAt' in column)
  );
}

function fitOf(usage, bill, bills) {
  const { implies } = unitOf(usage);
  const isImplied = implies !== undefined && bill.subject.split(' ').includes(implies);
  if (usage.costAt === bill.index) return 4;
  if (sharedRows(usage, bill).length === 0 && bills.length > 1) return 0;
  if (usage.subject)
    return usage.subject === bill.subject ? 4 : usage.says.bill && !bill.subject ? 2 : 0;
  if (isImplied) return 3;
  const isBeside = Math.abs(usage.index - bill.index) === 1;
  if (bills.length === 1) return implies && bill.says.builtIn && !isBeside ? 0 : 2;
  return isBeside && !(implies && bills.some(({ subject }) => subject === implies)) ? 1 : 0;
}

/**
 * A map from each bill's column to its usage's, or to several that fill different rows. Of those
 * that the user `chose`, none is left without a bill while a bill has none.
 */
export function pairUsage(usages, bills, chose) {
  const pairs = usages
    .flatMap((usage) => bills.map((bill) => ({ usage, bill, fit: fitOf(usage, bill, bills) })))
    .filter(({ usage, fit }) => fit > 0 || chose(usage))
    .map((pair) => ({ ...pair, fit: pair.fit + correlation(pair.usage, pair.bill) / 2 }))
    .sort((a, b) => b.fit - a.fit);
  const [paired, taken] = [new Map(), new Set()];
  for (const { usage, bill } of pairs) {
    const own = paired.get(bill.index) ?? [];
    if (taken.has(usage) || own.some((other) => sharedRows(usage, other).length > 0)) continue;
    paired.set(bill.index, [...own, usage]);
    taken.add(usage);
  }
  return paired;
}
