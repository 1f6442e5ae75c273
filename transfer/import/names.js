// The category that a header, a title or a label names.
import { MAX_CATEGORY_NAME_LENGTH } from '@/core/limits';
import { DEFAULT_CATEGORY_NAMES, tidyName } from '@/core/names';
import { withoutCurrency } from './amounts';
import { meaningsOf, termsOf } from './words';

const MOST_TITLE_WORDS = 4;

export const builtInName = (key) => DEFAULT_CATEGORY_NAMES[key]?.en ?? null;

/** The default category that text such as "Electric", "gasbill" or "Su (TL)" names, or null. */
export function defaultNamedBy(text) {
  const { subject, builtIn } = meaningsOf(text);
  return subject === builtIn ? builtInName(builtIn) : null;
}

export const withoutBrackets = (text) => text.replace(/[([].*[)\]]/, '');

/** As `defaultNamedBy`, for a header that may say more in brackets: "Electric (ConEd)". */
export const defaultInHeader = (header) =>
  defaultNamedBy(header) ?? defaultNamedBy(withoutBrackets(header));

/** The one default category that text such as "THAMES WATER" mentions, or null. */
function defaultMentionedIn(text) {
  const mentioned = new Set(termsOf(text).flatMap(({ is }) => is.builtIn ?? []));
  return mentioned.size === 1 ? builtInName([...mentioned][0]) : null;
}

/** The words of `text` as written, without those at either end that are `isIdle`. */
function trimmed(text, isIdle) {
  const parts = tidyName(text.replaceAll('_', ' ')).split(' ');
  function isKept(part) {
    const bare = withoutCurrency(part);
    const terms = termsOf(bare);
    return terms.length > 0 ? !terms.every(isIdle) : /[^\s!-/:-@[-`–—]/.test(bare);
  }
  const kept = parts.slice(parts.findIndex(isKept), parts.findLastIndex(isKept) + 1);
  return kept.join(' ').replace(/[,:]$/, '');
}

const isAboutAmount = ({ word, is }) =>
  is.amount || is.price || is.money || is.unit || /^(?:in|\d{4})$/.test(word);

/** A header as a category's name: "Rent amount (£)" is Rent, and "Amount" is none. */
export const nameInHeader = (header) =>
  meaningsOf(header).subject ? trimmed(header, isAboutAmount) : '';

/** The bill that a title is about, as "My gas bills 2026" is about Gas, or null. */
export function billInTitle(title) {
  const isIdle = ({ word, is, isOwn }) =>
    is.document || is.kind || /^\d+$/.test(word) || !(isOwn || is.charge);
  const name = trimmed(title, isIdle);
  if (!meaningsOf(name).subject) return null;
  // "Home" and "house" are idle in "Home bills", but not in "Home insurance".
  const own = trimmed(title, (term) => isIdle(term) && !term.is.place);
  const isShort =
    own.split(' ').length <= MOST_TITLE_WORDS && own.length <= MAX_CATEGORY_NAME_LENGTH;
  return defaultNamedBy(name) ?? (isShort ? own : defaultMentionedIn(title));
}

export const isKnownBill = (name) => Boolean(meaningsOf(name).bill);
