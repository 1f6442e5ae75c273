// A timestamp is ISO text in UTC. It is checked by hand, since Hermes's Date.parse takes month 13.
import { daysInMonth, monthOf, yearOf } from './periods';

const TIMESTAMP =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3])(?::[0-5]\d){2}(?:\.\d{3})?Z$/;

export function isTimestamp(value) {
  if (typeof value !== 'string' || !TIMESTAMP.test(value)) return false;
  const day = Number(value.slice(8, 10));
  return day <= 28 || day <= daysInMonth(yearOf(value), monthOf(value));
}
