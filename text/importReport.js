// Words what the reader says of a file, for the import screen and the commands alike.

/** Where a row, column, sheet or label is. */
export function placeText({ kind = 'row', ...place }, { t }) {
  if (kind === 'row') return t(`importing.place.${place.sheet ? 'rowOnSheet' : 'row'}`, place);
  // With months across, a column of the plain table is a row of the sheet.
  if (place.isAcross && place.name) return t('importing.place.namedRow', place);
  return t(`importing.place.${kind === 'column' && !place.name ? 'unnamedColumn' : kind}`, place);
}

export const reasonText = ({ kind, reason }, { t }) => t(`importing.leftOut.${kind}.${reason}`);

export const errorText = (error, text) =>
  `${placeText(error, text)}: ${text.t(error.code, error.details)}`;

export function totalText({ name, differing, row, period }, text) {
  const place = period ? text.period(period) : placeText({ row }, text);
  const key = differing > 0 ? 'importing.totalDiffers' : 'importing.totalAgrees';
  return text.t(key, { name, place, count: differing });
}
