// Reads a bill file into the categories that a fresh profile would have after importing it.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { sumsOfBills } from '@/core/forecast/history';
import { planImport } from '@/core/importPlan';
import { DEFAULT_CATEGORIES } from '@/core/names';
import { DEFAULT_SETTINGS } from '@/core/records';
import {
  checkFiling,
  checkImportSize,
  fileBills,
  labelsOf,
  openTable,
  readBills,
} from '@/transfer/import';
import { checkChoices, filingFrom, layoutFrom, mappingFrom } from './choices';
import { UsageError } from './command';

function readBytes(file) {
  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  const location = path.resolve(process.env.INIT_CWD ?? '', file);
  try {
    checkImportSize(statSync(location).size);
    return readFileSync(location);
  } catch (error) {
    throw error.syscall ? new UsageError(`The file cannot be opened (${error.code}).`) : error;
  }
}

function categoriesOf(bills) {
  const plan = planImport(bills, { categories: DEFAULT_CATEGORIES, billCounts: {} }, 'add');
  const billsOf = new Map([...DEFAULT_CATEGORIES, ...plan.newCategories].map((each) => [each, []]));
  for (const bill of plan.written) billsOf.get(plan.categoryOf(bill)).push(bill);
  return [...billsOf]
    .filter(([, own]) => own.length > 0)
    .map(([category, own]) => ({
      ...category,
      ...DEFAULT_SETTINGS,
      ...sumsOfBills(own),
    }));
}

async function readFiled(file, values, currentPeriod) {
  const table = await openTable({ name: file, bytes: readBytes(file) }, layoutFrom(values));
  const mapping = mappingFrom(table, values);
  const reading = readBills(table, mapping, currentPeriod);
  const labels = labelsOf(reading, DEFAULT_CATEGORIES);
  const { groups, bills, errors } = fileBills(reading, labels, filingFrom(labels, mapping, values));
  checkFiling(groups);

  const unticked = groups
    .filter(({ name }) => name === null)
    .map(({ label }) => ({ kind: 'label', name: label, reason: 'unticked' }));
  return { ...reading, bills, errors, leftOut: [...reading.leftOut, ...unticked] };
}

/** Returns the `categories`, the count `imported`, the `errors`, and the rest of the reading. */
export async function readBillFile(file, values, currentPeriod) {
  checkChoices(values);
  try {
    const { bills, ...reading } = await readFiled(file, values, currentPeriod);
    return { ...reading, imported: bills.length, categories: categoriesOf(bills) };
  } catch (error) {
    throw Object.assign(error, { file: path.basename(file) });
  }
}
