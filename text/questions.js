// A question with its evidence and answers, in the household's own figures.
import { addMonths, ALL_MONTHS } from '@/core/periods';
import { isPriceKnown, priceIn } from '@/core/plan/lines';
import { lineRhythmText, namedFigure, rhythmText } from './plan';

const percentOf = (basisPoints, text) => text.percent(basisPoints / 100);

function timingSentences({ plan, evidence: { reason, periods } }, text) {
  const [period] = periods;
  return text.t(`question.${reason}`, {
    period: text.period(period),
    amount: text.money(plan.category.actuals[period]),
    months: text.list(periods.map(text.shortPeriod)),
  });
}

/** Such as "Films $15.99", with its rhythm where that is not the category's. */
function lineText(plan, line, text, minor = priceIn(line, plan.currentPeriod)) {
  const figure = namedFigure(line, text.money(minor), text);
  const isPlain = !line.weekly && line.months.length === ALL_MONTHS.length;
  return isPlain ? figure : `${figure} (${lineRhythmText(line, null, text)})`;
}

/** A price that begins in this very month has never been the usual one. */
function priceKey(line, period, priceMinor) {
  if (!isPriceKnown(line, period)) return 'question.dealEnded';
  const wasUsual = priceIn(line, addMonths(period, -1)) === priceMinor;
  return wasUsual ? 'question.otherPrice' : 'question.otherThanExpected';
}

function linesSentences({ kind, plan, evidence }, text) {
  const { t } = text;
  const {
    lines = [],
    strays = [],
    prices = [],
    gone = [],
    added = [],
    othersRecur,
    rises,
  } = evidence;
  const nameOf = (line) => line?.name ?? text.name(plan.category);
  // A lone line's usual amount is in the sentence about its new one.
  const listsLines = lines.length > Number(prices.length > 0);
  // So is a first rise that has only just come.
  const toldRises = rises.filter(
    ({ line, earlier }) => earlier.length > 1 || !prices.some((each) => each.line.id === line.id),
  );
  return [
    listsLines &&
      t('question.sameEachTime', {
        lines: text.list(lines.map((line) => lineText(plan, line, text))),
      }),
    ...strays.map(({ amountMinor, period }) =>
      t('question.stray', { amount: text.money(amountMinor), period: text.periodMonth(period) }),
    ),
    ...gone.map(({ line, period, priceMinor }) =>
      t('question.gone', {
        line: lineText(plan, line, text, priceMinor),
        period: text.period(period),
      }),
    ),
    ...added.map((line) => t('question.added', { line: lineText(plan, line, text) })),
    othersRecur && t('question.othersRecur'),
    ...toldRises.map(({ line, change, earlier: [first, last] }) =>
      t(last ? 'question.rose' : 'question.roseOnce', {
        name: nameOf(line),
        month: text.periodMonth(change.period),
        period: text.period(addMonths(change.period, -12)),
        first: percentOf(first, text),
        last: last && percentOf(last, text),
      }),
    ),
    ...prices.map(({ line, bills, priceMinor }) =>
      t(priceKey(line, bills[0].period, priceMinor), {
        name: nameOf(line),
        amount: text.money(bills[0].amountMinor),
        usual: text.money(priceMinor),
      }),
    ),
    t(`question.asks.${kind}`, { period: rises[0] && text.period(rises[0].change.period) }),
  ];
}

function oddSentences({ answer, evidence: { months } }, text) {
  const figures = months.map(({ period, amountMinor, expectedMinor }) => ({
    period: text.period(period),
    amount: text.money(amountMinor),
    expected: text.roughMoney(expectedMinor),
  }));
  const listed = text.list(figures.map(({ period, amount }) => `${period} (${amount})`));
  const hasStayed = answer === 'newPrice' && !months[0].isLatest;
  return [
    months.length > 1
      ? text.t('question.oddMonths', { months: listed })
      : text.t('question.oddMonth', figures[0]),
    hasStayed ? text.t('question.stayed') : text.t('question.oddAsks', { count: months.length }),
  ];
}

function methodSentence({ evidence }, text) {
  const { latest, standardMinor, count, billedMinor, adaptiveMiss, standardMiss } = evidence;
  if (latest) {
    const [amount, standard] = [latest.amountMinor, standardMinor].map(text.money);
    return text.t('question.lagging', { period: text.period(latest.period), amount, standard });
  }
  // With bills that sum to zero, a miss has no percentage.
  const format =
    billedMinor > 0 ? (miss) => text.percent((100 * miss) / billedMinor, 0) : text.money;
  return text.t('question.adaptive', {
    count,
    adaptive: format(adaptiveMiss),
    standard: format(standardMiss),
  });
}

const SENTENCES = {
  schedule: timingSentences,
  stopped: ({ evidence }, text) =>
    text.t('question.silent', { period: text.period(evidence.latest) }),
  newPrice: linesSentences,
  lines: linesSentences,
  yearlyRise: linesSentences,
  risingPrices: ({ evidence: { basisPoints, toldBasisPoints } }, text) =>
    text.t(toldBasisPoints > 0 ? 'question.otherRate' : 'question.risingPrices', {
      percent: percentOf(basisPoints, text),
      told: percentOf(toldBasisPoints, text),
    }),
  oneOff: oddSentences,
  heating: (_, text) => text.t('question.heating'),
  adaptive: methodSentence,
};

export const questionText = (question, text) =>
  [SENTENCES[question.kind](question, text)].flat().filter(Boolean).join(' ');

/** The label of an answer that brings the lines up to date, with or without their yearly rises. */
function updateLabel({ kind, evidence: { rises } }, withRise, text) {
  if (kind === 'yearlyRise' && !withRise) return text.t('answer.noRise');
  const answer = text.t(kind === 'newPrice' ? 'answer.newPrice' : 'answer.yes');
  if (rises.length === 0) return answer;
  if (!withRise) return text.t('answer.withoutRise', { answer });
  const [{ change }] = rises;
  return text.t(rises.length > 1 ? 'answer.withRises' : 'answer.withRise', {
    answer,
    percent: percentOf(change.basisPoints, text),
    month: text.periodMonth(change.period),
  });
}

const KEEP_LABELS = { stopped: 'answer.stillPaying', heating: 'answer.doesNotHeat' };

/** The label of one of a question's `options`. */
export function answerLabel(question, answer, text) {
  const { billingMonths, home } = question.options[answer];
  if (answer === 'rising') {
    return text.t('answer.rising', { percent: percentOf(home.inflationBasisPoints, text) });
  }
  if (billingMonths) return rhythmText(billingMonths, text);
  if (answer === 'update' || answer === 'rise')
    return updateLabel(question, answer === 'rise', text);
  return text.t((answer === 'keep' && KEEP_LABELS[question.kind]) || `answer.${answer}`);
}
