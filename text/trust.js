// How far to trust a forecast, as lines in the form that working/lines.js describes.
import { missPct } from '@/core/accuracy';
import {
  confidenceAhead,
  confidenceLabel,
  LOSS_PER_MONTH_AHEAD,
  SHORT_HISTORY,
} from '@/core/forecast/confidence';
import { isGiven } from '@/core/forecast/range';
import { stabilityOf } from '@/core/forecast/stability';

export const confidenceText = (score, text) =>
  `${score}\u00a0·\u00a0${text.t(`confidence.${confidenceLabel(score)}`)}`;

/** One word for why a confidence is low or held down, or null if it is neither. */
export function confidenceReason(plan, outlook, text) {
  const { confidence, working } = outlook.forecast;
  const isShort = working.confidence.months.length < SHORT_HISTORY.months;
  if (!isShort && confidenceLabel(confidence) !== 'low') return null;
  return text.t(`confidence.why.${stabilityOf(plan, outlook)}`);
}

/** A range's ends as text, rounded outward to whole units, or null if it has no width. */
export function rangeEnds(range, text) {
  if (!range || range.lowMinor === range.highMinor) return null;
  const [low, high] = [Math.floor(range.lowMinor / 100), Math.ceil(range.highMinor / 100)];
  return { low: text.number(low), high: text.number(high) };
}

/** "Usually $185 to $230", or null. */
export function rangeSentence(range, text) {
  const ends = rangeEnds(range, text);
  return (
    ends && text.t('range.usually', { low: text.symbol + ends.low, high: text.symbol + ends.high })
  );
}

/** "Usually $185–230", or null. */
export function briefRange(range, text) {
  const ends = rangeEnds(range, text);
  return ends && text.t('range.brief', { ...ends, low: text.symbol + ends.low });
}

export function explainConfidence({ confidence, charges }, text) {
  const { months, meanMinor, spreadMinor, unlimited, score, monthsAhead } = confidence;
  const shown = confidenceAhead(score, monthsAhead);
  const [mean, spread] = [meanMinor, spreadMinor].map(text.amount);
  const span = [...new Set([months[0], months.at(-1)])].map(({ period }) =>
    text.shortPeriod(period),
  );
  const isAllZero = months.every((month) => month.amountMinor === 0);
  const arithmetic =
    spreadMinor > meanMinor
      ? { text: text.t('confidence.floored') }
      : { formula: `100 × (1 − ${spread} ÷ ${mean}) ≈ ${unlimited}` };
  return [
    { text: text.t(charges ? 'confidence.meaningFixed' : 'confidence.meaning') },
    { label: text.t('confidence.months'), value: `${months.length} (${span.join(' – ')})` },
    { label: text.t('confidence.mean'), value: mean },
    { label: text.t('confidence.spread'), value: spread },
    isAllZero ? { text: text.t('confidence.allZero') } : arithmetic,
    months.length < SHORT_HISTORY.months && { text: text.t('confidence.limited') },
    monthsAhead > 0 && {
      text: text.t('confidence.ahead', {
        count: monthsAhead,
        loss: LOSS_PER_MONTH_AHEAD * monthsAhead,
      }),
    },
    { label: text.t('confidence.title'), value: confidenceText(shown, text), isSum: true },
    { text: text.t('confidence.labels') },
  ].filter(Boolean);
}

export function explainRange({ range, forecast }, text) {
  if (isGiven(forecast)) return [{ text: text.t('range.givenPrice') }];
  if (!range) return [{ text: text.t('range.tooFew') }];
  if (range.lowMinor === range.highMinor) return [{ text: text.t('range.noWidth') }];

  const { rank, count, decidingMonth: month } = range;
  const [amount, larger, smaller, low, high] = [
    forecast.forecastMinor,
    range.largerMinor,
    range.smallerMinor,
    range.lowMinor,
    range.highMinor,
  ].map(text.amount);
  const factor = text.number(range.largerMinor / range.smallerMinor, 2);
  return [
    { text: text.t('range.replayed', { count, factor }) },
    ...(range.isNarrowed ? [{ text: text.t('range.narrowed') }] : []),
    { text: text.t('range.deciding', { rank, count, period: text.period(month.period) }) },
    { label: text.t('accuracy.forecast'), value: text.amount(month.forecastMinor) },
    { label: text.t('accuracy.actual'), value: text.amount(month.actualMinor) },
    { formula: `${amount} × ${smaller} ÷ ${larger} = ${low}` },
    { formula: `${amount} × ${larger} ÷ ${smaller} = ${high}` },
  ];
}

/** One frozen forecast against its bill, in a sentence. */
export const resultSentence = (month, text) =>
  text.t(month.actualMinor > 0 ? 'accuracy.result' : 'accuracy.resultZero', {
    forecast: text.amount(month.forecastMinor),
    actual: text.amount(month.actualMinor),
    miss: month.actualMinor > 0 && text.percent(missPct(month)),
  });
