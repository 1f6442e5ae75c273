// Writes a forecast's working as sentences and figures that a calculator can follow.
// A step is `{ key, title, lines }`, and a line is `{ text }`, `{ label, value }` or `{ formula }`.
import { confidenceLabel, SHORT_HISTORY } from '@/core/forecast/confidence';
import { TREND_CAP_PCT } from '@/core/forecast/formula';
import { monthsBetween, yearOf } from '@/core/periods';

const monthLine = (text, month) => ({
  label: text.period(month.period),
  value: text.amount(month.amountMinor),
});

function baselineKind({ period, working }, currentPeriod) {
  const { method, months } = working.standard.baseline;
  if (method === 'weighted3') return months.length === 1 ? 'single' : 'weighted';
  // Next January's "last year" is still this year to someone reading in December.
  const years = [period, currentPeriod].map((each) => yearOf(each) - yearOf(months[0].period));
  return years.every((age) => age === 1) ? 'lastYear' : 'sameMonth';
}

function summaryOf(forecast, text, currentPeriod) {
  const { standard, recent, confidence, latest } = forecast.working;
  const { months, minor } = standard.baseline;
  const count = confidence.months.length;
  const stability = count < SHORT_HISTORY.months ? 'short' : confidenceLabel(confidence.score);
  const trend = ['applied', 'capped'].includes(standard.trend.status)
    ? standard.trend.status
    : 'none';
  const template = recent ? 'recent' : `${baselineKind(forecast, currentPeriod)}.${trend}`;
  return text.t(`summary.${template}`, {
    month: text.periodMonth(months[0].period),
    period: text.period(months[0].period),
    months: months.length,
    baseline: text.amount(minor),
    trend: text.signedPercent(forecast.trendPct),
    history: text.t(`summary.history.${stability}`, { count }),
    standard: text.amount(standard.minor),
    latest: text.amount(latest.amountMinor),
    stepped: recent && text.amount(recent.steppedMinor),
  });
}

function baselineLines({ period, working }, text) {
  const { method, months, weightSum, minor } = working.standard.baseline;
  const month = text.periodMonth(period);
  if (method === 'seasonal') {
    const years = yearOf(period) - yearOf(months[0].period);
    const sentence = text.t(years === 1 ? 'working.seasonal' : 'working.seasonalOld', {
      month,
      years,
    });
    return [{ text: sentence }, monthLine(text, months[0])];
  }
  if (months.length === 1) {
    return [{ text: text.t('working.single', { month }) }, monthLine(text, months[0])];
  }

  const hasGaps = monthsBetween(months.at(-1).period, months[0].period) >= months.length;
  const terms = months.map(({ amountMinor, weight }) => `${text.amount(amountMinor)} × ${weight}`);
  return [
    { text: text.t('working.weighted', { month, months: months.length }) },
    hasGaps && { text: text.t('working.gaps') },
    ...months.map((each) => ({
      ...monthLine(text, each),
      label: text.t('working.weight', { period: text.period(each.period), weight: each.weight }),
    })),
    { formula: `(${terms.join(' + ')}) ÷ ${weightSum} = ${text.amount(minor)}` },
  ];
}

// A trend just past the cap needs more decimals, or it would read as "20%, capped to 20%".
function measuredTrend({ status, uncappedPct }, text) {
  const hidesExcess = status === 'capped' && Math.abs(uncappedPct) - TREND_CAP_PCT < 0.01;
  return text.signedPercent(uncappedPct, hidesExcess ? 6 : 2);
}

function trendLines({ working }, text) {
  const { trend } = working.standard;
  const { status, recent, earlier, recentMinor, earlierMinor } = trend;
  if (status === 'short') return [{ text: text.t('working.trendShort', { count: recent.length }) }];
  if (status === 'missing') {
    const months = text.list(trend.missing.map(text.period));
    return [{ text: text.t('working.trendMissing', { months, count: trend.missing.length }) }];
  }

  const sums = [
    { text: text.t('working.trendCompares') },
    ...recent.map((month) => monthLine(text, month)),
    { label: text.t('working.recentSum'), value: text.amount(recentMinor), isSum: true },
    ...earlier.map((month) => monthLine(text, month)),
    { label: text.t('working.earlierSum'), value: text.amount(earlierMinor), isSum: true },
  ];
  if (status === 'zeroBase') return [...sums, { text: text.t('working.trendZeroBase') }];

  const verdict = status === 'applied' ? 'withinCap' : trend.pct > 0 ? 'cappedRise' : 'cappedFall';
  const division = `${text.amount(recentMinor)} ÷ ${text.amount(earlierMinor)}`;
  return [
    ...sums,
    { formula: `${division} − 1 = ${measuredTrend(trend, text)}` },
    { text: text.t(`working.${verdict}`) },
  ];
}

function resultLines({ working }, text) {
  const { baseline, trend, minor } = working.standard;
  const factor =
    trend.status === 'applied'
      ? `${text.amount(trend.recentMinor)} ÷ ${text.amount(trend.earlierMinor)}`
      : text.amount(100 + trend.pct);
  return [
    { text: text.t('working.result') },
    { formula: `${text.amount(baseline.minor)} × ${factor} = ${text.amount(minor)}` },
  ];
}

function recentLines({ working }, text) {
  const { standard, recent, latest } = working;
  const division = ({ from, to }) =>
    `${text.amount(to.amountMinor)} ÷ ${text.amount(from.amountMinor)}`;
  const stepped = text.amount(recent.steppedMinor);
  const stepLines = recent.usualStep
    ? [
        { text: text.t('working.usualStep') },
        ...recent.steps.map((step) => ({
          label: `${text.shortPeriod(step.to.period)} ÷ ${text.shortPeriod(step.from.period)}`,
          value: division(step),
        })),
        {
          formula: `${text.amount(latest.amountMinor)} × ${division(recent.usualStep)} = ${stepped}`,
        },
      ]
    : [{ text: text.t('working.noUsualStep') }];
  return [
    ...stepLines,
    { text: text.t('working.middle') },
    { label: text.t('working.standardFigure'), value: text.amount(standard.minor) },
    { label: text.t('working.latestFigure'), value: text.amount(latest.amountMinor) },
    { label: text.t('working.steppedFigure'), value: stepped },
    { label: text.t('working.middleFigure'), value: text.amount(recent.minor), isSum: true },
  ];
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

const STEPS = {
  baseline: baselineLines,
  trend: trendLines,
  result: resultLines,
  recent: recentLines,
  change: changeLines,
};

export function explainForecast(forecast, text, currentPeriod) {
  const steps = Object.entries(STEPS)
    .filter(([key]) => key !== 'recent' || forecast.working.recent)
    .map(([key, linesOf]) => ({
      key,
      title: text.t(
        `working.titles.${key === 'baseline' ? forecast.working.standard.baseline.method : key}`,
      ),
      lines: linesOf(forecast, text).filter(Boolean),
    }));
  return { summary: summaryOf(forecast, text, currentPeriod), steps };
}
