// What the forecast command prints of a category's usage. One that has none gets no keys.
import { meteredMonths, MILLI_IN_UNIT, priceAndUse } from '@/core/usage';

export function usageReport(plan) {
  const { usage, usageUnit } = plan.category;
  const quantities = Object.entries(usage).map(([period, milli]) => [
    period,
    milli / MILLI_IN_UNIT,
  ]);
  if (quantities.length === 0) return {};
  const change = priceAndUse(meteredMonths(plan, usage));
  return {
    usageUnit,
    usage: Object.fromEntries(quantities),
    priceAndUse: change && { priceMinor: change.priceMinor, useMinor: change.useMinor },
  };
}
