// Exact arithmetic. Floating point gets ordinary cases wrong: 102 / 100 - 1 > 0.02.

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** A fraction of whole numbers, with a denominator above zero. */
export const ratio = (top, bottom) => ({ top: BigInt(top), bottom: BigInt(bottom) });

export const ONE = ratio(1, 1);

export const addRatios = (a, b) => ratio(a.top * b.bottom + b.top * a.bottom, a.bottom * b.bottom);

export const subtractRatios = (a, b) => addRatios(a, ratio(-b.top, b.bottom));

export const compareRatios = (a, b) => Math.sign(Number(a.top * b.bottom - b.top * a.bottom));

/** The nearest whole number, with halves rounded up, and 0 for anything below zero. */
const round = ({ top, bottom }) => (top <= 0n ? 0 : Number((2n * top + bottom) / (2n * bottom)));

// Up to here, doubles hold every step of a rounded division exactly, and are much faster.
const SMALL = 2 ** 50;

export const divide = (top, bottom) =>
  typeof top === 'number' && top <= SMALL && bottom <= SMALL
    ? Math.max(0, Math.floor((2 * top + bottom) / (2 * bottom)))
    : round(ratio(top, bottom));

/** `amount × times ÷ over`, rounded. */
export const prorate = (amount, times, over) =>
  divide(amount * times <= SMALL ? amount * times : BigInt(amount) * BigInt(times), over);

export const scale = (amount, factor) => divide(BigInt(amount) * factor.top, factor.bottom);

export const BASIS_POINTS_IN_WHOLE = 10_000;

/** How far a factor is from 1, in percent, to six decimals. Nothing is computed from it. */
export const percentChange = ({ top, bottom }) =>
  Math.round(Number(100_000_000n * (top - bottom)) / Number(bottom)) / 1e6 || 0;

const ascending = (a, b) => a - b;

export const lowerMedian = (values, compare = ascending) =>
  [...values].sort(compare)[Math.floor((values.length - 1) / 2)];

/** The middle value, or the rounded mean of the two middle ones. */
export function median(values) {
  const sorted = [...values].sort(ascending);
  return divide(sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1], 2);
}

/** Whether `amount` is within `pct` percent of `reference`, the edge included. */
export const isWithinPct = (amount, reference, pct) =>
  Math.abs(amount - reference) * 100 <= reference * pct;
