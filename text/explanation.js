// Writes a forecast as a sentence, and its working as steps that a calculator can follow.
import { stabilityOf } from '@/core/forecast/stability';
import { ALL_MONTHS } from '@/core/periods';
import { adaptiveSteps, adaptiveSummary } from './working/adaptive';
import { linesSteps, linesSummary, priceSteps, priceSummary } from './working/given';
import { step } from './working/lines';
import { isAtOldPrices, standardSteps, standardSummary } from './working/standard';
import { repricingSteps, toldNotes } from './working/told';

// By the part of the working that gave the amount.
const WORDINGS = {
  standard: { summary: standardSummary, steps: standardSteps },
  adaptive: { summary: adaptiveSummary, steps: adaptiveSteps },
  price: { summary: priceSummary, steps: priceSteps },
  charges: { summary: linesSummary, steps: linesSteps },
};

function historyPhrase(plan, outlook, text) {
  const { forecast, caveats } = outlook;
  const { confidence, latest } = forecast.working;
  const count = confidence.months.length;
  if (caveats.includes('oldBills')) {
    return text.t('summary.history.old', { period: text.period(latest.period) });
  }
  const unit = plan.months.length < ALL_MONTHS.length ? 'bills' : 'history';
  return text.t(`summary.${unit}.${stabilityOf(plan, outlook)}`, { count });
}

function changeLines({ forecastMinor, changePct, direction, working: { latest } }, text) {
  const period = text.period(latest.period);
  if (latest.amountMinor === 0) return [{ text: text.t('working.changeFromZero', { period }) }];
  const division = `${text.amount(forecastMinor)} ÷ ${text.amount(latest.amountMinor)}`;
  return [
    { text: text.t(direction === 'flat' ? 'working.changeFlat' : 'working.change', { period }) },
    { formula: `${division} − 1 = ${text.signedPercent(changePct, 2)}` },
  ];
}

/** Why a forecast may be far off, as a `short` label for a card or as a `full` sentence. */
export const caveatTexts = ({ forecast, caveats }, text, length) =>
  caveats.map((caveat) =>
    text.t(`caveat.${caveat}.${length}`, {
      period: caveat === 'oldBills' && text.period(forecast.working.latest.period),
    }),
  );

/**
 * For an entry that has a forecast. `notes` say what the user's own knowledge changed or could
 * change, and `caveats` why the figure may be far off.
 */
export function explainForecast({ plan, outlook }, text) {
  const { forecast } = outlook;
  const wording = WORDINGS[Object.keys(WORDINGS).find((part) => forecast.working[part])];
  return {
    summary: wording.summary(
      forecast,
      text,
      historyPhrase(plan, outlook, text),
      plan.currentPeriod,
    ),
    notes: [
      ...(isAtOldPrices(forecast) && !plan.mayHeatHome ? [text.t('summary.oldPrices')] : []),
      ...toldNotes(plan, forecast, text),
    ],
    caveats: caveatTexts(outlook, text, 'full'),
    steps: [
      ...repricingSteps(plan, forecast, text),
      ...wording.steps(forecast, text),
      ...(forecast.working.latest ? [step(text, 'change', changeLines(forecast, text))] : []),
    ],
  };
}
