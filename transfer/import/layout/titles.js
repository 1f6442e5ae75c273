// What a title, a heading, or the name of a sheet or a file says of the rows under it.
import { unaccented } from '@/core/names';
import { cellText, isFilled } from '../cells';
import { dateReadings, fullYear, monthNamed } from '../dates';
import { billInTitle, isKnownBill } from '../names';
import { meaningsOf, onlySays, termsOf, wordsOf } from '../words';

const LONGEST_TITLE = 200;
const WHOLE_DATE =
  /\b\d{1,4}[-./]\d\d?[-./]\d{1,4}\b|\b\d\d? [a-z]+ \d{4}\b|\b[a-z]+ \d\d?, \d{4}\b/g;
const YEARS = /(?:^|[^\d])((?:19|20)\d\d)(?: ?[-–/] ?(\d{4}|\d\d))?(?!\d)/g;
const STREET_NAME_WORDS = 4;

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

/** Where the year stands: before a `street`'s name, among `unknown` words, or among known `words`. */
function settingOf(year, text) {
  const terms = termsOf(text);
  const after = terms.slice(terms.findIndex(({ word }) => word === String(year)) + 1);
  if (after.slice(0, STREET_NAME_WORDS).some(({ is }) => is.street)) return 'street';
  const isStrange = ({ word, is, isUnknown }) =>
    is.street || (isUnknown && !monthNamed(word) && !/^\d+$/.test(word));
  return terms.some(isStrange) ? 'unknown' : 'words';
}

/** `{ years, yearSetting, month, bill, isIncome, isUsage }`, each only if the title has it. */
export function readTitle(cells) {
  const text = cells.map(cellText).filter(Boolean).join(' ').slice(0, LONGEST_TITLE);
  const says = meaningsOf(text);
  if (says.printing || (says.id && cells.filter(isFilled).length > 1)) return {};
  const [years, month] = [yearsIn(text), monthIn(text)];
  const saysMoney = says.amount || says.charge || says.price || says.money;
  const isIncome = onlySays(text, 'wages') && !saysMoney;
  const bill = billInTitle(text);
  // A line of several cells is a detail such as "Name, A. Smith", and no name for the bills.
  const namesBill = isKnownBill(bill) || (cells.filter(isFilled).length === 1 && !month);
  const facts = {
    ...(years && { years, yearSetting: settingOf(years[0], text) }),
    ...(month && { month }),
    ...(bill && namesBill && { bill }),
    ...((says.usage || says.meter || says.unit) && !saysMoney && { isUsage: true }),
  };
  return isIncome || saysMoney || facts.bill ? { ...facts, isIncome } : facts;
}

/** As `readTitle`. A name such as "daily-usage-v2.csv" is about the file, and names no bill. */
export function readFileName(name) {
  const words = name.replace(/^.*[/\\]|\.\w+$/g, '').replace(/[-.]+/g, ' ');
  const { bill, ...title } = readTitle([words]);
  const isPlain = ({ isOwn, is }) => isOwn || is.filler || is.charge || is.amount;
  return isKnownBill(bill) || termsOf(words).every(isPlain) ? { ...title, bill } : title;
}

/** Later titles overrule earlier ones, except that a known bill is not given up for other words. */
export const combineTitles = (titles) =>
  titles.reduce((all, title) => {
    const keepsBill = isKnownBill(all.bill) && !isKnownBill(title.bill);
    return { ...all, ...title, ...(keepsBill && { bill: all.bill }) };
  }, {});
