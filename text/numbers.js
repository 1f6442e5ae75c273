// The one place where amounts and percentages become text.
import { CURRENCY_SYMBOLS } from '@/core/money';

const LOCALES = { en: 'en-US', tr: 'tr-TR' };

export function numberFormats(language, currency) {
  // Formatters are slow to make on Hermes, so each is made once.
  const formats = {};
  const format = (value, least, most) =>
    (formats[`${least} ${most}`] ??= new Intl.NumberFormat(LOCALES[language], {
      minimumFractionDigits: least,
      maximumFractionDigits: most,
    })).format(value);

  const number = (value, decimals = 0) => format(value, 0, decimals);
  const amount = (minor) => format(minor / 100, 2, 2);

  function percent(value, decimals = 1) {
    const figure = number(Math.abs(value), decimals);
    return language === 'tr' ? `%${figure}` : `${figure}%`;
  }

  // The word joiner keeps a line from breaking between the minus and a leading percent sign.
  const minus = language === 'tr' ? '−\u2060' : '−';

  function signedPercent(value, decimals = 1) {
    const figure = percent(value, decimals);
    return /[1-9]/.test(figure) ? (value > 0 ? '+' : minus) + figure : figure;
  }

  // The symbol is added here because Hermes ignores `narrowSymbol` and would write "TRY".
  const symbol = CURRENCY_SYMBOLS[currency];
  const money = (minor) => symbol + amount(minor);
  return { number, amount, money, symbol, percent, signedPercent };
}
