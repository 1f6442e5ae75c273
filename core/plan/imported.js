// What an imported row becomes as a bill.
import { toDate } from '../days';
import { oneOffRole } from './ledger';

/**
 * Returns a function that gives each of `rows` its `date` and `role`. A row that says only that it
 * `isOneOff` is extra, unless it is alone in a finished month. `isBilled(row)` says whether its
 * category and month have a stored bill that stays.
 */
export function billDetailsFor(rows, currentPeriod, isBilled = () => false) {
  const keyOf = ({ category, period }) => `${period} ${category}`;
  const hasOneOffs = rows.some(({ isOneOff }) => isOneOff);
  const usualMonths = new Set(hasOneOffs ? rows.filter((row) => !row.isOneOff).map(keyOf) : []);
  const roleOf = (row) =>
    oneOffRole({
      hasUsualBill: usualMonths.has(keyOf(row)) || isBilled(row),
      isFinished: row.period < currentPeriod,
    });
  return (row) => ({
    ...row,
    date: row.date ?? (row.day ? toDate(row.period, row.day) : null),
    role: row.role ?? (row.isOneOff ? roleOf(row) : 'usual'),
  });
}
