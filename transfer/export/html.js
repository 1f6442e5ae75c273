// Bills as a page to print: the total of each category, then each year's bills month by month.
import { sum } from '@/core/exact';
import { yearOf } from '@/core/periods';
import { columnHeaders } from './columns';
import { REPORT_STYLE } from './reportStyle';

// The time that Chromium takes to split a table into pages grows faster than the table does.
const LINES_PER_TABLE = 500;

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

const escapeHtml = (value) => value.replace(/[&<>"]/g, (character) => ENTITIES[character]);

// Every name and note reaches the page through this function, and so is escaped.
const element = (tag, content) => `<${tag}>${escapeHtml(content)}</${tag}>`;

const elements = (tag, cells) => cells.map((cell) => element(tag, cell)).join('');
const plainRow = (cells) => `<tr>${elements('td', cells)}</tr>`;
const boldRow = (kind, cells) => `<tr class="${kind}">${elements('th', cells)}</tr>`;

function table(kind, headers, lines) {
  const start = `<table class="${kind}"><thead>${boldRow('headers', headers)}</thead>`;
  let html = '';
  for (let at = 0; at < lines.length; at += LINES_PER_TABLE) {
    html += `${start}<tbody>${lines.slice(at, at + LINES_PER_TABLE).join('')}</tbody></table>`;
  }
  return html;
}

const totalOf = (rows) => sum(rows.map((row) => row.amountMinor));

/** `[key, rows]` pairs, in the order that the keys first appear. */
function groupBy(rows, keyOf) {
  const groups = new Map();
  for (const row of rows) {
    const key = keyOf(row);
    if (groups.has(key)) groups.get(key).push(row);
    else groups.set(key, [row]);
  }
  return [...groups];
}

function categoryTotals(rows, text) {
  const line = (label, bills) => [label, text.number(bills.length), text.money(totalOf(bills))];
  const lines = groupBy(rows, (row) => row.category)
    .sort(([, a], [, b]) => totalOf(b) - totalOf(a))
    .map(([category, bills]) => plainRow(line(category, bills)));
  const headers = ['common.category', 'exporting.billCount', 'common.amount'].map((key) =>
    text.t(key),
  );
  const totals = line(text.t('common.total'), rows);
  return table('categories', headers, [...lines, boldRow('total', totals)]);
}

function monthLines([period, bills], text) {
  const month = text.period(period);
  const lines = bills.map(({ category, amountMinor, note }) =>
    plainRow([month, category, text.money(amountMinor), note ?? '']),
  );
  const totals = [month, text.t('common.total'), text.money(totalOf(bills)), ''];
  return [...lines, boldRow('subtotal', totals)];
}

function yearTable([year, bills], text) {
  const lines = groupBy(bills, (bill) => bill.period).flatMap((month) => monthLines(month, text));
  const totals = [String(year), text.t('common.total'), text.money(totalOf(bills)), ''];
  lines.push(boldRow('total', totals));
  return element('h2', String(year)) + table('bills', columnHeaders(text), lines);
}

/** `rows` hold at least one bill, oldest first. */
export function billsAsHtml({ profileName, rows }, text) {
  const title = text.t('exporting.title', { profile: profileName });
  const span = new Set([rows[0], rows.at(-1)].map(({ period }) => text.period(period)));
  return [
    `<!DOCTYPE html><html lang="${text.language}"><head><meta charset="utf-8">`,
    `${element('title', title)}<style>${REPORT_STYLE}</style></head><body>`,
    element('h1', title),
    element('p', `${[...span].join(' – ')} · ${text.t('common.appName')}`),
    element('h2', text.t('exporting.byCategory')),
    categoryTotals(rows, text),
    ...groupBy(rows, (row) => yearOf(row.period)).map((year) => yearTable(year, text)),
    '</body></html>',
  ].join('\n');
}
