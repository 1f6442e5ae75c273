// Reads a bill file into the categories that a fresh profile would have after importing it.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { sumsOfBills } from '@/core/forecast/history';
import { planImport } from '@/core/importPlan';
import { DEFAULT_CATEGORIES } from '@/core/names';
import { DEFAULT_SETTINGS } from '@/core/records';
import { checkImportSize, openTable, readBills } from '@/transfer/import';
import { checkChoices, mappingFrom } from './choices';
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

export async function readBillFile(file, values, currentPeriod) {
  checkChoices(values);
  try {
    const table = await openTable({ name: file, bytes: readBytes(file) }, values);
    const { bills, errors } = readBills(table, mappingFrom(table, values), currentPeriod);
    return { imported: bills.length, errors, categories: categoriesOf(bills) };
  } catch (error) {
    throw Object.assign(error, { file: path.basename(file) });
  }
}
