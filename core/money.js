// Money is a whole number of minor units. This module reads it from what a person types.
import { LANGUAGE } from './languages';
import { MAX_AMOUNT_MINOR } from './limits';

export const CURRENCY_SYMBOLS = { USD: '$', TRY: '₺', EUR: '€', GBP: '£' };
export const CURRENCIES = Object.keys(CURRENCY_SYMBOLS);

/** The currency that each code, symbol or abbreviation stands for. */
export const CURRENCY_BY_MARK = new Map([
  ['TL', 'TRY'],
  ...CURRENCIES.flatMap((code) => [
    [code, code],
    [CURRENCY_SYMBOLS[code], code],
  ]),
]);

const CURRENCY = `(?:[${Object.values(CURRENCY_SYMBOLS).join('')}]|${CURRENCIES.join('|')}|TL)`;
const CURRENCY_AT_EDGE = new RegExp(`^(?:${CURRENCY} ?){1,2}|(?: ?${CURRENCY}){1,2}$`, 'gi');
const SIGN_AT_EDGE = /^[-‐-―−(]|[-‐-―−)]$/g;
// "100,-" is a round hundred in much of Europe.
const DASH_FOR_CENTS = /(\d[.,])[-‐-―−]{1,2}$/;
const ANY_CURRENCY = new RegExp(CURRENCY, 'gi');

/** Separates the digits and marks of a written amount from its currency and any minus. */
export function bareAmount(written) {
  const signed = written
    .replace(/\s+/g, ' ')
    .trim()
    .replace(CURRENCY_AT_EDGE, '')
    .replace(DASH_FOR_CENTS, (_, whole) => `${whole}00`);
  const unsigned = signed.replace(SIGN_AT_EDGE, '');
  if (unsigned === signed) return { figure: signed, negative: false };
  return { figure: unsigned.trim().replace(CURRENCY_AT_EDGE, ''), negative: true };
}

/** The digits before the decimal mark, or null if they are not in proper groups of three. */
export function ungroup(whole) {
  if (/^\d*$/.test(whole)) return whole;
  return /^[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*$/.test(whole) ? whole.replace(/\D/g, '') : null;
}

function splitAtDecimalMark(figure, language) {
  const at = Math.max(figure.lastIndexOf('.'), figure.lastIndexOf(','));
  if (at < 0) return [figure, ''];
  const [whole, mark, fraction] = [figure.slice(0, at), figure[at], figure.slice(at + 1)];
  const isGroupMark =
    whole.includes(mark) || (mark === LANGUAGE[language].groupMark && ungroup(figure) !== null);
  return isGroupMark ? [figure, ''] : [whole, fraction];
}

/** What is wrong with an amount in minor units, or null. */
export function amountFault(minor) {
  if (minor < 0) return 'negative';
  if (minor > MAX_AMOUNT_MINOR) return 'tooLarge';
  return Number.isInteger(minor) ? null : 'invalid';
}

/** Returns `{ units }`, counted in the last of `decimals` places, or a `{ fault }` other than tooLarge. */
export function parseTypedNumber(typed, language, decimals) {
  const { figure, negative } = bareAmount(typed);
  if (figure === '' && !negative) return { fault: 'empty' };

  const [grouped, fraction] = splitAtDecimalMark(figure, language);
  const whole = ungroup(grouped);
  if (whole === null || !/^\d+$/.test(whole + fraction)) return { fault: 'invalid' };
  if (negative) return { fault: 'negative' };
  if (fraction.length > decimals) return { fault: 'decimals' };
  return { units: Number(whole + fraction.padEnd(decimals, '0')) };
}

/** Returns `{ minor }`, or `{ fault }`: empty, invalid, negative, decimals or tooLarge. */
export function parseTypedAmount(typed, language) {
  const { units: minor, fault = amountFault(minor) } = parseTypedNumber(typed, language, 2);
  return fault ? { fault } : { minor };
}

/** The currency that a typed amount names, if it is another than `currency`. */
export const foreignCurrency = (typed, currency) =>
  typed
    .toUpperCase()
    .match(ANY_CURRENCY)
    ?.map((mark) => CURRENCY_BY_MARK.get(mark))
    .find((named) => named !== currency);
