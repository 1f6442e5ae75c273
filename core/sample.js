// The sample home's made-up bills: three years up to the current month, the same for any one date.
import { addMonths, monthOf, periodsFrom } from './periods';

const MONTHS = 37;
const PRICE_LEVEL = { TRY: 15 };

const ELECTRICITY = [112, 104, 92, 81, 84, 108, 141, 138, 101, 86, 95, 115];
const GAS = [214, 196, 148, 88, 46, 28, 24, 24, 31, 66, 132, 192];
const WATER = [88, 88, 90, 96, 108, 124, 132, 130, 116, 100, 92, 88];

// Real bills wander a little from year to year, and prices creep up.
const WOBBLE = [0, 4, -3, 2, -5, 3, -1];
const wandering = (byMonth, offset) => (period, at) =>
  Math.round(byMonth[monthOf(period) - 1] * (88 + at / 2 + WOBBLE[(at + offset) % WOBBLE.length]));

// `isIn` is whether the current month's bill has come yet.
const BILLS = {
  electricity: { amountFor: wandering(ELECTRICITY, 0), isIn: true },
  gas: { amountFor: wandering(GAS, 3), isIn: true },
  water: { amountFor: wandering(WATER, 5), isDue: (at) => at % 3 === 1 },
  dues: { amountFor: () => 15_000, isIn: true },
  internet: { amountFor: () => 4999 },
  phone: { amountFor: () => 3500 },
};

/** Each `{ builtInName, period, amountMinor }`, oldest first. */
export const sampleBills = (currentPeriod, currency) =>
  periodsFrom(addMonths(currentPeriod, 1 - MONTHS), MONTHS).flatMap((period, at) =>
    Object.entries(BILLS)
      .filter(([, { isDue, isIn }]) => (isDue?.(at) ?? true) && (isIn || period < currentPeriod))
      .map(([builtInName, { amountFor }]) => ({
        builtInName,
        period,
        amountMinor: amountFor(period, at) * (PRICE_LEVEL[currency] ?? 1),
      })),
  );
