// Reading bills for the records list and the editor, never more than a page at a time.
import { spellingsOf } from '@/core/search';
import { bills } from './tables';

export const PAGE_SIZE = 40;

const NEWEST_FIRST = 'ORDER BY period DESC, id DESC';
const BEFORE_ANY = { period: '9999-99', id: '' };

// SQLite folds only ASCII, so each letter becomes the class of all its spellings.
function patternFor(word) {
  const classes = [...word].map((letter) => {
    const spellings = spellingsOf(letter);
    return spellings !== letter || '*?['.includes(letter) ? `[${spellings}]` : letter;
  });
  return `*${classes.join('')}*`;
}

const AMONG = 'IN (SELECT value FROM json_each(?))';

/** A search term as the `[sql, ...values]` of each way in which a bill can match it. */
const waysToMatch = ({ word, categoryIds, amounts, months, year, period }) =>
  [
    // The plus keeps SQLite on the index that is already in order.
    categoryIds.length > 0 && [`+category_id ${AMONG}`, JSON.stringify(categoryIds)],
    amounts && ['amount_minor BETWEEN ? AND ?', ...amounts],
    months.length > 0 && [`CAST(substr(period, 6) AS INTEGER) ${AMONG}`, JSON.stringify(months)],
    period && ['+period = ?', period],
    year && ['substr(period, 1, 4) = ?', year],
    ['note GLOB ?', patternFor(word)],
  ].filter(Boolean);

const joined = (conditions, operator) => [
  `(${conditions.map(([sql]) => sql).join(` ${operator} `)})`,
  ...conditions.flatMap(([, ...values]) => values),
];

/** The bills that follow the bill `after`, newest first. `categoryId` and `terms` narrow them. */
export function readRecordsPage(db, { profileId, categoryId, terms = [], after }) {
  const { period, id } = after ?? BEFORE_ANY;
  const [where, ...values] = joined(
    [
      ['profile_id = ? AND (period, id) < (?, ?)', profileId, period, id],
      ...(categoryId ? [['category_id = ?', categoryId]] : []),
      ...terms.map((term) => joined(waysToMatch(term), 'OR')),
    ],
    'AND',
  );
  return bills.select(db, `WHERE ${where} ${NEWEST_FIRST} LIMIT ${PAGE_SIZE}`, ...values);
}
