// What each record of a backup must be by itself. The field rules are those of the forms.
import * as v from 'valibot';
import { noteFault, periodFault, tidyNote } from '@/core/bills';
import { limitFault } from '@/core/budgets';
import { TREND_CAP_PCT } from '@/core/forecast/formula';
import { SUGGESTION_KINDS } from '@/core/forecast/suggestions';
import { MAX_CATEGORY_NAME_LENGTH, MAX_PROFILE_NAME_LENGTH } from '@/core/limits';
import { amountFault, CURRENCIES } from '@/core/money';
import { DEFAULT_CATEGORY_NAMES, nameFault, nameKey, tidyName } from '@/core/names';
import { ALL_MONTHS } from '@/core/periods';
import { Refusal } from '@/core/refusal';
import { SNAPSHOT_METHODS } from '@/core/snapshots';

// The device's clock is no limit, since it may be wrong. This one keeps the months that are
// forecast after a bill within four-digit years.
const LAST_BILL_PERIOD = '2999-12';
const LAST_SNAPSHOT_PERIOD = '9999-12';
const ISO_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?Z$/;

// One step for each field: a pipe of several is much slower over 50,000 bills.
const textWhere = (holds) => v.custom((value) => typeof value === 'string' && holds(value));
const wholeWhere = (holds) => v.custom((value) => Number.isSafeInteger(value) && holds(value));

const id = textWhere((text) => /^[\w-]{1,64}$/.test(text));
const time = textWhere((text) => ISO_TIME.test(text) && !Number.isNaN(Date.parse(text)));
const periodUpTo = (last) => textWhere((text) => !periodFault(text, last));
const nameUpTo = (limit) => textWhere((text) => !nameFault(text, limit) && text === tidyName(text));
const notNegative = wholeWhere((number) => number >= 0);

// Otherwise two categories could show the same built-in name.
const matchesBuiltInName = ({ name, builtInName }) =>
  builtInName === null || nameKey(name) === nameKey(DEFAULT_CATEGORY_NAMES[builtInName].en);

const profile = v.object({
  id,
  name: nameUpTo(MAX_PROFILE_NAME_LENGTH),
  builtInName: v.nullable(v.literal('home')),
  currency: v.picklist(CURRENCIES),
  createdAt: time,
});

const category = v.pipe(
  v.object({
    id,
    profileId: id,
    name: nameUpTo(MAX_CATEGORY_NAME_LENGTH),
    builtInName: v.nullable(v.picklist(Object.keys(DEFAULT_CATEGORY_NAMES))),
    color: textWhere((text) => /^#[\da-f]{6}$/i.test(text)),
    isDefault: v.boolean(),
    sortOrder: notNegative,
    billingMonths: v.pipe(
      v.array(v.picklist(ALL_MONTHS)),
      v.check((months) => new Set(months).size === months.length),
    ),
    followsRecent: v.boolean(),
    dismissed: v.array(v.picklist(SUGGESTION_KINDS)),
  }),
  v.forward(v.check(matchesBuiltInName), ['name']),
);

const bill = v.object({
  id,
  profileId: id,
  categoryId: id,
  period: periodUpTo(LAST_BILL_PERIOD),
  amountMinor: wholeWhere((minor) => !amountFault(minor)),
  note: v.nullable(textWhere((text) => !noteFault(text) && text === tidyNote(text))),
  source: v.picklist(['manual', 'import']),
  createdAt: time,
  updatedAt: time,
});

const snapshot = v.object({
  id,
  profileId: id,
  categoryId: id,
  period: periodUpTo(LAST_SNAPSHOT_PERIOD),
  forecastMinor: notNegative,
  confidence: wholeWhere((score) => score >= 0 && score <= 100),
  method: v.picklist(SNAPSHOT_METHODS),
  trendPct: v.pipe(v.number(), v.minValue(-TREND_CAP_PCT), v.maxValue(TREND_CAP_PCT)),
  frozen: v.boolean(),
  createdAt: time,
});

const budget = v.object({
  id,
  profileId: id,
  categoryId: v.nullable(id),
  limitMinor: wholeWhere((minor) => !limitFault(minor)),
});

const contents = v.object({
  createdAt: time,
  profiles: v.array(profile),
  categories: v.array(category),
  bills: v.array(bill),
  snapshots: v.array(snapshot),
  budgets: v.array(budget),
});

/** The file's date and lists, without any field that the format does not have. */
export function checkedShape(file) {
  const { issues, output } = v.safeParse(contents, file, { abortEarly: true });
  if (!issues) return output;

  const [list, index, field = 'id'] = issues[0].path.map(({ key }) => key);
  if (index === undefined) throw new Refusal('backup.badPart', { field: list });
  throw new Refusal('backup.badField', { list, position: index + 1, field });
}
