// The fields of every stored record, listed once. The repositories' SQL, new records' defaults and
// the backup's checks all follow from here. A field's `holds` says which values it may have, and
// never depends on a translation or on the clock, so that whatever was stored can be backed up.
import { noteFault, periodFault } from './bills';
import { limitFault } from './budgets';
import { isAnswerKey } from './forecast/answers';
import { priceChangesFault } from './forecast/knowledge';
import { DEFAULT_METHOD, METHOD_NAMES, SNAPSHOT_METHODS } from './forecast/methods';
import { TREND_CAP_PCT } from './forecast/standard';
import { isLongerThan, MAX_CATEGORY_NAME_LENGTH, MAX_PROFILE_NAME_LENGTH } from './limits';
import { amountFault, CURRENCIES } from './money';
import { DEFAULT_CATEGORY_NAMES, storable } from './names';
import { ALL_MONTHS, LAST_PERIOD } from './periods';
import { isTimestamp } from './timestamps';

const isText = (value) => typeof value === 'string';
const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

const text = (holds) => ({ holds: (value) => isText(value) && holds(value) });
const whole = (holds) => ({ holds: (value) => Number.isSafeInteger(value) && holds(value) });
const between = (least, most) => whole((number) => number >= least && number <= most);
const oneOf = (values, initial) => ({ holds: (value) => values.includes(value), initial });
const json = (holds, initial) => ({ kind: 'json', holds, initial });
const flag = { kind: 'flag', holds: (value) => typeof value === 'boolean', initial: false };
const optional = (field) => ({
  ...field,
  holds: (value) => value === null || field.holds(value),
  initial: null,
});
const setOf = ({ holds }) =>
  json(
    (list) => Array.isArray(list) && list.every(holds) && new Set(list).size === list.length,
    [],
  );

const id = text((value) => /^[\w-]{1,64}$/.test(value));
const time = { holds: isTimestamp };
const periodUpTo = (last) => text((value) => !periodFault(value, last));
const period = periodUpTo(LAST_PERIOD);
const nameUpTo = (limit) =>
  text((name) => name !== '' && !isLongerThan(name, limit) && name === storable(name));
const notNegative = between(0, Infinity);
const method = oneOf(METHOD_NAMES, DEFAULT_METHOD);

export const PROFILE = {
  id,
  name: nameUpTo(MAX_PROFILE_NAME_LENGTH),
  builtInName: optional(oneOf(['home'])),
  currency: oneOf(CURRENCIES),
  /** The method that its new categories get. */
  method,
  isSample: flag,
  createdAt: time,
};

/** What the user has told the forecast about a category. */
export const FORECAST_SETTINGS = {
  /** Null leaves them to the bills. They are kept while the bill is stopped. */
  billingMonths: optional(setOf(oneOf(ALL_MONTHS))),
  isStopped: flag,
  method,
  heatsHome: flag,
  /** Oldest first, each `{ period, amountMinor }` or `{ period, basisPoints }`. */
  priceChanges: json((changes) => !priceChangesFault(changes), []),
  freshStart: optional(period),
  dueDay: optional(between(1, 31)),
  /** Due months that the user says had no bill. */
  noBillMonths: setOf(period),
  /** The suggestions that were answered: see forecast/answers.js. */
  dismissed: setOf(text(isAnswerKey)),
};

export const CATEGORY = {
  id,
  profileId: id,
  name: nameUpTo(MAX_CATEGORY_NAME_LENGTH),
  builtInName: optional(oneOf(Object.keys(DEFAULT_CATEGORY_NAMES))),
  color: text((value) => /^#[\da-f]{6}$/i.test(value)),
  /** Null leaves it to be guessed from the name. */
  icon: optional(text((value) => /^[a-z][a-z-]{0,39}$/.test(value))),
  isDefault: flag,
  sortOrder: notNegative,
  ...FORECAST_SETTINGS,
};

/** What the editor and an imported row say about a bill. */
export const BILL_DETAILS = {
  period,
  amountMinor: whole((minor) => !amountFault(minor)),
  note: optional(text((note) => !noteFault(note) && note === storable(note))),
  isOneOff: flag,
};

export const BILL = {
  id,
  profileId: id,
  categoryId: id,
  ...BILL_DETAILS,
  source: oneOf(['manual', 'import']),
  createdAt: time,
  updatedAt: time,
};

export const SNAPSHOT = {
  id,
  profileId: id,
  categoryId: id,
  period: periodUpTo('9999-12'),
  forecastMinor: notNegative,
  confidence: between(0, 100),
  method: oneOf(SNAPSHOT_METHODS),
  trendPct: { holds: (value) => typeof value === 'number' && Math.abs(value) <= TREND_CAP_PCT },
  frozen: flag,
  /** Open, but for a month that is no longer due. It is kept in case the setting changes back. */
  dormant: flag,
  createdAt: time,
};

export const BUDGET = {
  id,
  profileId: id,
  categoryId: optional(id),
  limitMinor: whole((minor) => !limitFault(minor)),
};

export const IMPORT_MAPPING = {
  id,
  profileId: id,
  headers: text((value) => value === storable(value)),
  choices: json(isObject),
};

export const LAST_IMPORT = { id, profileId: id, details: json(isObject) };

/** The lists of a backup, each before those that refer to it. */
export const BACKED_UP = {
  profiles: PROFILE,
  categories: CATEGORY,
  bills: BILL,
  snapshots: SNAPSHOT,
  budgets: BUDGET,
  importMappings: IMPORT_MAPPING,
};

/** The `fields` of `values` and no others, with the initial value of each that is left out. */
export function recordOf(fields, values = {}) {
  const record = {};
  for (const name in fields) {
    record[name] = values[name] === undefined ? fields[name].initial : values[name];
  }
  return record;
}

export const DEFAULT_SETTINGS = recordOf(FORECAST_SETTINGS);
