// Bills as a page to print: the total of each category, then each year's bills or monthly totals.
import { sum } from '@/core/exact';
import { yearOf } from '@/core/periods';
import { billHeaders } from './columns';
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

// A row is one bill, or else a month's total of `billCount` bills.
const countOf = (rows) => sum(rows.map((row) => row.billCount ?? 1));

const summaryLine = (label, rows, text) => [
  label,
  text.number(countOf(rows)),
  text.money(totalOf(rows)),
];

/** A line for each `[label, rows]` group, and their total. */
function summaryTable(subject, groups, text) {
  const headers = [subject, 'exporting.billCount', 'common.amount'].map((key) => text.t(key));
  const all = groups.flatMap(([, rows]) => rows);
  return table('summary', headers, [
    ...groups.map(([label, rows]) => plainRow(summaryLine(label, rows, text))),
    boldRow('total', summaryLine(text.t('common.total'), all, text)),
  ]);
}

function categoryTotals(rows, text) {
  const groups = groupBy(rows, (row) => row.category);
  return summaryTable(
    'common.category',
    groups.sort(([, a], [, b]) => totalOf(b) - totalOf(a)),
    text,
  );
}

const monthlyTotals = (year, rows, text) =>
  summaryTable(
    'common.month',
    groupBy(rows, (row) => text.period(row.period)),
    text,
  );

function monthLines([period, bills], text) {
  const month = text.period(period);
  const lines = bills.map(({ category, amountMinor, note, isOneOff }) => {
    const remarks = [isOneOff && text.t('exporting.oneOff'), note].filter(Boolean);
    return plainRow([month, category, text.money(amountMinor), remarks.join(' · ')]);
  });
  const totals = [month, text.t('common.total'), text.money(totalOf(bills)), ''];
  return [...lines, boldRow('subtotal', totals)];
}

function singleBills(year, bills, text) {
  const lines = groupBy(bills, (bill) => bill.period).flatMap((month) => monthLines(month, text));
  const totals = [String(year), text.t('common.total'), text.money(totalOf(bills)), ''];
  return table('bills', billHeaders(text), [...lines, boldRow('total', totals)]);
}

/** There is at least one row, oldest first. */
export function billsAsHtml({ profileName, rows, isTotalsOnly }, text) {
  const title = text.t('exporting.title', { profile: profileName });
  const span = new Set([rows[0], rows.at(-1)].map(({ period }) => text.period(period)));
  const yearTable = isTotalsOnly ? monthlyTotals : singleBills;
  return [
    `<!DOCTYPE html><html lang="${text.language}"><head><meta charset="utf-8">`,
    `${element('title', title)}<style>${REPORT_STYLE}</style></head><body>`,
    element('h1', title),
    element('p', `${[...span].join(' – ')} · ${text.t('common.appName')}`),
    element('h2', text.t('exporting.byCategory')),
    categoryTotals(rows, text),
    ...groupBy(rows, (row) => yearOf(row.period)).map(
      ([year, ofYear]) => element('h2', String(year)) + yearTable(year, ofYear, text),
    ),
    '</body></html>',
  ].join('\n');
}
