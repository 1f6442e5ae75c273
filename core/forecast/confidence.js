// Confidence: how little the recent months vary, from 0 to 100.
import { divide, sum } from '../exact';
import { amountsOf } from './history';

export const CONFIDENCE_MONTHS = 12;
export const SHORT_HISTORY = { months: 3, limit: 40 };
export const LOSS_PER_MONTH_AHEAD = 5;
const LABEL_FLOORS = { high: 70, medium: 40 };

export function confidenceLabel(score) {
  if (score >= LABEL_FLOORS.high) return 'high';
  return score >= LABEL_FLOORS.medium ? 'medium' : 'low';
}

// CV is √scatter ÷ total. The score rounds to c or more when 200·CV ≤ 201 − 2c, and squaring
// both sides keeps that test in whole numbers.
function roundedScore(scatter, total) {
  let score = 100;
  while (score > 0 && 40_000n * scatter > (BigInt(201 - 2 * score) * total) ** 2n) score -= 1;
  return score;
}

export function confidenceOf(past) {
  const months = past.slice(-CONFIDENCE_MONTHS);
  const amounts = amountsOf(months);
  const total = BigInt(sum(amounts));
  const squares = amounts.reduce((all, amount) => all + BigInt(amount) ** 2n, 0n);
  const scatter = BigInt(months.length) * squares - total ** 2n;

  const unlimited = roundedScore(scatter, total);
  const score =
    months.length < SHORT_HISTORY.months ? Math.min(unlimited, SHORT_HISTORY.limit) : unlimited;
  return {
    score,
    unlimited,
    months,
    meanMinor: divide(total, months.length),
    spreadMinor: Math.round(Math.sqrt(Number(scatter)) / months.length),
  };
}

export const confidenceAhead = (score, monthsAhead) =>
  Math.max(0, score - LOSS_PER_MONTH_AHEAD * monthsAhead);

/** The confidence of a sum of forecasts: weighted by amount, or equally if they sum to 0. */
export function combinedConfidence(forecasts) {
  const total = sum(forecasts.map((forecast) => forecast.forecastMinor));
  if (total === 0) return divide(sum(forecasts.map((each) => each.confidence)), forecasts.length);
  const weighted = forecasts.reduce(
    (all, { forecastMinor, confidence }) => all + BigInt(forecastMinor) * BigInt(confidence),
    0n,
  );
  return divide(weighted, total);
}
