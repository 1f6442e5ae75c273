// Suggestions that switch a category to the adaptive method, and choosing a method by hand.
import { isWithinPct, median } from '../../exact';
import { monthOf, monthsBetween } from '../../periods';
import { answering, answerKey, lastAnswered, wasAnswered } from '../answers';
import { amountBy, FLAT_WITHIN_PCT } from '../forecast';
import { amountsOf, regularHistory } from '../history';
import { pastFor } from '../knowledge';
import { isPartlyBilled } from '../parts';
import { replay, totalBilled, totalMiss } from '../replay';
import { nextDuePeriod } from '../schedule';
import { HEATING_SHARES, isWinter, knowsSeasons, mayHeatHome } from '../seasons';
import { isLevel, steadinessOf } from '../steady';

const COMPARED_MONTHS = { least: 6, most: 12 };
const SUMMER_SHARE = 45;

const TO_ADAPTIVE = { settings: () => ({ method: 'adaptive' }) };

/** The settings for a method chosen by hand, which also answers the suggestions against it. */
export function choosingMethod(category, method) {
  const latest = regularHistory(category).at(-1);
  if (!latest || method === 'adaptive') return { method };
  const keys = [answerKey('adaptive', latest.period), answerKey('newPrice', latest.amountMinor)];
  return { method, ...answering(category, ...keys) };
}

/** The settings for saying whether the bill heats the home, which only the adaptive method uses. */
export const choosingHeating = (category, heatsHome) => ({
  heatsHome,
  ...(heatsHome && { method: 'adaptive' }),
  ...answering(category, 'heating'),
});

// Gas that costs about as much in winter as in summer is only for cooking.
function ignoresWinter(months) {
  const isSummer = ({ period }) => HEATING_SHARES[monthOf(period) - 1] <= SUMMER_SHARE;
  const [winter, summer] = [isWinter, isSummer].map((isIn) => amountsOf(months.filter(isIn)));
  return winter.length > 0 && summer.length > 0 && 2 * median(winter) < 3 * median(summer);
}

export function suggestHeating(category, _, { target }) {
  if (!mayHeatHome(category) || category.heatsHome || wasAnswered(category, 'heating')) return null;
  const past = pastFor(category, target);
  if (!past || knowsSeasons(past.months)) return null;
  return {
    kind: 'heating',
    key: 'heating',
    evidence: { count: past.months.length },
    options: { heats: { settings: (each) => choosingHeating(each, true) }, keep: {} },
    answer: ignoresWinter(past.months) ? 'keep' : 'heats',
  };
}

export function suggestNewPrice(category, schedule, { target }) {
  const period = nextDuePeriod(schedule, target);
  const past = category.method === 'standard' && pastFor(category, period);
  if (!past || past.price || !steadinessOf(past.months, category.heatsHome)) return null;

  const { months, latest } = past;
  const standardMinor = amountBy(category, 'standard', period);
  if (
    isWithinPct(standardMinor, months.at(-1).amountMinor, FLAT_WITHIN_PCT) ||
    isPartlyBilled(category, latest.period) ||
    wasAnswered(category, 'newPrice', latest.amountMinor)
  ) {
    return null;
  }
  const sinceChange = [...months]
    .reverse()
    .findIndex((from) => !isLevel({ from, to: months.at(-1) }));
  return {
    kind: 'newPrice',
    key: answerKey('newPrice', latest.amountMinor),
    evidence: { latest, standardMinor, count: sinceChange < 0 ? months.length : sinceChange },
    options: {
      adaptive: TO_ADAPTIVE,
      keep: { settings: (each) => choosingMethod(each, 'standard') },
    },
    answer: 'adaptive',
  };
}

export function suggestAdaptive(category, _, { target }) {
  if (category.method !== 'standard' || wasAnswered(category, 'adaptive')) return null;
  const standard = replay(category, 'standard', target, COMPARED_MONTHS.most);
  if (standard.length < COMPARED_MONTHS.least) return null;

  // After an answer, new evidence is a whole year of new bills.
  const latest = standard.at(-1).period;
  const answeredAt = lastAnswered(category, 'adaptive');
  if (answeredAt && monthsBetween(answeredAt, latest) < COMPARED_MONTHS.most) return null;

  const standardMiss = totalMiss(standard);
  const billedMinor = totalBilled(standard);
  const savesEnough = (miss) => (standardMiss - miss) * 50 > billedMinor;
  if (!savesEnough(0)) return null;
  const adaptiveMiss = totalMiss(replay(category, 'adaptive', target, COMPARED_MONTHS.most));
  if (adaptiveMiss * 10 >= standardMiss * 9 || !savesEnough(adaptiveMiss)) return null;
  return {
    kind: 'adaptive',
    key: answerKey('adaptive', latest),
    evidence: { count: standard.length, standardMiss, adaptiveMiss, billedMinor },
    options: { adaptive: TO_ADAPTIVE, keep: {} },
    answer: 'adaptive',
  };
}
