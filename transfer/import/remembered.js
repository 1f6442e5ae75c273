// The choices that are kept for the next file with the same headers.
import * as v from 'valibot';
import { foldText, nameKey } from '@/core/names';
import { excerpt } from './cells';
import { ROLES, usedColumns } from './mapping/check';

// The year is not among them: next year's sheet has the same headers.
const ANSWERS = ['order', 'decimal', 'currency'];

// Kept choices are in every backup, so they stay small.
const MOST_LABELS = 300;

const column = v.nullable(v.pipe(v.number(), v.integer(), v.minValue(0)));
const optionalText = v.nullish(v.string(), null);

// They may come from a backup, where they are any JSON.
const CHOICES = v.object({
  mapping: v.object({
    ...Object.fromEntries(ROLES.map((role) => [role, v.optional(column, null)])),
    amounts: v.array(v.object({ column, category: v.string() })),
    payments: v.nullable(v.picklist(['negative', 'positive'])),
  }),
  answers: v.object(Object.fromEntries(ANSWERS.map((name) => [name, optionalText]))),
  filing: v.record(
    v.string(),
    v.nullable(v.object({ name: v.string(), categoryId: optionalText })),
  ),
});

/** Equal for two tables with the same headers, and null for one that has none. */
export const headersKey = ({ hasHeader, headers }) =>
  hasHeader ? headers.map((header) => foldText(excerpt(header))).join('\n') : null;

const only = (object, keys) => Object.fromEntries(keys.map((key) => [key, object[key]]));

/** `categories` are the profile's after the import. Their ids let a choice outlive a renaming. */
export function choicesToKeep({ mapping, filing, groups }, categories) {
  const ids = new Map(categories.map(({ id, name }) => [nameKey(name), id]));
  const ticked = groups.filter(({ name }) => name !== null).map(({ key, name }) => [key, name]);
  const places = [...new Map([...ticked, ...Object.entries(filing)])]
    .slice(0, MOST_LABELS)
    .map(([key, name]) => [
      key,
      name === null ? null : { name, categoryId: ids.get(nameKey(name)) ?? null },
    ]);
  return {
    mapping: only(mapping, [...ROLES, 'amounts', 'payments']),
    answers: only(mapping, ANSWERS),
    filing: Object.fromEntries(places),
  };
}

/** `{ mapping, lastAnswers, filing }` from kept choices, or null if they do not fit the table. */
export function recallChoices(kept, table, categories) {
  const { success, output } = v.safeParse(CHOICES, kept);
  if (!success || usedColumns(output.mapping).some((at) => at >= table.headers.length)) return null;
  const names = new Map(categories.map(({ id, name }) => [id, name]));
  const places = Object.entries(output.filing).map(([key, place]) => [
    key,
    place && (names.get(place.categoryId) ?? place.name),
  ]);
  return {
    mapping: output.mapping,
    lastAnswers: output.answers,
    filing: Object.fromEntries(places),
  };
}
