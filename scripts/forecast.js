// Forecasts a bill file with the app's own reader and engine, and stores nothing.
import { explainForecast } from '@/text/explanation';
import { noForecastKey } from '@/text/outlook';
import { answerLabel, questionText } from '@/text/questions';
import { rangeEnds } from '@/text/trust';
import { readBillFile } from './lib/billFile';
import { OPTIONS_HELP, READING_OPTIONS } from './lib/choices';
import { alignColumns } from './lib/columns';
import { runCommand, UsageError } from './lib/command';
import { FORECAST_HELP, FORECAST_OPTIONS, forecastWith } from './lib/forecastOptions';
import { importLines, importReport } from './lib/importReport';
import { reportOf } from './lib/report';
import { usageReport } from './lib/usageReport';

const usage = `Usage: npm run -s forecast -- FILE [options]\n\n${OPTIONS_HELP}\n${FORECAST_HELP}`;
const options = { ...READING_OPTIONS, ...FORECAST_OPTIONS };

function rangeCell(range, text) {
  const ends = rangeEnds(range, text);
  return ends ? `${ends.low} – ${ends.high}` : '';
}

function rowOf({ name, isDue, forecast, range }, text) {
  if (!isDue) return [name, text.t(forecast ? 'summary.notDue' : 'summary.leftOut'), '', '', ''];
  return [
    name,
    text.amount(forecast.forecastMinor),
    String(forecast.confidence),
    text.signedPercent(forecast.changePct),
    rangeCell(range, text),
  ];
}

function asTable({ import: report, total, totalRange, categories }, questions, text) {
  const { t } = text;
  const table = alignColumns([
    [
      t('common.category'),
      text.period(total.period),
      ...['confidence.title', 'working.titles.change', 'range.title'].map((key) => t(key)),
    ],
    ...categories.map((category) => rowOf(category, text)),
    [
      t('common.total'),
      text.amount(total.forecastMinor),
      String(total.confidence ?? ''),
      '',
      rangeCell(totalRange, text),
    ],
  ]);
  const explanations = categories.map(({ name, explanation }) => `${name}: ${explanation}`);
  // A file has no currency.
  const plain = { ...text, money: text.amount, roughMoney: (minor) => text.number(minor / 100) };
  const asked = questions.map(
    (each) =>
      `${text.name(each.plan.category)}: ${questionText(each, plain)} [${answerLabel(each, each.answer, plain)}]`,
  );
  return [[table], explanations, asked, importLines(report, text)]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

function explanationOf(entry, text) {
  if (!entry.outlook.forecast) return text.t(noForecastKey(entry.plan));
  const { summary, notes, caveats } = explainForecast(entry, text);
  return [summary, ...notes, ...caveats].join(' ');
}

runCommand({ usage, options }, async ({ files, values, text, currentPeriod }) => {
  if (files.length > 1) throw new UsageError('Name one bill file at a time.');
  const { categories, ...reading } = await readBillFile(files[0], values, currentPeriod);
  const { entries, total, range, questions } = forecastWith(values, categories, currentPeriod);
  const result = {
    import: importReport(reading, text),
    total,
    totalRange: range,
    categories: entries.map((entry) => ({
      name: text.name(entry.category),
      explanation: explanationOf(entry, text),
      isDue: entry.outlook.isDue,
      suggestions: questions.filter((each) => each.plan === entry.plan).map(({ kind }) => kind),
      ...reportOf(entry.outlook),
      ...usageReport(entry.plan),
    })),
  };
  return values.json ? JSON.stringify(result, null, 2) : asTable(result, questions, text);
});
