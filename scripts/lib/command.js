// What the commands share: options, the language, and failing with one line on standard error.
import { parseArgs } from 'node:util';
import { LANGUAGES } from '@/core/languages';
import { periodOfDate } from '@/core/periods';
import { Refusal } from '@/core/refusal';
import { textFor } from '@/text';

/** A mistake in the command line, or a file that cannot be opened. */
export class UsageError extends Error {}

const COMMON_OPTIONS = {
  today: { type: 'string' },
  language: { type: 'string', default: 'en' },
  json: { type: 'boolean' },
  help: { type: 'boolean' },
};

// The options that answer each of the reader's questions.
const OPTION_FOR = {
  'importing.ask.encoding': '--encoding',
  'importing.ask.order': '--order dmy|mdy|ymd',
  'importing.ask.decimal': '--decimal .|,',
  'importing.ask.firstYear': '--first-year YYYY',
  'importing.ask.firstMonth': '--first-month 1-12',
  'importing.ask.currency': '--currency CODE',
  'importing.ask.sheets': '--sheet NAME, or --as-guessed',
  'importing.ask.noDate': '--date, --year, --month, --months across',
  'importing.ask.noAmount': '--amount COL',
  'importing.ask.noBills': '--date COL, --amount COL, --start-row N',
  'importing.ask.dates': '--date COL, or --as-guessed',
  'importing.ask.labels': '--category COL, --skip COL, or --as-guessed',
  'importing.ask.columns': '--amount COL, --skip COL, or --as-guessed',
  'importing.ask.total': '--amount COL, or --as-guessed',
  'importing.ask.repeats': '--category COL, or --as-guessed',
  'importing.ask.unread': '--start-row N, or --as-guessed',
  'importing.ask.tables': '--include repeated, --start-row N, or --as-guessed',
  'importing.ask.errors': '--date COL, --amount COL, or --as-guessed',
  'importing.ask.name': '--amount COL=CATEGORY, --category',
  'importing.ask.ticks': '--only LABEL[=CATEGORY]',
  'refused.importedCategories': '--only LABEL[=CATEGORY]',
};

export function checkChoice(option, value, choices) {
  if (value === undefined || choices.includes(value)) return;
  throw new UsageError(`--${option} must be "${choices.join('" or "')}", not "${value}".`);
}

function currentPeriodOn(today) {
  if (today === undefined) return periodOfDate(new Date());
  // A day that does not exist, such as 30 February, does not survive the round trip.
  if (new Date(today).toJSON()?.slice(0, 10) === today) return today.slice(0, 7);
  throw new UsageError(`--today must be a date as YYYY-MM-DD, not "${today}".`);
}

function messageOf(error, text) {
  if (error instanceof Refusal) {
    const option = OPTION_FOR[error.code];
    return text.error(error) + (option ? ` (${option})` : '');
  }
  if (error instanceof UsageError || error.code?.startsWith('ERR_PARSE_ARGS')) return error.message;
  throw error;
}

/** Prints what `run({ files, values, text, currentPeriod })` returns. */
export async function runCommand({ usage, options }, run) {
  // A reader such as `head` may close the pipe before everything is written.
  process.stdout.on('error', (error) => {
    if (error.code !== 'EPIPE') throw error;
  });
  let text = textFor('en');
  try {
    const { values, positionals: files } = parseArgs({
      options: { ...COMMON_OPTIONS, ...options },
      allowPositionals: true,
    });
    if (values.help) return console.log(usage);
    if (files.length === 0) throw new UsageError('Name a bill file. --help lists the options.');
    checkChoice('language', values.language, LANGUAGES);
    text = textFor(values.language);
    console.log(await run({ files, values, text, currentPeriod: currentPeriodOn(values.today) }));
  } catch (error) {
    const cause = messageOf(error, text).replace(/\s+/g, ' ');
    console.error(error.file ? `${error.file}: ${cause}` : cause);
    // Not process.exit, which would cut off output that a pipe has yet to take.
    process.exitCode = 1;
  }
}
