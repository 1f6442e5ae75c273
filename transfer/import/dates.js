// Reads the day that a date names, as it is written, whatever time or zone follows it.
// A day is a number such as 20260315, and 20260300 where only the month is written.
import { unaccented } from '@/core/names';
import { ALL_MONTHS, daysInMonth, toPeriod } from '@/core/periods';
import { withoutCurrency } from './amounts';
import { cellText } from './cells';
import { dateOfSerial } from './serials';
import { wordsFor } from './words';
import calendar from './words/calendar.json';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'];

const LONGEST_DATE = 64;
const FIRST_SHORT_YEAR = 70;
const NO_DATE = [null, null, null];

const namesIn = (list) =>
  Object.values(calendar).map((names) => unaccented(names[list]).replaceAll('.', '').split(' '));

// "Sept" and "Febr" are the first four letters of their months.
const MONTHS_BY_NAME = new Map(
  [...namesIn('months'), ...namesIn('shortMonths')].flatMap((names) =>
    names.flatMap((name, at) => [name, name.slice(0, 4)].map((each) => [each, at + 1])),
  ),
);
const IDLE_WORDS = new Set(
  [...namesIn('weekdays'), ...namesIn('shortWeekdays'), wordsFor('inDate')].flat(),
);

const TIME =
  /(?:t|,? |-)\d\d?:\d\d(?::\d\d(?:[.,]\d+)?)? ?(?:[ap]m)? ?(?:z|utc|gmt)?(?:[+-]\d\d(?::?\d\d)?)?$/;

const YEAR = '((?:19|20)\\d\\d)';
const SHORT_YEAR = '(\\d\\d)';
const NUMBER = '(\\d\\d?)';
const DAY = `${NUMBER}(?:st|nd|rd|th|er)?`;
const NAME = '([a-z]+)';
const MARK = ' ?[-/.] ?';
const GAP = "[-/., '’]*";

const whole = (pattern) => new RegExp(`^${pattern}$`);

// Each form names its groups in order, once for each of DATE_ORDERS where the order matters.
const FORMS = [
  [`${YEAR}${MARK}${NUMBER}(?:${MARK}${NUMBER})?`, 'ymd'],
  [`${NUMBER}${MARK}${NUMBER}${MARK}${YEAR}`, ['dmy', 'mdy', null]],
  [`${SHORT_YEAR}${MARK}${NUMBER}${MARK}${SHORT_YEAR}`, DATE_ORDERS],
  [`${NUMBER}${MARK}${NUMBER}${MARK}${SHORT_YEAR}`, ['dmy', 'mdy', null]],
  [`${NUMBER}${MARK}${YEAR}`, 'my'],
  [`${YEAR}(\\d\\d)(\\d\\d)?`, 'ymd'],
  [`${NAME}${GAP}${YEAR}`, 'my'],
  [`${NAME}(?:[-./]| ?['’])${SHORT_YEAR}`, 'my'],
  [`${DAY}${GAP}${NAME}${GAP}(\\d{4}|\\d\\d)`, 'dmy'],
  [`${NAME}${GAP}${DAY}[-/., ]+(\\d{4}|\\d\\d)`, 'mdy'],
  [`${YEAR}${GAP}${NAME}(?:${GAP}${NUMBER})?`, 'ymd'],
].map(([pattern, parts]) => ({ pattern: whole(pattern), parts }));

const NAME_AND_NUMBER = whole(`${NAME}${GAP}(?:${DAY})?`);
const NUMBER_AND_NAME = whole(`${DAY}${GAP}${NAME}\\.?`);
const TWO_NUMBERS = whole(`${NUMBER}[-/]${SHORT_YEAR}`);

const withoutIdle = (word, name) => (IDLE_WORDS.has(name) && !monthNamed(name) ? '' : word);

// A month that heads a column may say its currency, as in "Jan (£)".
const dateText = (text) =>
  unaccented(
    text
      .replace(/\(.{1,4}\)$/, (part) => withoutCurrency(part).replace('( )', ''))
      .replace(/[年月년월] ?/g, '-'),
  )
    .replace(/([a-z]+(?:-feira)?)[.,]?/g, withoutIdle)
    .replace(/ +/g, ' ')
    .replace(/^ |[-. 日일]+$/g, '');

export const monthNamed = (word) => MONTHS_BY_NAME.get(word) ?? null;

/**
 * `{ month, day, shortYear }` for a month with no sure year: "Mart", "15 Mar", or "Mar 26", whose
 * number may be the `day` or the `shortYear`. Null for anything else.
 */
export function looseMonth(cell) {
  if (typeof cell !== 'string' || cell.length > LONGEST_DATE) return null;
  const text = dateText(cell);
  const [, first, number] = NAME_AND_NUMBER.exec(text) ?? TWO_NUMBERS.exec(text) ?? [];
  const [, day = number, name = first] = NUMBER_AND_NAME.exec(text) ?? [];
  const month = ALL_MONTHS.includes(Number(name)) ? Number(name) : monthNamed(name);
  const mayBeYear = number?.length === 2 && text.endsWith(number);
  return (
    month && { month, day: Number(day) || null, shortYear: mayBeYear ? fullYear(number) : null }
  );
}

