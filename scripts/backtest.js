// Prints each method's error for a month and for a year, and the range's coverage, on bill files.
import path from 'node:path';
import { backtest } from './lib/backtest';
import { readBillFile } from './lib/billFile';
import { OPTIONS_HELP, READING_OPTIONS } from './lib/choices';
import { alignColumns } from './lib/columns';
import { runCommand } from './lib/command';

const usage = `Usage: npm run -s backtest -- FILE... [options]\n\n${OPTIONS_HELP}`;

const HEADINGS = [
  ...['File', 'Category', 'Months', 'Standard', 'Adaptive', 'Last bill', 'Mean of 3'],
  ...['In range (standard)', 'In range (adaptive)', 'Year (standard)', 'Year (adaptive)'],
];
const LEGEND = `Error is the summed absolute miss ÷ the summed bills, from the 16th month on.
"In range" is the share of those bills that fell within the likely range.
"Year" is the same error for the total of the twelve months from each of those months on.`;

const percent = (value) => (value === null ? '-' : `${value.toFixed(1)}%`);

const rowOf = ({ file, category, months, errorPct, coveragePct, yearErrorPct }) => [
  file,
  category,
  String(months),
  ...[errorPct, coveragePct, yearErrorPct].flatMap(Object.values).map(percent),
];

runCommand({ usage, options: READING_OPTIONS }, async ({ files, values, text, currentPeriod }) => {
  const results = [];
  for (const location of files) {
    const file = path.basename(location);
    const { categories, errors } = await readBillFile(location, values, currentPeriod);
    if (errors.length > 0) console.error(`${file}: rows in error, left out: ${errors.length}`);
    for (const category of categories) {
      results.push({
        file,
        category: text.name(category),
        ...backtest(category),
      });
    }
  }
  if (values.json) return JSON.stringify(results, null, 2);
  return `${alignColumns([HEADINGS, ...results.map(rowOf)], 2)}\n\n${LEGEND}`;
});
