// The month of a billing period: that of its midpoint, and for back-to-back periods the next one.
import { lowerMedian } from '@/core/exact';
import { addMonths, monthsBetween } from '@/core/periods';
import { monthOfDay, periodOfDay, yearOfDay } from '../dates';

const DAY_MS = 86_400_000;
const MONTHLY_DAYS = { least: 24, most: 38 };
const GAP_DAYS = 4;
const LONGEST_DAYS = 400;

// Where only a month is written, a period starts on its first day and ends on its last.
function dayCount(day, isEnd) {
  const isWholeMonth = day % 100 === 0;
  const month = monthOfDay(day) - (isWholeMonth && isEnd ? 0 : 1);
  return Date.UTC(yearOfDay(day), month, isWholeMonth && !isEnd ? 1 : day % 100) / DAY_MS;
}

function spanOf([startDay, endDay]) {
  const [start, end] = [dayCount(startDay, false), dayCount(endDay, true)];
  if (end < start || end - start > LONGEST_DAYS) return null;
  const period = new Date(Math.floor((start + end) / 2) * DAY_MS).toISOString().slice(0, 7);
  return { start, end, period, first: periodOfDay(startDay), last: periodOfDay(endDay) };
}

const isMonthly = ({ start, end }) =>
  end - start >= MONTHLY_DAYS.least && end - start <= MONTHLY_DAYS.most;

function chainsOf(spans) {
  const chains = [];
  for (const span of spans.filter(isMonthly).sort((a, b) => a.start - b.start)) {
    const chain = chains.at(-1);
    if (chain && Math.abs(span.start - chain.at(-1).end) <= GAP_DAYS) chain.push(span);
    else chains.push([span]);
  }
  return chains;
}

// Midpoints near a month's end fall on either side of it. The run starts where most of them agree.
function putInSuccession(chain) {
  const base = chain[0].period;
  const shift = lowerMedian(chain.map(({ period }, at) => monthsBetween(base, period) - at));
  chain.forEach((span, at) => {
    const period = addMonths(base, shift + at);
    if (period >= span.first && period <= span.last) span.period = period;
  });
}

/** `ranges` are `[start, end]` days, and `bills` the bill that each belongs to. */
export function periodsOfRanges(ranges, bills) {
  const spansByBill = new Map();
  const spans = ranges.map((range, at) => {
    if (!range[0] || !range[1]) return null;
    if (!spansByBill.has(bills[at])) spansByBill.set(bills[at], new Map());
    const [own, key] = [spansByBill.get(bills[at]), range.join()];
    if (!own.has(key)) own.set(key, spanOf(range));
    return own.get(key);
  });
  for (const own of spansByBill.values()) {
    chainsOf([...own.values()].filter(Boolean)).forEach(putInSuccession);
  }
  return spans.map((span) => span?.period ?? null);
}
