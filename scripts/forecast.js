// Forecasts a bill file with the app's own reader and engine, and stores nothing.
import { forecastHousehold } from '@/core/forecast/household';
import { explainForecast } from '@/text/explanation';
import { rangeText } from '@/text/trust';
import { readBillFile } from './lib/billFile';
import { OPTIONS_HELP, READING_OPTIONS } from './lib/choices';
import { alignColumns } from './lib/columns';
import { runCommand, UsageError } from './lib/command';
import { reportOf } from './lib/report';

const usage = `Usage: npm run -s forecast -- FILE [options]\n\n${OPTIONS_HELP}`;

function asTable({ import: { imported, errors }, total, categories }, text) {
  const { t, amount, signedPercent } = text;
  const rows = categories.map(({ name, forecast, range }) => [
    name,
    amount(forecast.forecastMinor),
    String(forecast.confidence),
    signedPercent(forecast.changePct),
    range ? rangeText(range, amount) : '',
  ]);
  const table = alignColumns([
    [
      t('common.category'),
      text.period(total.period),
      ...['confidence.title', 'working.titles.change', 'range.title'].map((key) => t(key)),
    ],
    ...rows,
    [t('common.total'), amount(total.forecastMinor), String(total.confidence ?? ''), '', ''],
  ]);
  const explanations = categories.map(({ name, explanation }) => `${name}: ${explanation}`);
  const reading = [
    t('importing.billsRead', { bills: imported, errors: errors.length }),
    ...errors.map(({ row, message }) => `${t('importScreen.row', { row })}: ${message}`),
  ];
  return [table, explanations.join('\n'), reading.join('\n')].filter(Boolean).join('\n\n');
}

runCommand({ usage, options: READING_OPTIONS }, async ({ files, values, text, currentPeriod }) => {
  if (files.length > 1) throw new UsageError('Name one bill file at a time.');
  const { imported, errors, categories } = await readBillFile(files[0], values, currentPeriod);
  const { entries, total } = forecastHousehold(categories, currentPeriod);
  const result = {
    import: {
      imported,
      errors: errors.map(({ row, code, details }) => ({ row, message: text.t(code, details) })),
    },
    total,
    categories: entries.map(({ category, outlook }) => ({
      name: text.name(category),
      explanation: explainForecast(outlook.forecast, text, currentPeriod).summary,
      ...reportOf(outlook),
    })),
  };
  return values.json ? JSON.stringify(result, null, 2) : asTable(result, text);
});
