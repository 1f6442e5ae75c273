// Files the labels of a file's bills under categories. `filing` holds the user's own choices, as
// `{ key: name }`, with null for a label that is left out.
import { MAX_CATEGORY_NAME_LENGTH } from '@/core/limits';
import { nameKey, tidyName } from '@/core/names';
import { Refusal } from '@/core/refusal';
import { remembering } from './cells';
import { defaultInHeader, defaultMentionedIn, defaultNamedBy, isGeneric } from './names';
import { meaningsOf, namesIncome, wordsOf } from './words';

// A statement with more payees than this is mostly shopping, so the user ticks the bills.
const FEW_PAYEES = 12;
const FEWEST_MONTHS = 4;
const LONGEST_KEY = 100;

/** The key of a label in `filing`. The colon keeps a label such as "constructor" a plain key. */
export const labelKey = (label) => `:${nameKey(label.slice(0, LONGEST_KEY))}`;

/** The label of a column that has no header. The user must say what its bills are. */
export const unnamedLabel = (column) => `#${column + 1}`;

const isUnnamed = (label) => /^#\d+$/.test(label);

/** Throws what stands in the way of importing these groups. */
export function checkFiling(groups) {
  const unnamed = groups.find(({ label, name, needsName }) => needsName && name === label);
  if (unnamed) throw new Refusal('importing.needCategory', { column: unnamed.label.slice(1) });
  if (groups.length > 0 && groups.every(({ name }) => name === null)) {
    throw new Refusal('importing.needTicks');
  }
}

function groupByLabel(bills) {
  const byKey = new Map();
  const groupOf = remembering((label) => {
    const key = labelKey(label);
    if (!byKey.has(key)) byKey.set(key, { key, label, count: 0, months: new Map() });
    return byKey.get(key);
  });
  for (let at = 0; at < bills.length; at += 1) {
    const { category, amountMinor, period } = bills[at];
    const group = groupOf(category);
    group.count += 1;
    let month = group.months.get(period);
    if (!month) group.months.set(period, (month = { period, count: 0, sumMinor: 0 }));
    month.count += 1;
    month.sumMinor += amountMinor;
  }
  return [...byKey.values()];
}

const shortened = (label) =>
  [...tidyName(label)].slice(0, MAX_CATEGORY_NAME_LENGTH).join('').trim();

/** Each label with its bills' `count` and `months`, and where it would be filed. */
export function labelsOf({ bills, hasCategoryColumn, isStatement, isOwnExport }, categories) {
  const existing = new Set(categories.map(({ name }) => labelKey(name)));
  const groups = groupByLabel(bills);
  const defaultOf = hasCategoryColumn ? defaultNamedBy : defaultInHeader;
  const needsTicks = isStatement && groups.length > FEW_PAYEES;
  // Bills come once a month, month after month, which says more than a word in a shop's name.
  const monthCount = new Set(groups.flatMap(({ months }) => [...months.keys()])).size;
  const isMonthly = ({ months, count }) =>
    monthCount >= FEWEST_MONTHS && count <= months.size + 1 && months.size >= 0.75 * monthCount;

  const labels = groups.map((group) => {
    const { key, label, months } = group;
    const says = meaningsOf(label);
    const known = existing.has(key) ? label : defaultOf(label);
    const isBill = needsTicks
      ? known || (says.bill && wordsOf(label).length === 1)
      : !namesIncome(label);
    return {
      ...group,
      isVague: !hasCategoryColumn && (isUnnamed(label) || isGeneric(label)),
      needsName: !hasCategoryColumn && isUnnamed(label),
      suggestedName:
        known ?? (needsTicks && says.bill ? defaultMentionedIn(label) : null) ?? shortened(label),
      isSuggested: Boolean(isBill || isOwnExport || existing.has(key)),
      likeness:
        (isMonthly(group) ? 2000 : 0) + (says.bill ? 1000 : 0) + months.size ** 2 / group.count,
    };
  });
  if (needsTicks) labels.sort((a, b) => b.isSuggested - a.isSuggested || b.likeness - a.likeness);
  return labels;
}

/** Gives each label its `name`, or null, and returns the ticked labels' bills and errors. */
export function fileBills({ bills, errors }, labels, filing) {
  const groups = labels.map((label) => {
    const suggested = label.isSuggested ? label.suggestedName : null;
    return { ...label, name: label.key in filing ? filing[label.key] : suggested };
  });
  const names = new Map(groups.map(({ key, name }) => [key, name]));
  const nameOf = remembering((label) => {
    const key = labelKey(label);
    if (names.has(key)) return names.get(key);
    return key in filing ? filing[key] : (defaultInHeader(label) ?? label);
  });

  function refile(entries) {
    const filed = [];
    for (let at = 0; at < entries.length; at += 1) {
      const entry = entries[at];
      const category = entry.category && nameOf(entry.category);
      if (category === entry.category) filed.push(entry);
      else if (category !== null) filed.push({ ...entry, category });
    }
    return filed;
  }
  return { groups, bills: refile(bills), errors: refile(errors) };
}
