// Why a file, a mapping or a row could not be read.
export const importing = {
  empty: 'This file is empty.',
  noRows: 'There are no rows of bills here.',
  tooLarge: 'This file is over the {{limit}} MB limit. Split it into smaller files.',
  tooLargeUnzipped:
    'This workbook is over the {{limit}} MB limit once unzipped. Copy the bills into a new workbook, or save them as CSV.',
  tooManyRows:
    'This file is over the limit of {{limit, number}} rows. Split it into smaller files.',
  notSpreadsheet:
    'This is not a CSV or Excel file, whatever its name says. Save the bills as .csv or .xlsx from a spreadsheet app.',
  notWorkbook:
    'This file is named as an Excel workbook, but it is not one. If it is text, rename it to end in .csv.',
  notCsv: 'This file is named .csv, but it is a workbook. Rename it to end in .{{format}}.',
  notText:
    'This file is not text, or its encoding cannot be recognised. Save it again as CSV UTF-8 or .xlsx.',
  encoding:
    'The text encoding of this file is not UTF-8, so some letters would be garbled. Choose Turkish (windows-1254) or Western (windows-1252).',
  excel95: 'This file is in the Excel 95 format. Save it as .xlsx or .csv, and import that.',
  password: 'This workbook is protected by a password. Save a copy without one, and import that.',
  damaged: 'This workbook is damaged or cut off. Download or save it again.',
  openQuote:
    'Row {{row}} has a quote (") that is not closed properly, so the file may be cut off. Correct it and try again.',
  oneColumn:
    'This file has only one column. Its values must be separated by tabs, semicolons or commas.',
  noSheet: 'There is no sheet named “{{value}}”. The sheets are: {{sheets}}.',

  needDate:
    'Choose the date column, or a year and a month column. Months must run down the rows, not across the top.',
  needYear: 'Choose the year column as well as the month column.',
  needMonth: 'Choose the month column as well as the year column.',
  needAmount: 'Choose an amount column.',
  needOneAmount: 'With a category column, choose just one amount column.',
  needCategory: 'Give a category to the amounts in column {{column}}, or choose a category column.',
  needShorterCategory:
    'The category for column {{column}} needs a name of at most {{limit}} characters.',
  columnTwice: 'Column {{column}} is chosen twice. Give each column one job.',
  askOrder:
    'The date “{{value}}” in row {{row}} could have the day or the month first. Choose the date order.',
  askDecimal:
    'The amount “{{value}}” in row {{row}} could be in thousands or have decimals. Choose the decimal mark.',

  row: {
    total: '“{{value}}” is a summary row, not a bill.',
    extraCell:
      '“{{value}}” is one value too many for the columns. Put quotes around any value that contains the separator.',
    date: {
      empty: 'The date is missing.',
      noYear: 'The month “{{value}}” has no year beside it.',
      invalid: '“{{value}}” is not a valid date.',
      tooEarly: 'The date “{{value}}” is before January 1970.',
      future: 'The date “{{value}}” is later than this month.',
    },
    amount: {
      empty: 'The amount is missing.',
      invalid: '“{{value}}” is not a valid amount.',
      negative: 'The amount “{{value}}” is negative.',
      tooLarge: 'The amount “{{value}}” is over 9,999,999.99.',
    },
    category: {
      empty: 'The category is missing.',
      tooLong: 'The category “{{value}}” is longer than 30 characters.',
    },
    note: { tooLong: 'The note “{{value}}” is longer than 500 characters.' },
  },

  billsRead: 'Bills read: {{bills, number}}. Errors: {{errors, number}}.',
};
