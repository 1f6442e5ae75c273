// Turns a table's rows into bills and row errors, by a mapping.
import { Refusal } from '@/core/refusal';
import { isNoBill } from './amounts';
import { remembering } from './cells';
import { amountReader, categoryReader, periodReader, readNote, RowFault } from './fields';
import { checkMapping, isChosen } from './mapping';
import { shiftFinder } from './shifted';
import { checkRowCount, dataRows } from './table';

// A month that has no bills yet is no error, even a future one. Text that is no month at all is.
const UNREADABLE_DATE = 'importing.row.date.invalid';

const isFault = (field) => field instanceof RowFault;

export function readBills(table, mapping, currentPeriod) {
  const rows = dataRows(table, mapping);
  if (rows.length === 0) throw new Refusal('importing.noRows');
  checkRowCount(rows.length);

  const { period: columns, amounts } = checkMapping(mapping);
  const shiftIn = shiftFinder(table, mapping, rows, amounts);
  const readPeriod = periodReader(table, rows, { columns, order: mapping.order, currentPeriod });
  const readCategory = isChosen(mapping.category) ? categoryReader(table) : null;
  const sources = amounts.map((each) => ({
    ...each,
    readAmount: amountReader(rows, each.column, mapping.decimal),
  }));
  const isUnbilled = remembering(isNoBill);

  const bills = [];
  const errors = [];
  const report = (row, { code, details }) => errors.push({ row, code, details });

  for (const { number: row, cells } of rows) {
    const period = shiftIn(cells) ?? readPeriod(cells);
    const billed = readCategory
      ? sources
      : sources.filter(({ column }) => !isUnbilled(cells[column]));
    if (billed.length === 0 && period.code !== UNREADABLE_DATE) continue;

    const category = readCategory?.(cells[mapping.category]);
    const note = readNote(table, cells[mapping.note]);
    const fault = [period, category, note].find(isFault);
    if (fault) {
      report(row, fault);
      continue;
    }
    for (const source of billed) {
      const amountMinor = source.readAmount(cells[source.column]);
      if (isFault(amountMinor)) report(row, amountMinor);
      else bills.push({ row, period, category: category ?? source.category, amountMinor, note });
    }
  }
  return { bills, errors };
}
