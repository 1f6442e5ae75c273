// Each language, apart from its strings in text/ and its built-in names in names.js.
// app.config.js loads this file in plain Node, so it imports nothing.
export const LANGUAGE = {
  en: {
    ownName: 'English',
    appName: 'Bill Forecaster',
    currency: 'USD',
    decimalMark: '.',
    groupMark: ',',
    csvDelimiter: ',',
    percent: (figure) => `${figure}%`,
    minus: '−',
  },
  tr: {
    ownName: 'Türkçe',
    appName: 'Fatura Tahmini',
    currency: 'TRY',
    decimalMark: ',',
    groupMark: '.',
    csvDelimiter: ';',
    percent: (figure) => `%${figure}`,
    // The word joiner keeps a line from breaking between the minus and the percent sign.
    minus: '−\u2060',
  },
};

export const LANGUAGES = Object.keys(LANGUAGE);
export const DEFAULT_LANGUAGE = 'en';
