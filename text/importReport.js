// Words what the reader says of a file, for the import screen and the commands alike.
import { LANGUAGE } from '@/core/languages';

/** Where a row, column, sheet or label is. */
export function placeText({ kind = 'row', ...place }, { t }) {
  if (place.row === null) return t('importing.place.earlier');
  if (kind === 'row') return t(`importing.place.${place.sheet ? 'rowOnSheet' : 'row'}`, place);
  // With months across, a column of the plain table is a row of the sheet.
  if (place.isAcross) return t(`importing.place.${place.name ? 'namedRow' : 'unnamedRow'}`, place);
  return t(`importing.place.${kind === 'column' && !place.name ? 'unnamedColumn' : kind}`, place);
}

export const reasonText = ({ kind, reason }, { t }) => t(`importing.leftOut.${kind}.${reason}`);

export const errorText = (error, text) =>
  `${placeText(error, text)}: ${text.t(error.code, error.details)}`;

export function totalText({ differing, row, period }, text) {
  const place = period ? text.period(period) : placeText({ row }, text);
  const key = differing > 0 ? 'importing.totalDiffers' : 'importing.totalAgrees';
  return text.t(key, { place, count: differing });
}

/** A quantity in thousandths, with no more decimals than it has. */
export const quantityText = (milli, { language }) =>
  String(milli / 1000).replace('.', LANGUAGE[language].decimalMark);
