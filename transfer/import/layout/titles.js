// What a title, a heading or a sheet's name says of the rows under it.
import { unaccented } from '@/core/names';
import { cellText, isFilled } from '../cells';
import { dateReadings, fullYear, monthNamed } from '../dates';
import { billInTitle } from '../names';
import { anyOf, meaningsOf, wordsOf } from '../words';

const LONGEST_TITLE = 200;
const WHOLE_DATE =
  /\b\d{1,4}[-./]\d\d?[-./]\d{1,4}\b|\b\d\d? [a-z]+ \d{4}\b|\b[a-z]+ \d\d?, \d{4}\b/g;
const YEARS = /(?:^|[^\d])((?:19|20)\d\d)(?: ?[-–/] ?(\d{4}|\d\d))?(?!\d)/g;
const ABOUT_THE_FILE = anyOf(`printed exported generated downloaded updated created page no number
  yazdirma olusturma guncelleme guncellendi numarasi`);

const isWholeDate = (text) => dateReadings(text).some((day) => day % 100 > 0);

/** One year, or two in a row as in "2025-26". Undefined for none, or for any others. */
export function yearsIn(text) {
  const undated = unaccented(text).replace(WHOLE_DATE, (part) => (isWholeDate(part) ? '' : part));
  const written = [...undated.matchAll(YEARS)].flatMap(([, first, second]) =>
    second && fullYear(second) > first ? [Number(first), fullYear(second)] : Number(first),
  );
  const years = [...new Set(written)].sort();
  return years.length === 1 || years[years.length - 1] - years[0] === 1 ? years : undefined;
}

function monthIn(text) {
  if (dateReadings(text).some(Boolean) && !/^\d+$/.test(text)) return text;
  const names = wordsOf(text).filter(monthNamed);
  return names.length === 1 ? names[0] : undefined;
}

/** `{ years, month, bill }`, each only if the title has it. */
export function readTitle(cells) {
  const text = cells.map(cellText).filter(Boolean).join(' ').slice(0, LONGEST_TITLE);
  if (ABOUT_THE_FILE.test(wordsOf(text).join(' '))) return {};
  const month = monthIn(text);
  const bill = month ? null : billInTitle(text);
  // A line of several cells is a detail such as "Name, A. Smith", and no name for the bills.
  const namesBill = isKnownBill(bill) || cells.filter(isFilled).length === 1;
  const facts = { years: yearsIn(text), month, bill: namesBill && bill };
  return Object.fromEntries(Object.entries(facts).filter(([, fact]) => fact));
}

export const isKnownBill = (name) => Boolean(meaningsOf(name).bill);

/** Later titles overrule earlier ones, except that a known bill is not given up for other words. */
export const combineTitles = (titles) =>
  titles.reduce((all, title) => {
    const keepsBill = isKnownBill(all.bill) && !isKnownBill(title.bill);
    return { ...all, ...title, ...(keepsBill && { bill: all.bill }) };
  }, {});
