// The choices that are kept for the next file with the same headers.
import { foldText, nameKey } from '@/core/names';
import { excerpt } from './cells';
import { ROLES, usedColumns } from './mapping/check';
import { suggestMapping } from './mapping/suggest';

// The year is not among them: next year's sheet has the same headers.
const ANSWERS = ['order', 'decimal', 'currency'];

// Kept choices are in every backup, so they stay small.
const MOST_LABELS = 300;

const KEPT_MAPPING = [...ROLES, 'amounts', 'payments'];

/** Equal for two tables with the same headers, and null for one that has none. */
export const headersKey = ({ hasHeader, headers }) =>
  hasHeader ? headers.map((header) => foldText(excerpt(header))).join('\n') : null;

const only = (object, keys) => Object.fromEntries(keys.map((key) => [key, object[key]]));

/**
 * `categories` are the profile's after the import: their ids let a choice outlive a renaming.
 * `isByHand` says that the user changed something, and so is worth telling next time.
 */
export function choicesToKeep({ table, mapping, filing, groups, isByHand }, categories) {
  const ids = new Map(categories.map(({ id, name }) => [nameKey(name), id]));
  const ticked = groups.filter(({ name }) => name !== null).map(({ key, name }) => [key, name]);
  const places = [...new Map([...ticked, ...Object.entries(filing)])]
    .slice(0, MOST_LABELS)
    .map(([key, name]) => [
      key,
      name === null ? null : { name, categoryId: ids.get(nameKey(name)) ?? null },
    ]);
  return {
    mapping: only(mapping, KEPT_MAPPING),
    declined: usedColumns(suggestMapping(table)).filter((at) => !usedColumns(mapping).includes(at)),
    answers: only(mapping, ANSWERS),
    filing: Object.fromEntries(places),
    isByHand,
  };
}

// They may come from a backup, where they are any JSON.
function fits({ mapping, declined, answers, filing }, { headers }) {
  const isColumn = (at) => Number.isInteger(at) && at in headers;
  const isText = (value) => typeof value === 'string';
  return (
    Boolean(mapping && answers && filing) &&
    ROLES.every((role) => mapping[role] === null || isColumn(mapping[role])) &&
    [null, 'negative', 'positive'].includes(mapping.payments) &&
    [mapping.amounts, declined].every(Array.isArray) &&
    mapping.amounts.every((each) => isColumn(each?.column) && isText(each.category)) &&
    Object.values(filing).every((place) => place === null || isText(place.name))
  );
}

const OPTIONAL_ROLES = ['note', 'oneOff', 'direction', 'moneyIn', 'currencyColumn'];

// A column that was still empty last time was never declined, and may hold bills by now.
function withNewColumns({ mapping: kept, declined }, suggested) {
  const mapping = { ...suggested, ...only(kept, KEPT_MAPPING) };
  const isNew = (column) => ![...usedColumns(kept), ...declined].includes(column);
  for (const role of OPTIONAL_ROLES) if (isNew(suggested[role])) mapping[role] ??= suggested[role];
  if (mapping.category !== null || suggested.category !== null) return mapping;
  const added = suggested.amounts.filter(({ column }) => isNew(column));
  return { ...mapping, amounts: [...mapping.amounts, ...added] };
}

/** The kept choices as a draft has them, or null if they do not fit the table. */
export function recallChoices(kept, table, categories) {
  if (!kept || !fits(kept, table)) return null;
  const names = new Map(categories.map(({ id, name }) => [id, name]));
  const places = Object.entries(kept.filing).map(([key, place]) => [
    key,
    place && (names.get(place.categoryId) ?? place.name),
  ]);
  return {
    mapping: withNewColumns(kept, suggestMapping(table)),
    lastAnswers: kept.answers,
    isByHand: kept.isByHand === true,
    filing: Object.fromEntries(places),
  };
}
