// Reads the month that a date names, as it is written, whatever time or zone follows it.
import { LANGUAGES } from '@/core/languages';
import { ALL_MONTHS, toPeriod } from '@/core/periods';
import { monthFormats } from '@/text/months';
import { cellText } from './cells';
import { dateOfSerial } from './serials';
import { plainText } from './words';

export const DATE_ORDERS = ['dmy', 'mdy'];

const LONGEST_DATE = 64;
const FIRST_SHORT_YEAR = 70;

const MONTHS_BY_NAME = new Map([
  ['sept', 9],
  ...LANGUAGES.map(monthFormats).flatMap(({ monthName, shortMonthName }) =>
    ALL_MONTHS.flatMap((month) =>
      [monthName(month), shortMonthName(month)].map((name) => [plainText(name), month]),
    ),
  ),
]);

const TIME =
  /(?:t|,? )\d\d?:\d\d(?::\d\d(?:[.,]\d+)?)? ?(?:[ap]m)? ?(?:z|utc|gmt)?(?:[+-]\d\d(?::?\d\d)?)?$/;
const WEEKDAY =
  /\b(?:(?:mon|tues?|wed|wednes|thu|thurs|fri|sat|satur|sun)(?:day)?|pazar(?:tesi)?|sali|carsamba|persembe|cuma(?:rtesi)?)\b,?/;

const YEAR = '(\\d{4})';
const ANY_YEAR = '(\\d{4}|\\d\\d)';
const NUMBER = '(\\d\\d?)';
const DAY = `${NUMBER}(?:st|nd|rd|th)?`;
const NAME = '([a-z]+)';
const MARK = '[-/.]';
const GAP = '[-/., ]*';

// Each form names its groups in order: year, month, day, or x for "day or month".
// A two-digit year is taken only where it cannot be a day: 26-03-01 and "Mar 26" are left unread.
const FORMS = [
  [`${YEAR}${MARK}${NUMBER}(?:${MARK}${NUMBER})?`, 'ymd'],
  [`${NUMBER}\\.${NUMBER}\\.${ANY_YEAR}`, 'dmy'],
  [`${NUMBER}/${NUMBER}/${ANY_YEAR}`, 'xxy'],
  [`${NUMBER}-${NUMBER}-${YEAR}`, 'xxy'],
  [`${NUMBER}${MARK}${YEAR}`, 'my'],
  ['((?:19|20)\\d\\d)(\\d\\d)(\\d\\d)?', 'ymd'],
  [`${NAME}${GAP}${YEAR}`, 'my'],
  [`${NAME}(?:[-.]| ?['’])(\\d\\d)`, 'my'],
  [`${DAY}${GAP}${NAME}${GAP}${ANY_YEAR}`, 'dmy'],
  [`${NAME}${GAP}${DAY}[-/., ]+${YEAR}`, 'mdy'],
  [`${YEAR}${GAP}${NAME}(?:${GAP}${NUMBER})?`, 'ymd'],
].map(([pattern, parts]) => ({ pattern: new RegExp(`^${pattern}$`), parts }));

/** 1 to 12 for a month's number or its English or Turkish name, or else null. */
export function monthNumber(cell) {
  const text = cellText(cell);
  if (/^(?:0?[1-9]|1[0-2])(?:[.,]0+)?$/.test(text)) return parseInt(text, 10);
  if (text.length > LONGEST_DATE) return null;
  return MONTHS_BY_NAME.get(plainText(text).replace(/\.$/, '')) ?? null;
}

/** The year in a cell that holds nothing else, or null. */
export function yearNumber(cell) {
  const text = cellText(cell);
  return /^(?:19|20)\d\d(?:[.,]0+)?$/.test(text) ? parseInt(text, 10) : null;
}

function fullYear(digits) {
  const year = Number(digits);
  if (digits.length > 2) return year;
  return year + (year < FIRST_SHORT_YEAR ? 2000 : 1900);
}

function daysIn(year, month) {
  if (month !== 2) return [4, 6, 9, 11].includes(month) ? 30 : 31;
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0) ? 29 : 28;
}

function periodOf(match, parts) {
  const part = (letter) => (parts.includes(letter) ? match[parts.indexOf(letter) + 1] : undefined);
  const [year, month, day] = [fullYear(part('y')), monthNumber(part('m')), Number(part('d') ?? 1)];
  return month && day >= 1 && day <= daysIn(year, month) ? toPeriod(year, month) : null;
}

function readingsOfWritten(text) {
  for (const { pattern, parts } of FORMS) {
    const match = pattern.exec(text);
    if (match) return DATE_ORDERS.map((order) => periodOf(match, parts === 'xxy' ? order : parts));
  }
  return [null, null];
}

/** The cell's period if the day comes first, and if the month does. Null where it has none. */
export function dateReadings(cell, date1904 = false) {
  const text = cellText(cell);
  if (text.length > LONGEST_DATE) return [null, null];
  if (/^\d{5}(?:[.,]\d+)?$/.test(text)) {
    return readingsOfWritten(dateOfSerial(Number(text.replace(',', '.')), date1904));
  }
  const isBare = /^[\d./-]*$/.test(text);
  return readingsOfWritten(
    isBare ? text : plainText(text).replace(WEEKDAY, '').trim().replace(TIME, ''),
  );
}

export const isDate = (cell) => dateReadings(cell).some(Boolean);
