// What a search of the records asks for. Every word must match a bill's category, note, amount or month.
import { parseTypedAmount } from './money';
import { unaccented } from './names';

export const MAX_SEARCH_LENGTH = 60;
const MOST_WORDS = 8;
const LETTERS_TO_NAME_A_MONTH = 3;

/** "120" finds 120.00 to 120.99, and "120.5" only 120.50. */
function amountsFor(word, language) {
  const { minor } = parseTypedAmount(word, language);
  if (minor === undefined) return null;
  return /[.,]\d{1,2}$/.test(word) ? [minor, minor] : [minor, minor + 99];
}

/** `categories` are `{ id, name }` as shown, and `monthNames` run from January. */
export function searchTerms(typed, { categories, monthNames, language }) {
  const words = unaccented(typed).split(' ').filter(Boolean).slice(0, MOST_WORDS);
  return words.map((word) => ({
    word,
    categoryIds: categories
      .filter(({ name }) => unaccented(name).includes(word))
      .map(({ id }) => id),
    amounts: amountsFor(word, language),
    months: monthNames.flatMap((name, at) =>
      word.length >= LETTERS_TO_NAME_A_MONTH && unaccented(name).startsWith(word) ? at + 1 : [],
    ),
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
