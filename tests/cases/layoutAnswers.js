// The question that the reader asks of a file in layouts.json, and its answer.
export const ANSWERS = {
  'short-year-first.csv': ['order', 'ymd'],
  'one-odd-date.csv': ['order', 'mdy'],
  'one-odd-amount.csv': ['decimal', ','],
  'two-currencies.csv': ['currency', 'USD'],
};

// The options that answer a file in sheets.json, and its bills where the case only says to ask.
export const SHEET_ANSWERS = {
  'total-charges-with-tax.csv': { args: ['--amount', 'Total Electric Charges'] },
  'house-number.csv': {
    args: ['--first-year', '2026'],
    months: { '2026-01': 20381, '2026-02': 11490 },
    categories: [2, 2],
  },
  'usage-sheet-first.xlsx': {
    args: ['--sheet', 'Cargo Fijo', '--category', 'ID_Servicio'],
    months: { '2026-01': 1300200, '2026-02': 1300400 },
    categories: [2, 2],
  },
};
