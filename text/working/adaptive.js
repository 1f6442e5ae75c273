// The adaptive method in words and figures.
import { ALL_MONTHS, monthOf } from '@/core/periods';
import { derivedFigure, monthFigure, monthLine, step } from './lines';

export function adaptiveSummary({ period, working: { adaptive, basis } }, text, history) {
  const { kind, month, seasons, levelMinor, share } = adaptive;
  if (kind !== 'level') {
    const figures = { amount: monthFigure(text, month), period: text.period(month.period) };
    return text.t(`summary.${kind}`, figures);
  }
  return text.t(`summary.level.${seasons.source}`, {
    level: derivedFigure(text, levelMinor, basis),
    month: text.periodMonth(period),
    share: text.percent(share),
    history,
  });
}

const sumLine = (text, key, minor) => ({
  label: text.t(`adaptive.${key}`),
  value: text.amount(minor),
  isSum: true,
});

const steadyLines = ({ months, levelCount, minor }, text) => [
  { text: text.t('adaptive.steady', { level: levelCount, moves: months.length - 1 }) },
  ...months.map((month) => monthLine(text, month)),
  sumLine(text, 'latest', minor),
];

const repeatLines = ({ kind, month }, text) => [
  { text: text.t(`adaptive.${kind}`) },
  { ...monthLine(text, month), isSum: true },
];

const SAME_AS_LINES = { steady: steadyLines, seen: repeatLines, repeat: repeatLines };

function seasonLines({ source, shares, samples, neighbours }, period, text) {
  if (source === 'even') return [{ text: text.t('adaptive.evenShares') }];
  const shareLine = (month, inputs = '') => ({
    label: text.monthName(month) + inputs,
    value: text.percent(shares[month - 1]),
    isSum: month === monthOf(period),
  });
  if (source === 'heating') {
    return [
      { text: text.t('adaptive.heatingShares') },
      ...ALL_MONTHS.map((month) => shareLine(month)),
    ];
  }

  function inputsOf(month) {
    const own = samples[month - 1].map(({ percent }) => percent);
    const all = [...own, ...neighbours[month - 1].map((percent) => `(${percent})`)];
    return all.length > 0 ? `: ${all.join(' ')}` : '';
  }
  const worked = samples[monthOf(period) - 1].map(({ month, yearMinor, count, percent }) => ({
    label: `${text.shortPeriod(month.period)}: ${text.amount(month.amountMinor)} ÷ (${text.amount(yearMinor)} ÷ ${count})`,
    value: text.percent(percent),
  }));
  return [
    { text: text.t('adaptive.percents') },
    ...worked,
    { text: text.t('adaptive.ownShares') },
    ...ALL_MONTHS.map((month) => shareLine(month, inputsOf(month))),
  ];
}

const recentLines = ({ months, medianMinor, latestMinor, minor }, text) => [
  { text: text.t('adaptive.recent') },
  ...months.map(({ period, amountMinor, share, levelMinor }) => ({
    label: `${text.shortPeriod(period)}: ${text.amount(amountMinor)} ÷ ${text.percent(share)}`,
    value: text.amount(levelMinor),
  })),
  sumLine(text, 'median', medianMinor),
  { text: text.t('adaptive.recentMean') },
  {
    formula: `(${text.amount(medianMinor)} + ${text.amount(latestMinor)}) ÷ 2 = ${text.amount(minor)}`,
  },
];

const yearLines = ({ months, totalMinor, shareSum, minor }, text) => [
  { text: text.t('adaptive.year') },
  ...months.map(({ period, amountMinor, share }) => ({
    label: `${text.shortPeriod(period)} (${text.percent(share)})`,
    value: text.amount(amountMinor),
  })),
  {
    formula: `${text.amount(totalMinor)} ÷ ${text.percent(shareSum)} = ${text.amount(minor)}`,
  },
];

function blendLines({ recent, year, latestShare, share, levelMinor }, text) {
  const terms = `${text.amount(recent.minor)} × ${latestShare} + ${text.amount(year.minor)} × ${share - latestShare}`;
  return [
    {
      text: text.t('adaptive.blend', { from: text.percent(latestShare), to: text.percent(share) }),
    },
    { formula: `(${terms}) ÷ ${share} = ${text.amount(levelMinor)}` },
  ];
}

export function adaptiveSteps({ period, working: { adaptive } }, text) {
  const { kind, seasons, recent, year, share, levelMinor, minor } = adaptive;
  if (kind !== 'level') return [step(text, kind, SAME_AS_LINES[kind](adaptive, text))];

  const result = `${text.amount(levelMinor)} × ${text.percent(share)} = ${text.amount(minor)}`;
  return [
    step(text, 'seasons', seasonLines(seasons, period, text)),
    recent && step(text, 'recent', recentLines(recent, text)),
    year && step(text, 'year', yearLines(year, text)),
    recent && year && step(text, 'blend', blendLines(adaptive, text)),
    step(text, 'share', [{ formula: result }]),
  ].filter(Boolean);
}
