// The category that a header, a title or a label names.
import { DEFAULT_CATEGORY_NAMES, tidyName } from '@/core/names';
import { anyOf, meaningsOf, wordsOf } from './words';

// Other ways to write a default category's own name. A different word, such as Broadband, is not one.
const SPELLINGS = {
  electricity: { en: 'electric electrical elec elect', tr: 'elk elekt' },
  gas: { en: 'naturalgas natgas', tr: 'gaz dgaz' },
  phone: { en: 'telephone phones', tr: 'tel' },
  internet: { tr: 'int' },
  dues: { tr: 'aidatlar' },
  subscriptions: { en: 'subscription', tr: 'abonelik' },
  other: { en: 'others' },
};

const DEFAULTS_BY_SPELLING = new Map(
  Object.entries(DEFAULT_CATEGORY_NAMES).flatMap(([key, names]) =>
    Object.entries(names).flatMap(([language, name]) =>
      wordsOf(`${name} ${SPELLINGS[key]?.[language] ?? ''}`).map((spelling) => [spelling, name]),
    ),
  ),
);

const MONEY = 'tl try usd eur gbp lira dollars? euros? pounds?';
const FILLER = anyOf(`${MONEY} bills? billing billed costs? amount amt charges? payments? paid due
  spent actual expenses? current price value total net gross usage monthly per month in fatura(?:si|lar|lari)?
  tutar(?:i)? bedel(?:i)? ucret(?:i)? fiyat(?:i)? gider(?:i|ler|leri)? odeme(?:si|ler|leri)? odenen
  odenecek miktar toplam(?:i)? aylik tuketim(?:i)? debit borc transaction islem money out outflow
  withdrawals? (?:19|20)\\d\\d`);
const OF_A_TITLE = anyOf(`my our the of for and by household home house utility utilities history
  tracker summary data export report statement account table year yearly annual budget sheet\\d*
  sayfa\\d* ev evin ve takibi takip listesi tablosu gecmisi ozet(?:i)? yil yili yillik yillara gore
  hesap hareketleri \\d+`);

const ownWords = (text) => wordsOf(text).filter((word) => !FILLER.test(word));

/** The default category that text such as "Electric", "gasbill" or "Su (TL)" names, or null. */
export function defaultNamedBy(text) {
  const spelling = ownWords(text).join('');
  const unglued = spelling.replace(/(?:bill|cost|amount|fatura(?:si)?)$/, '');
  return DEFAULTS_BY_SPELLING.get(unglued) ?? null;
}

/** As `defaultNamedBy`, for a header that may say more in brackets: "Electric (ConEd)". */
export const defaultInHeader = (header) =>
  defaultNamedBy(header) ?? defaultNamedBy(header.replace(/\(.*\)/, ''));

/** The one default category that text such as "THAMES WATER" mentions, or null. */
export function defaultMentionedIn(text) {
  const mentioned = new Set(wordsOf(text).map(defaultNamedBy).filter(Boolean));
  return mentioned.size === 1 ? [...mentioned][0] : null;
}

/** True for "Amount" or "Fatura tutarı (TL)", which could head any bill. */
export const isGeneric = (header) => ownWords(header).length === 0;

/** True for a label that names a bill, and not a quantity or a part of one. */
export function isName(label) {
  const says = meaningsOf(label);
  const isAspect = ['unit', 'usage', 'rate', 'percent', 'running', 'derived', 'tax', 'id']
    .concat('date', 'month', 'year', 'day')
    .some((meaning) => says[meaning]);
  return says.bill || !(isAspect || isGeneric(label));
}

const UNIT_OF_MONEY = /[([]\s*(?:in )?(?:[$€£₺]|tl|try|usd|eur|gbp)\s*[)\]]|[$€£₺]/gi;
const ENDING = /(?:[ ,:_-]+(?:tl|try|usd|eur|gbp|amount|cost|paid|tutar[ıi]?|(?:19|20)\d\d))+$/i;

/** A header as a category's name: "Rent amount (£)" is Rent. */
export function nameInHeader(header) {
  const name = tidyName(header.replace(UNIT_OF_MONEY, ' ')).replace(/^(?:19|20)\d\d /, '');
  return name.replace(ENDING, '') || tidyName(header);
}

/** The bill that a title or a sheet's name is about, as "Gas bills 2026" is about Gas, or null. */
export function billInTitle(title) {
  const words = ownWords(title).filter((word) => !OF_A_TITLE.test(word));
  const named = defaultNamedBy(words.join(' '));
  if (named) return named;
  const written = tidyName(title)
    .split(' ')
    .filter((part) => wordsOf(part).some((word) => words.includes(word)));
  if (written.length > 0 && written.length <= 2) return written.join(' ').replace(/[,:]$/, '');
  return defaultMentionedIn(title);
}
