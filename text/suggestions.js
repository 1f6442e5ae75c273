// A bill's rhythm, and a suggestion with its evidence and answers, in the household's own figures.
import { intervalOf } from '@/core/forecast/rhythm';
import { ALL_MONTHS } from '@/core/periods';

const MOST_MONTHS_NAMED = 6;

/** Billing months in a few words, such as "Every 3 months" or "Not in Feb and Mar". */
export function rhythmText(months, text) {
  const interval = intervalOf(months);
  const named = (list) => text.list(list.map(text.shortMonthName));
  if (interval === 1) return text.t('rhythm.monthly');
  if (interval === 12) return text.t('rhythm.yearly', { month: text.monthName(months[0]) });
  if (interval) return text.t('rhythm.every', { interval });
  return months.length <= MOST_MONTHS_NAMED
    ? text.t('rhythm.onlyIn', { months: named(months) })
    : text.t('rhythm.notIn', {
        months: named(ALL_MONTHS.filter((each) => !months.includes(each))),
      });
}

const EVIDENCE = {
  schedule({ periods, interval }, text) {
    if (periods.length === 1) return ['single', { period: text.period(periods[0]) }];
    const months = text.list(periods.slice(-4).map(text.shortPeriod));
    return [interval ? 'spaced' : 'sameMonths', { months }];
  },
  stopped: ({ latest, isAlone }, text) => [
    isAlone ? 'alone' : 'withOthers',
    { period: text.period(latest) },
  ],
  oneOff: ({ period, billedMinor, billMinor, expectedMinor }, text) => [
    billMinor === billedMinor ? 'month' : 'bill',
    {
      period: text.period(period),
      amount: text.money(billMinor),
      expected: text.money(expectedMinor),
      times: text.number(billedMinor / expectedMinor, 1),
    },
  ],
  heating: () => ['why', {}],
  newPrice: ({ latest, count, standardMinor }, text) => [
    'why',
    { count, amount: text.money(latest.amountMinor), standard: text.money(standardMinor) },
  ],
  adaptive({ count, billedMinor, adaptiveMiss, standardMiss }, text) {
    // With bills that sum to zero, a miss has no percentage.
    const format =
      billedMinor > 0 ? (miss) => text.percent((100 * miss) / billedMinor, 0) : text.money;
    return ['why', { count, adaptive: format(adaptiveMiss), standard: format(standardMiss) }];
  },
  yearlyRise: ({ period, earlier: [first, last] }, text) => [
    'why',
    {
      month: text.periodMonth(period),
      period: text.period(period),
      first: text.percent(first / 100),
      last: text.percent(last / 100),
    },
  ],
};

export function suggestionSentence({ kind, evidence }, text) {
  const [wording, figures] = EVIDENCE[kind](evidence, text);
  return text.t(`suggestion.${kind}.${wording}`, figures);
}

/** The label of one of a suggestion's `options`. */
export function answerLabel({ kind, evidence }, answer, text) {
  if (kind === 'schedule' && answer !== 'stop') {
    return rhythmText(answer === 'rhythm' ? evidence.months : evidence.currentMonths, text);
  }
  if (answer === 'stop') return text.t('suggestion.stopped.answers.stop');
  const rise = kind === 'yearlyRise' && text.percent(evidence.basisPoints / 100);
  return text.t(`suggestion.${kind}.answers.${answer}`, { rise });
}
