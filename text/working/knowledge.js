// What the user's one-offs, price changes and fresh start did to a forecast, in words and figures.
import { BASIS_POINTS_IN_WHOLE, isByPercent } from '@/core/forecast/knowledge';
import { addMonths } from '@/core/periods';
import { step } from './lines';

const MONTHS_MENTIONED = 24;
const ONE_OFFS_NAMED = 3;

/** A price change as "+10%" or as its amount, written by `format`. */
export const priceChangeFigure = (change, text, format = text.amount) =>
  isByPercent(change)
    ? text.signedPercent(change.basisPoints / 100, 2)
    : format(change.amountMinor);

const factorOf = ({ basisPoints }, text) => text.number(1 + basisPoints / BASIS_POINTS_IN_WHOLE, 4);

function oneOffNote({ actuals, withoutOneOffs }, { period, working: { past } }, text) {
  const earliest = past.freshStart ?? addMonths(past.latest.period, -MONTHS_MENTIONED);
  const periods = Object.keys(withoutOneOffs)
    .filter((each) => each >= earliest && each < period)
    .sort();
  if (periods.length > ONE_OFFS_NAMED)
    return text.t('knowledge.manyOneOffs', { count: periods.length });
  const bills = periods.map(
    (each) => `${text.period(each)} (${text.amount(actuals[each] - withoutOneOffs[each])})`,
  );
  return bills.length > 0 && text.t('knowledge.oneOffs', { bills: text.list(bills) });
}

export function knowledgeNotes(category, forecast, text) {
  const { past, adaptive } = forecast.working;
  const noteOf = (key) => (change) =>
    text.t(key, { period: text.period(change.period), change: priceChangeFigure(change, text) });
  const waitsForBill = category.freshStart > past.latest.period;
  return [
    oneOffNote(category, forecast, text),
    past.freshStart && text.t('knowledge.freshStart', { period: text.period(past.freshStart) }),
    waitsForBill &&
      text.t('knowledge.freshStartWaits', { period: text.period(category.freshStart) }),
    adaptive?.awaited && text.t('knowledge.awaited', { period: text.period(adaptive.awaited) }),
    ...past.rises
      .filter(({ period }) => period > addMonths(past.latest.period, -MONTHS_MENTIONED))
      .map(noteOf('knowledge.repriced')),
    ...category.priceChanges
      .filter(({ period }) => period > forecast.period)
      .map(noteOf('knowledge.laterChange')),
  ].filter(Boolean);
}

function repricingFormula(month, minor, rises, text) {
  const factors = rises
    .filter(({ period }) => period > month.period)
    .map((rise) => factorOf(rise, text));
  return [text.amount(minor), ...factors].join(' × ');
}

/** The baseline's months that a change by percent has scaled. */
export function repricingSteps({ working: { basis, past } }, text) {
  const lines = basis
    .filter((month) => 'billedMinor' in month)
    .map((month) => ({
      label: `${text.shortPeriod(month.period)}: ${repricingFormula(month, month.billedMinor, past.rises, text)}`,
      value: text.amount(month.amountMinor),
    }));
  return lines.length > 0
    ? [step(text, 'repricing', [{ text: text.t('knowledge.repricing') }, ...lines])]
    : [];
}

export const priceSummary = ({ working: { price } }, text) =>
  text.t('summary.price', { period: text.period(price.period) });

export function priceSteps({ forecastMinor, working: { price, past } }, text) {
  const formula = repricingFormula(price, price.amountMinor, past.rises, text);
  return [
    step(text, 'price', [
      { label: text.period(price.period), value: text.amount(price.amountMinor) },
      forecastMinor !== price.amountMinor && {
        formula: `${formula} = ${text.amount(forecastMinor)}`,
      },
    ]),
  ];
}
