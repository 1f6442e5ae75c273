// A reference of letters, or a place, looks like any word. Only the payments show that it is none.
import { groupBy } from '@/core/lists';
import { seriesIn } from '@/core/statement/recurrence';
import { whatPayeeSays } from './payee';
import { recursAsBill } from './verdict';

const STEM_WORDS = [4, 3, 2, 1];
const ENOUGH_REFERENCES = 3;
const SHORTEST_REFERENCE = 5;
// More than this are no one bill's, even a weekly one's.
const MOST_PAYMENTS = 250;

export const byDay = (a, b) => a.at - b.at;

/** Of payees that begin alike, those whose payments together are one bill's. */
function takingTurns(family, earlierOf, span) {
  if (family.reduce((count, { own }) => count + own.length, 0) > MOST_PAYMENTS) return [];
  const own = family.flatMap((each) => each.own);
  const bills = seriesIn([...earlierOf(own), ...own].sort(byDay)).filter(
    (series) =>
      recursAsBill(series, span) &&
      series.payments.some(({ category }) => category !== series.payments[0].category),
  );
  const shared = new Set(bills.flatMap(({ payments }) => payments));
  return family.filter((each) => each.own.some((payment) => shared.has(payment)));
}

/** Of payees that begin alike, those that end in a word of one length, which never comes again. */
function referenced(family, depth) {
  const once = family.filter(
    ({ own, words }) =>
      own.length === 1 && words.length === depth + 1 && words[depth].length >= SHORTEST_REFERENCE,
  );
  const isMost = ({ length }) => length >= ENOUGH_REFERENCES && length >= family.length - 1;
  return [...groupBy(once, ({ words }) => words[depth].length).values()].find(isMost) ?? [];
}

/** "City Water" and "City Gas" are two, however their payments fall. */
const namesAnother = ({ words }, depth) => whatPayeeSays(words.slice(depth).join(' ')).namesBill;

function joinAlike(payees, { keyOf, recall, span }) {
  const all = new Map(payees.map((each) => [each.key, { ...each, words: each.label.split(' ') }]));
  for (const depth of STEM_WORDS) {
    const longer = [...all.values()].filter(({ words }) => words.length > depth);
    if (longer.length === 0) continue;
    const stemOf = ({ words }) => words.slice(0, depth).join(' ');
    for (const [key, variants] of groupBy(longer, (each) => keyOf(stemOf(each)))) {
      const [plain, earlierOf] = [all.get(key), recall(key)];
      if (variants.length === 1 && !plain && !earlierOf) continue;
      const family = [...variants, plain ?? []].flat();
      const joined = new Set(
        [
          ...takingTurns(family, earlierOf ?? (() => []), span),
          ...referenced(family, depth),
        ].filter((each) => !namesAnother(each, depth)),
      );
      if (plain) joined.add(plain);
      if (joined.size < (earlierOf ? 1 : 2)) continue;
      const [label, own] = [stemOf(plain ?? variants[0]), [...joined].flatMap((each) => each.own)];
      for (const each of joined) all.delete(each.key);
      all.set(key, { key, label, own: own.sort(byDay), words: label.split(' ') });
    }
  }
  return [...all.values()];
}

const firstWordOf = (key) => key.split(' ', 1)[0];

/**
 * `payees` are each `{ key, label, own }`, and those that are one come back as one, under the words
 * that they share. `recall(key)` is null, or gives that payee's remembered payments besides some.
 */
export function withVariantsJoined(payees, { knownKeys, ...context }) {
  const known = new Set(knownKeys.map(firstWordOf));
  return [...groupBy(payees, ({ key }) => firstWordOf(key))].flatMap(([word, alike]) =>
    alike.length > 1 || known.has(word) ? joinAlike(alike, context) : alike,
  );
}