/** 1 to 12 for a month's number or its name, or else null. */
export function monthNumber(cell) {
  const text = cellText(cell);
  if (/^(?:0?[1-9]|1[0-2])(?:[.,]0*)?$/.test(text)) return parseInt(text, 10);
  return looseMonth(text)?.month ?? null;
}

/** The year in a cell that holds nothing else, or null. */
export function yearNumber(cell) {
  const text = cellText(cell);
  const isYear = /^(?:19|20)\d\d/.test(text) && /^\d{4}(?:[.,]0+)?$/.test(dateText(text));
  return isYear ? parseInt(text, 10) : null;
}

export function fullYear(digits) {
  const year = Number(digits);
  if (digits.length > 2) return year;
  return year + (year < FIRST_SHORT_YEAR ? 2000 : 1900);
}

function dayOf(match, parts) {
  const year = fullYear(match[parts.indexOf('y') + 1]);
  const writtenMonth = match[parts.indexOf('m') + 1];
  const month = Number(writtenMonth) || monthNamed(writtenMonth);
  const writtenDay = parts.length > 2 ? match[parts.indexOf('d') + 1] : undefined;
  const day = Number(writtenDay ?? 0);
  const isRealDay = writtenDay === undefined || (day >= 1 && day <= daysInMonth(year, month));
  return month && month <= 12 && isRealDay ? year * 10_000 + month * 100 + day : null;
}

function readingsOfWritten(text) {
  for (let at = 0; at < FORMS.length; at += 1) {
    const { pattern, parts } = FORMS[at];
    const match = pattern.exec(text);
    if (!match) continue;
    if (typeof parts !== 'string') return parts.map((order) => order && dayOf(match, order));
    const day = dayOf(match, parts);
    return [day, day, day];
  }
  return NO_DATE;
}

/** The cell's day in each of DATE_ORDERS. Null where it has none. */
export function dateReadings(cell, date1904 = false) {
  const text = cellText(cell);
  if (text.length > LONGEST_DATE) return NO_DATE;
  if (/^\d{5}(?:[.,]\d+)?$/.test(text)) {
    return readingsOfWritten(dateOfSerial(Number(text.replace(',', '.')), date1904));
  }
  if (/^[\d./-]*\d$/.test(text)) return readingsOfWritten(text);
  if (!/\d/.test(text)) return NO_DATE;
  return readingsOfWritten(dateText(text).replace(TIME, ''));
}

export const isDate = (cell) => dateReadings(cell).some(Boolean);

export const yearOfDay = (day) => Math.floor(day / 10_000);
export const monthOfDay = (day) => Math.floor(day / 100) % 100;
export const periodOfDay = (day) => day && toPeriod(yearOfDay(day), monthOfDay(day));

const UNTIL = wordsFor('until').join('|');
const RANGE = new RegExp(`^(.+?)(?: (?:-|${UNTIL}) | ?[–—~] ?|-(?=\\d+[./]\\d+[./]|[A-ZŞ]))(.+)$`);

/** The start and the end of a billing period written in one cell, or null. */
export function rangeIn(cell) {
  const text = cellText(cell);
  const [, start, end] = (text.length <= LONGEST_DATE && RANGE.exec(text)) || [];
  if (!start || isDate(text) || !isDate(end)) return null;
  if (isDate(start)) return [start, end];
  // "Dec 15 - Jan 14, 2026" writes its year once.
  const [month, last] = [looseMonth(start)?.month, dateReadings(end).find(Boolean)];
  return month ? [`${start} ${yearOfDay(last) - (month > monthOfDay(last) ? 1 : 0)}`, end] : null;
}

const wordsInOrder = (cells) =>
  cells.filter((cell, at) => /^\s*[^\d\s]\D*$/.test(cell ?? '') && cell !== cells[at - 1]);

const monthAfter = (month, count) => ((month + count - 1) % 12) + 1;

/** A map to its month from each unknown word that stands between known months, where one must. */
export function monthsBetweenKnown(cells) {
  const words = wordsInOrder(cells);
  const known = words.map(monthNumber);
  const months = new Map();
  let last = -1;
  known.forEach((month, at) => {
    if (!month) return;
    const fits = last >= 0 && at - last < 12 && monthAfter(known[last], at - last) === month;
    for (let each = last + 1; fits && each < at; each += 1) {
      months.set(words[each], monthAfter(known[last], each - last));
    }
    last = at;
  });
  return months;
}

/** The same for a language that is not known: `monthOf` the first word, and the rest in turn. */
export function monthsInTurn(cells, monthOf) {
  const words = [...new Set(wordsInOrder(cells))];
  const first = words.length > 0 && monthOf(words[0]);
  return new Map(words.map((word, at) => [word, monthAfter(first, at)]));
}
