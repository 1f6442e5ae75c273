// The fields of every stored record, listed once. The repositories' SQL, new records' defaults, and
// the checks on each write and on a backup all follow from here.
import { noteFault } from './bills';
import { limitFault } from './budgets';
import * as is from './fields';
import { DEFAULT_METHOD, METHOD_NAMES, SNAPSHOT_METHODS } from './forecast/methods';
import { TREND_CAP_PCT } from './forecast/standard';
import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_INFLATION_BASIS_POINTS,
  MAX_PROFILE_NAME_LENGTH,
  MAX_UNIT_LENGTH,
  MAX_USAGE_MILLI,
} from './limits';
import { CURRENCIES } from './money';
import { DEFAULT_CATEGORY_NAMES, storable } from './names';
import { lineId, PLAN } from './plan/fields';
import { ROLES } from './plan/ledger';
import { isTimestamp } from './timestamps';

const id = is.text((value) => /^[\w-]{1,64}$/.test(value));
const time = { holds: isTimestamp };
const notNegative = is.between(0, Infinity);
const anyText = is.text((value) => value === storable(value));
const inflation = is.optional(is.between(0, MAX_INFLATION_BASIS_POINTS));

export const PROFILE = {
  id,
  name: is.nameUpTo(MAX_PROFILE_NAME_LENGTH),
  builtInName: is.optional(is.oneOf(['home', 'sample'])),
  currency: is.oneOf(CURRENCIES),
  /** The method that its new categories get. */
  method: is.oneOf(METHOD_NAMES, DEFAULT_METHOD),
  /** How much prices rise in a year. Null until the user has said. */
  inflationBasisPoints: inflation,
  payday: is.optional(is.dayOfMonth),
  /** The user's part of a shared home, such as 1 of 3 or 40 of 100. */
  share: is.optional(is.objectOf({ part: is.between(1, 10_000), of: is.between(2, 10_000) })),
  isSample: is.flag,
  createdAt: time,
};

export const CATEGORY = {
  id,
  profileId: id,
  name: is.nameUpTo(MAX_CATEGORY_NAME_LENGTH),
  builtInName: is.optional(is.oneOf(Object.keys(DEFAULT_CATEGORY_NAMES))),
  color: is.text((value) => /^#[\da-f]{6}$/i.test(value)),
  /** Null leaves it to be guessed from the name. */
  icon: is.optional(is.text((value) => /^[a-z][a-z-]{0,39}$/.test(value))),
  isDefault: is.flag,
  sortOrder: notNegative,
  usageUnit: is.optional(is.nameUpTo(MAX_UNIT_LENGTH)),
  ...PLAN,
};

/** What the editor and an imported row say about a bill. */
export const BILL_DETAILS = {
  period: is.period,
  date: is.optional(is.date),
  amountMinor: is.amount,
  note: is.optional(is.text((note) => !noteFault(note) && note === storable(note))),
  role: is.oneOf(ROLES, 'usual'),
  /** The line that the user said it pays. With none, it pays the likeliest. */
  lineId: is.optional(lineId),
  isUnpaid: is.flag,
  /** In thousandths of its category's unit. */
  usageMilli: is.optional(is.between(0, MAX_USAGE_MILLI)),
};

export const BILL = {
  id,
  profileId: id,
  categoryId: id,
  ...BILL_DETAILS,
  source: is.oneOf(['manual', 'import', 'setup']),
  createdAt: time,
  updatedAt: time,
};

export const SNAPSHOT = {
  id,
  profileId: id,
  categoryId: id,
  period: is.periodUpTo('9999-12'),
  forecastMinor: notNegative,
  confidence: is.between(0, 100),
  method: is.oneOf(SNAPSHOT_METHODS),
  trendPct: { holds: (value) => typeof value === 'number' && Math.abs(value) <= TREND_CAP_PCT },
  frozen: is.flag,
  /** Open, but for a month that is no longer due. It is kept in case the setting changes back. */
  dormant: is.flag,
  /** Open, but no longer refreshed: its month was over before a setting that would change it. */
  sealed: is.flag,
  /** Frozen, but not scored: a merge or a move of bills changed what its month holds. */
  setAside: is.flag,
  createdAt: time,
};

export const SNAPSHOT_PLACE = { id, categoryId: id, setAside: SNAPSHOT.setAside };

export const BUDGET = {
  id,
  profileId: id,
  categoryId: is.optional(id),
  limitMinor: is.whole((minor) => !limitFault(minor)),
};

export const IMPORT_MAPPING = {
  id,
  profileId: id,
  headers: anyText,
  choices: is.json(is.isObject),
};

/** Someone whom a bank statement paid. With no category, their payments are left out. */
export const PAYEE = {
  id,
  profileId: id,
  payeeKey: anyText,
  categoryId: is.optional(id),
  details: is.json(is.isObject, {}),
};

export const LAST_IMPORT = { id, profileId: id, details: is.json(is.isObject) };

/** The lists of a backup, each before those that refer to it. */
export const BACKED_UP = {
  profiles: PROFILE,
  categories: CATEGORY,
  bills: BILL,
  snapshots: SNAPSHOT,
  budgets: BUDGET,
  importMappings: IMPORT_MAPPING,
  payees: PAYEE,
};
