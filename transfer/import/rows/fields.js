// Reads a bill's category and note, and words what is wrong with a row.
import { noteFault, periodFault, tidyNote } from '@/core/bills';
import { LANGUAGES } from '@/core/languages';
import { MAX_CATEGORY_NAME_LENGTH } from '@/core/limits';
import { nameFault, tidyName } from '@/core/names';
import { textFor } from '@/text';
import { columnHeaders } from '../../export/columns';
import { unguardText } from '../../textGuard';
import { cellText, excerpt, isChosen, isFilled, remembering } from '../cells';
import { wordsOf } from '../words';

/** Returned and not thrown, since a wrong mapping makes one for each of 50,000 rows. */
export class RowFault {
  constructor(key, cell) {
    this.code = `importing.row.${key}`;
    this.details = { value: excerpt(cell) };
  }
}

const textOf = ({ kind }, cell) =>
  (kind === 'text' ? unguardText(cell ?? '') : cellText(cell)).trim();

// The first release's exports end with the note.
const FIRST_EXPORT_COLUMNS = 4;

/** An export of this app has only bills: there "Total" or "Salary" is a category of the user's. */
export const isOwnExport = ({ headers }) =>
  headers.length >= FIRST_EXPORT_COLUMNS &&
  LANGUAGES.some((language) =>
    headers.every((header, at) => header === columnHeaders(textFor(language))[at]),
  );

/** Returns the function that gives a row's period back, or its fault. */
export function periodChecker(mapping, currentPeriod) {
  const roles = isChosen(mapping.date) ? ['date', 'end'] : ['year', 'month'];
  const faultOf = remembering((period) => periodFault(period, currentPeriod));
  return (period, cells) => {
    const fault = faultOf(period);
    if (!fault) return period;
    const written = roles.map((role) => cellText(cells[mapping[role]])).join(' ');
    return isFilled(written) ? new RowFault(`date.${fault}`, written) : new RowFault('date.empty');
  };
}

// A word with four digits, a long one with any, a branch's #451, or a day such as 12/6.
const REFERENCE = /\S*\d[\d./-]{2,}\d\S*|(?=\S*\d)\S{8,}|#\d+|\b\d\d?\/\d\d?\b/g;
// What announces a reference: "WEB ID:", "Ref:" or "transaction#:".
const REFERENCE_LABEL = /\b(?:(?:web|ppd|ccd|tel) )?id:|\bref:|\b\w+#:/gi;
const LONGEST_PAYEE = 200;

// "NETFLIX.COM 88213" and "NETFLIX.COM 90417" are one payee.
const withoutReferences = (payee) =>
  tidyName(payee.slice(0, LONGEST_PAYEE).replace(REFERENCE, ' ').replace(REFERENCE_LABEL, ' ')) ||
  payee;

export const categoryReader = (table, isPayee) =>
  remembering((cell) => {
    const name = textOf(table, cell);
    if (isPayee && name) return withoutReferences(name);
    const fault = nameFault(name, MAX_CATEGORY_NAME_LENGTH);
    return fault ? new RowFault(`category.${fault}`, name) : name;
  });

export function readNote(table, cell) {
  if (cell === undefined || cell === '') return null;
  const note = tidyNote(textOf(table, cell));
  return noteFault(note) ? new RowFault('note.tooLong', note) : note;
}

export const isYes = (cell) => /^(?:yes|y|true|1|x|evet|e|dogru)$/.test(wordsOf(cell).join());
