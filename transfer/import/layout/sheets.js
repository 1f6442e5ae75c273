// Which of a workbook's sheets are read when the user has not said.
import { Refusal } from '@/core/refusal';
import { dateReadings, yearOfDay } from '../dates';
import { looksLikeBill } from './kinds';
import { isKnownBill } from './titles';

const SAMPLED_ROWS = 60;

const hasBills = ({ blocks }) =>
  blocks.some(({ timeColumn, rows }) =>
    timeColumn >= 0 ? rows.length > 0 : rows.slice(0, SAMPLED_ROWS).some(looksLikeBill),
  );

function onlyYear({ rows, timeColumn }) {
  const days = rows.map(({ cells }) => dateReadings(cells[timeColumn]).find(Boolean));
  const years = new Set(days.filter(Boolean).map(yearOfDay));
  return years.size === 1 ? [...years] : undefined;
}

/** The year, month and bill that a whole sheet is about, or '' if it has none of them. */
function subjectOf({ blocks }) {
  const facts = blocks.map((block) => {
    const { years, month, bill } = block.title;
    const ownBill = (block.usesTitle || isKnownBill(bill)) && bill;
    // A sheet with a name of its own, such as "Cottage", is not placed by its dates alone.
    return [years ?? (bill ? '' : onlyYear(block)), month, ownBill].map((fact) =>
      String(fact || ''),
    );
  });
  return facts[0].filter((fact, at) => facts.every((other) => other[at] === fact)).join('');
}

// A sheet for each year, month or bill is one history. Others may be another home or a summary.
function likeliest(sheets) {
  const withBills = sheets.filter(hasBills);
  const visible = withBills.filter(({ isHidden }) => !isHidden);
  const subjects = visible.length > 1 ? visible.map(subjectOf) : [];
  const series = visible.filter((_, at) => subjects[at] && subjects.indexOf(subjects[at]) === at);
  if (series.length > 1) return series;
  return [visible[0] ?? withBills[0] ?? sheets.find(({ blocks }) => blocks.length > 0)];
}

function named(sheets, name) {
  const sheet = sheets.find((each) => each.name === name);
  if (sheet) return sheet;
  const names = sheets.map((each) => each.name).join(', ');
  throw new Refusal('importing.noSheet', { value: name, sheets: names });
}

/** Returns the `chosen` sheets, and each other one that holds anything with its reason. */
export function chooseSheets(sheets, names) {
  const wanted = names ? names.map((name) => named(sheets, name)) : likeliest(sheets);
  const others = sheets
    .filter((sheet) => !wanted.includes(sheet) && sheet.blocks.length > 0)
    .map((sheet) => {
      const reason = sheet.isHidden ? 'hidden' : hasBills(sheet) ? 'notChosen' : 'noBills';
      return { kind: 'sheet', name: sheet.name, reason };
    });
  return { chosen: sheets.filter((sheet) => wanted.includes(sheet)), others };
}
