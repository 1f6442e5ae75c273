// The question that the reader asks of a file in layouts.json, and its answer.
export const ANSWERS = {
  'short-year-first.csv': ['order', 'ymd'],
  'one-odd-date.csv': ['order', 'mdy'],
  'one-odd-amount.csv': ['decimal', ','],
  'two-currencies.csv': ['currency', 'USD'],
};
