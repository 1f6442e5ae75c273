// What the forecast command says of the file that it read.
import { placeText, reasonText, totalText } from '@/text/importReport';

/** `leftOut` and `notes` are there only when the file gives any. */
export function importReport({ imported, errors, leftOut, total, payments }, text) {
  const notes = [
    payments === 'negative' && text.t('importing.negativePayments'),
    total && totalText(total, text),
  ].filter(Boolean);
  return {
    imported,
    errors: errors.map(({ row, sheet, code, details }) => ({
      row,
      sheet,
      message: text.t(code, details),
    })),
    ...(leftOut.length > 0 && {
      leftOut: leftOut.map((entry) => `${placeText(entry, text)}: ${reasonText(entry, text)}`),
    }),
    ...(notes.length > 0 && { notes }),
  };
}

export const importLines = ({ imported, errors, leftOut = [], notes = [] }, text) => [
  text.t('importing.billsRead', { bills: imported, errors: errors.length }),
  ...errors.map((error) => `${placeText(error, text)}: ${error.message}`),
  ...notes,
  ...(leftOut.length > 0 ? [`${text.t('importScreen.leftOut')}:`] : []),
  ...leftOut.map((line) => `  ${line}`),
];
