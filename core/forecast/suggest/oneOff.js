// The suggestion that an unusually high month was a one-off.
import { median } from '../../exact';
import { addMonths, monthOf, monthsBetween } from '../../periods';
import { answerKey, wasAnswered } from '../answers';
import { actualIn, amountsOf, before, since } from '../history';
import { pastFor } from '../knowledge';
import { METHODS } from '../methods';
import { partsIn } from '../parts';
import { HEATING_SHARES, knowsSeasons } from '../seasons';
import { steadinessOf } from '../steady';
import { probablyHeats, unusualMonth } from '../unusual';

const NEARBY_BILLS_READ = 3;
// Past this, even a steady bill is likelier to have had a mishap than a new price.
const NEW_PRICE_AT_MOST_TIMES = 4;
const FIRST_BILL_TIMES = 5;
const HEATING_SEASON_SHARE = 65;

const isAboutAsHigh = (minor, highMinor) => 3 * minor > 2 * highMinor;

/** The months in which a spike would move one of the next twelve forecasts. */
function monthsInUse(months, { monthsThatWeigh }) {
  const latest = months.at(-1).period;
  return months
    .slice(-monthsThatWeigh)
    .filter(
      ({ period }, at, last) =>
        monthsBetween(period, latest) < monthsThatWeigh ||
        !last.slice(at + 1).some((later) => monthOf(later.period) === monthOf(period)),
    );
}

/** What was expected of an unusually high month, or null. A first bill goes by those after it. */
function expectedInsteadOf(category, month, earlier, later) {
  if (earlier.length > 0) {
    const unusual = unusualMonth(category, month.period);
    return unusual?.direction === 'high' ? unusual.expectedMinor : null;
  }
  const standsOut = later.every(
    (minor) => minor > 0 && month.amountMinor > FIRST_BILL_TIMES * minor,
  );
  return later.length === NEARBY_BILLS_READ && standsOut ? median(later) : null;
}

function oneOffEvidence(category, months, month) {
  const { period, amountMinor } = month;
  const later = amountsOf(since(months, addMonths(period, 1)).slice(0, NEARBY_BILLS_READ));
  const stayedHigh = later.length > 0 && isAboutAsHigh(median(later), amountMinor);
  const recurs = [-12, 12].some((step) =>
    isAboutAsHigh(actualIn(months, addMonths(period, step))?.amountMinor, amountMinor),
  );
  if (stayedHigh || recurs || wasAnswered(category, 'oneOff', period)) return null;

  const earlier = before(months, period);
  const isFirstWinter =
    probablyHeats(category) &&
    HEATING_SHARES[monthOf(period) - 1] >= HEATING_SEASON_SHARE &&
    !(earlier.length > 0 && knowsSeasons(earlier));
  const expectedMinor = !isFirstWinter && expectedInsteadOf(category, month, earlier, later);
  if (!expectedMinor) return null;

  const billedMinor = month.billedMinor ?? amountMinor;
  const isNewPrice =
    later.length === 0 &&
    billedMinor <= NEW_PRICE_AT_MOST_TIMES * expectedMinor &&
    steadinessOf(months, category.heatsHome);
  // Marking its largest bill must go far to explain the month.
  const [billMinor] = partsIn(category, period);
  const isExplained =
    category.parts[period] !== null && 2 * billMinor >= billedMinor - expectedMinor;
  return isNewPrice || !isExplained ? null : { period, billedMinor, billMinor, expectedMinor };
}

/** Prices that climb month after month make a bill unusual without making it a one-off. */
function followsAsHighBills(months, { period, amountMinor }) {
  const earlier = amountsOf(before(months, period).slice(-NEARBY_BILLS_READ));
  return earlier.length > 0 && earlier.every((minor) => isAboutAsHigh(minor, amountMinor));
}

export function suggestOneOff(category, _, { target }) {
  const months = pastFor(category, target)?.months;
  if (!months) return null;
  for (const month of monthsInUse(months, METHODS[category.method])) {
    const evidence = oneOffEvidence(category, months, month);
    if (evidence) {
      return {
        kind: 'oneOff',
        key: answerKey('oneOff', month.period),
        evidence,
        options: { oneOff: { oneOffIn: month.period }, keep: {} },
        answer: followsAsHighBills(months, month) ? 'keep' : 'oneOff',
      };
    }
  }
  return null;
}
