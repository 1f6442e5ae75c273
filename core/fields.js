// The kinds of field that records are made of. A field's `holds` says which values it may have, and
// never depends on a translation or on the clock, so that whatever was stored can be backed up.
import { periodFault } from './bills';
import { isDate, LAST_DUE_DAY } from './days';
import { isLongerThan } from './limits';
import { amountFault } from './money';
import { storable } from './names';
import { ALL_MONTHS, LAST_PERIOD } from './periods';

export const isObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const text = (holds) => ({ holds: (value) => typeof value === 'string' && holds(value) });
export const whole = (holds) => ({ holds: (value) => Number.isSafeInteger(value) && holds(value) });
export const between = (least, most) => whole((number) => number >= least && number <= most);
export const oneOf = (values, initial) => ({ holds: (value) => values.includes(value), initial });
export const json = (holds, initial) => ({ kind: 'json', holds, initial });
export const flag = { kind: 'flag', holds: (value) => typeof value === 'boolean', initial: false };

export const optional = (field) => ({
  ...field,
  holds: (value) => value === null || field.holds(value),
  initial: null,
});

export const listOf = ({ holds }, isSound = () => true) =>
  json((list) => Array.isArray(list) && list.every((item) => holds(item)) && isSound(list), []);

export const areDistinct = (values) => new Set(values).size === values.length;
export const setOf = (field) => listOf(field, areDistinct);

/** The name of the first of `fields` whose value in `record` is not allowed, or undefined. */
export function faultyField(fields, record) {
  for (const name in fields) if (!fields[name].holds(record[name])) return name;
}

/** An object with these fields and no others. */
export const objectOf = (fields) =>
  json(
    (value) =>
      isObject(value) &&
      Object.keys(value).every((name) => name in fields) &&
      !faultyField(fields, value),
  );

/** The `fields` of `values` and no others, with the initial value of each that is left out. */
export function recordOf(fields, values = {}) {
  const record = {};
  for (const name in fields) {
    record[name] = values[name] === undefined ? fields[name].initial : values[name];
  }
  return record;
}

export const periodUpTo = (last) => text((value) => !periodFault(value, last));
export const period = periodUpTo(LAST_PERIOD);
export const date = text((value) => isDate(value) && period.holds(value.slice(0, 7)));
export const dayOfMonth = between(1, LAST_DUE_DAY);
export const months = setOf(oneOf(ALL_MONTHS));
export const amount = whole((minor) => !amountFault(minor));
export const nameUpTo = (limit) =>
  text((name) => name !== '' && !isLongerThan(name, limit) && name === storable(name));
