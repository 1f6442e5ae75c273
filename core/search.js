// What a search of the records asks for. Every word must match a bill's category, note, amount or month.
import { LANGUAGES } from './languages';
import { CURRENCY_BY_MARK, parseTypedAmount } from './money';
import { unaccented } from './names';
import { isPeriod, toPeriod } from './periods';

export const MAX_SEARCH_LENGTH = 60;
const MOST_WORDS = 8;
const LETTERS_TO_NAME_A_MONTH = 3;

/** "120" finds 120.00 to 120.99, and "120.5" only 120.50. The other language's "7.750" is read too. */
function amountsFor(word, language) {
  const minor = [language, ...LANGUAGES]
    .map((each) => parseTypedAmount(word, each).minor)
    .find((read) => read !== undefined);
  if (minor === undefined) return null;
  return /[.,]\d{1,2}$/.test(word) ? [minor, minor] : [minor, minor + 99];
}

/** The month of "2026-11", "11/2026" or "11.2026", or null. */
function periodFor(word) {
  const [, year, month] = word.match(/^(\d{4})[-./](\d\d?)$/) ?? [];
  const [, monthFirst, yearLast] = word.match(/^(\d\d?)[-./](\d{4})$/) ?? [];
  const period = toPeriod(year ?? yearLast, Number(month ?? monthFirst));
  return isPeriod(period) ? period : null;
}

/** As in "7.750 TL", where it belongs to the amount. */
const isCurrencyOfAmount = (word, at, words) =>
  CURRENCY_BY_MARK.has(word.toUpperCase()) &&
  [words[at - 1], words[at + 1]].some((neighbour) => /^[\d.,]+$/.test(neighbour));

/** `categories` are `{ id, name }` as shown, and `monthNames` run from January. */
export function searchTerms(typed, { categories, monthNames, language }) {
  const words = unaccented(typed)
    .split(' ')
    .filter(Boolean)
    .filter((...each) => !isCurrencyOfAmount(...each))
    .slice(0, MOST_WORDS);
  return words.map((word) => ({
    word,
    categoryIds: categories
      .filter(({ name }) => unaccented(name).includes(word))
      .map(({ id }) => id),
    amounts: amountsFor(word, language),
    months: monthNames.flatMap((name, at) =>
      word.length >= LETTERS_TO_NAME_A_MONTH && unaccented(name).startsWith(word) ? at + 1 : [],
    ),
    period: periodFor(word),
    year: /^\d{4}$/.test(word) ? word : null,
  }));
}

// Latin, Greek and Cyrillic, where a letter has capitals and accents.
const [FIRST_LETTER, LAST_LETTER] = [0x41, 0x52f];
let spellings;

/** Every character that `unaccented` turns into `letter`: for "i", also I, İ, ı and î. */
export function spellingsOf(letter) {
  if (!spellings) {
    spellings = new Map();
    for (let code = FIRST_LETTER; code <= LAST_LETTER; code += 1) {
      const written = String.fromCharCode(code);
      const folded = unaccented(written);
      spellings.set(folded, (spellings.get(folded) ?? '') + written);
    }
  }
  return spellings.get(letter) ?? letter;
}
