// Names of categories and profiles: the built-in ones, and how names are compared and checked.
import { isLongerThan } from './limits';

export const DEFAULT_CATEGORY_NAMES = {
  electricity: { en: 'Electricity', tr: 'Elektrik' },
  water: { en: 'Water', tr: 'Su' },
  gas: { en: 'Gas', tr: 'Doğalgaz' },
  internet: { en: 'Internet', tr: 'İnternet' },
  dues: { en: 'Dues', tr: 'Aidat' },
  phone: { en: 'Phone', tr: 'Telefon' },
  subscriptions: { en: 'Subscriptions', tr: 'Abonelikler' },
  other: { en: 'Other', tr: 'Diğer' },
};

export const DEFAULT_CATEGORIES = Object.entries(DEFAULT_CATEGORY_NAMES).map(
  ([builtInName, { en }]) => ({ name: en, builtInName }),
);

export const BUILT_IN_NAMES = {
  ...DEFAULT_CATEGORY_NAMES,
  home: { en: 'Home', tr: 'Ev' },
  sample: { en: 'Sample home', tr: 'Örnek ev' },
};

/** A category or profile with a `builtInName` follows the language until it is renamed. */
export const displayName = ({ name, builtInName }, language) =>
  builtInName ? BUILT_IN_NAMES[builtInName][language] : name;

/** Drops what SQLite would not give back as written: a NUL, or half of a surrogate pair. */
export const storable = (text) =>
  text.replace(/([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g, '$1');

/** A name as it is stored: on one line, trimmed and NFC-normalised. */
export const tidyName = (name) =>
  storable(name)
    .replace(/[\s\u0000-\u001f]+/g, ' ')
    .trim()
    .normalize('NFC');

/** The first `length` characters, with no emoji cut in half. */
export const cutName = (name, length) => [...name].slice(0, length).join('').trim();

// Characters that take no room, or draw only a blank: joiners, direction marks, fillers, tags.
const INVISIBLE =
  /[\u007f-\u009f\u00ad\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\uffa0\ufff9-\ufffb]|\u034f|[\ufe00-\ufe0f]|\udb40[\udc00-\uddff]/g;

/** Text as it looks, without case, and with İ, I, ı and i as one letter. */
export const foldText = (text) =>
  tidyName(text.replace(INVISIBLE, ''))
    .toLowerCase()
    .replace(/ı|i\u0307/g, 'i');

/** Folded, and without accents too. */
export const unaccented = (text) =>
  foldText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

const ENGLISH_BY_TURKISH = new Map(
  Object.values(DEFAULT_CATEGORY_NAMES).map(({ en, tr }) => [foldText(tr), foldText(en)]),
);

/** Equal for two names that mean the same thing, such as "SU" and "Water". */
export function nameKey(name) {
  const folded = foldText(name);
  return ENGLISH_BY_TURKISH.get(folded) ?? folded;
}

const spellingsOf = ({ name, builtInName }) =>
  builtInName ? Object.values(BUILT_IN_NAMES[builtInName]) : [name];

/** The one of `others` that already has this name, in either language. */
export function holderOfName(name, others) {
  const key = nameKey(name);
  return others.find((other) => spellingsOf(other).some((spelling) => nameKey(spelling) === key));
}

/** What is wrong with a name among `others` (empty, tooLong or taken), or null. */
export function nameFault(name, limit, others = []) {
  if (foldText(name) === '') return 'empty';
  if (isLongerThan(tidyName(name), limit)) return 'tooLong';
  return holderOfName(name, others) ? 'taken' : null;
}
