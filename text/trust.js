// How far to trust a forecast, as lines in the form that explanation.js describes.
import { missPct } from '@/core/accuracy';
import { confidenceLabel, SHORT_HISTORY } from '@/core/forecast/confidence';
import { missOf, shareMissedPct } from '@/core/forecast/replay';

export const confidenceText = (score, text) =>
  `${score}\u00a0·\u00a0${text.t(`confidence.${confidenceLabel(score)}`)}`;

export const rangeText = ({ lowMinor, highMinor }, format) =>
  `${format(lowMinor)} – ${format(highMinor)}`;

export function explainConfidence(confidence, text) {
  const { months, meanMinor, spreadMinor, unlimited, score } = confidence;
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
    { text: text.t('confidence.meaning') },
    { label: text.t('confidence.months'), value: `${months.length} (${span.join(' – ')})` },
    { label: text.t('confidence.mean'), value: mean },
    { label: text.t('confidence.spread'), value: spread },
    isAllZero ? { text: text.t('confidence.allZero') } : arithmetic,
    months.length < SHORT_HISTORY.months && { text: text.t('confidence.limited') },
    { label: text.t('confidence.title'), value: confidenceText(score, text), isSum: true },
    { text: text.t('confidence.labels') },
  ].filter(Boolean);
}

export function explainRange(range, forecastMinor, text) {
  if (!range) return [{ text: text.t('range.tooFew') }];
  const { rank, count, decidingMonth: month } = range;
  if (range.lowMinor === range.highMinor) return [{ text: text.t('range.noWidth') }];

  const share = `${text.amount(missOf(month))} ÷ ${text.amount(month.forecastMinor)}`;
  const figures = {
    rank,
    count,
    period: text.period(month.period),
    share: text.percent(shareMissedPct(month)),
  };
  return [
    { text: text.t('range.replayed', figures) },
    { text: text.t('range.deciding', figures) },
    { label: text.t('accuracy.forecast'), value: text.amount(month.forecastMinor) },
    { label: text.t('accuracy.actual'), value: text.amount(month.actualMinor) },
    { label: text.t('accuracy.miss'), value: text.amount(missOf(month)), isSum: true },
    {
      formula: `${text.amount(forecastMinor)} × (1 ± ${share}) = ${rangeText(range, text.amount)}`,
    },
    missOf(month) > month.forecastMinor && { text: text.t('range.floored') },
  ].filter(Boolean);
}

/** One frozen forecast against its bill, in a sentence. */
export const resultSentence = (month, text) =>
  text.t(month.actualMinor > 0 ? 'accuracy.result' : 'accuracy.resultZero', {
    forecast: text.amount(month.forecastMinor),
    actual: text.amount(month.actualMinor),
    miss: month.actualMinor > 0 && text.percent(missPct(month)),
  });

/** The evidence for a suggestion, in the household's own figures. */
export function suggestionSentence(suggestion, text) {
  const { kind, change, count, latest, billedMinor, recentMiss, standardMiss } = suggestion;
  if (kind === 'stopped') return text.t('suggestion.stopped.why', { period: text.period(latest) });
  if (kind === 'schedule') {
    const months = text.list(change.billingMonths.map(text.monthName));
    return text.t('suggestion.schedule.why', { months });
  }
  // With bills that sum to zero, a miss has no percentage.
  const format =
    billedMinor > 0 ? (miss) => text.percent((100 * miss) / billedMinor, 0) : text.money;
  return text.t('suggestion.recent.why', {
    count,
    recent: format(recentMiss),
    standard: format(standardMiss),
  });
}
