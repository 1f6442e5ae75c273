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

export const divide = (top, bottom) => round(ratio(top, bottom));

export const scale = (amount, factor) => divide(BigInt(amount) * factor.top, factor.bottom);

/** How far a factor is from 1, in percent, to six decimals. Nothing is computed from it. */
export const percentChange = ({ top, bottom }) =>
  Math.round(Number(100_000_000n * (top - bottom)) / Number(bottom)) / 1e6 || 0;

const ascending = (a, b) => a - b;

export const lowerMedian = (values, compare = ascending) =>
  [...values].sort(compare)[Math.floor((values.length - 1) / 2)];
