// Writes the month and weekday names that the file reader knows, from date-fns. Its locales are
// not imported by the app, since each would bring all its formats and parsers too.
const { readdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const FOLDER = path.join(__dirname, '../transfer/import/words');
const DATE_FNS_CODES = { en: 'en-US' };

function namesIn(language) {
  const locale = require(`date-fns/locale/${DATE_FNS_CODES[language] ?? language}`);
  const { localize } = Object.values(locale)[0];
  const all = (part, length, width) =>
    Array.from({ length }, (_, at) => localize[part](at, { width })).join(' ');
  return {
    months: all('month', 12, 'wide'),
    shortMonths: all('month', 12, 'abbreviated'),
    weekdays: all('day', 7, 'wide'),
    shortWeekdays: all('day', 7, 'abbreviated'),
  };
}

/** For each language that has a file of words. */
function calendarNames() {
  const languages = readdirSync(FOLDER).flatMap((file) => /^(\w\w)\.js$/.exec(file)?.[1] ?? []);
  return Object.fromEntries(languages.map((language) => [language, namesIn(language)]));
}

if (require.main === module) {
  const json = JSON.stringify(calendarNames(), null, 2);
  writeFileSync(path.join(FOLDER, 'calendar.json'), `${json}\n`);
}

module.exports = { calendarNames };
