// Made-up bank statements, and importing one as the screen does.
import { toDate } from '@/core/days';
import { periodsFrom } from '@/core/periods';
import { readImportTarget } from '@/storage/imports';
import { labelsOf, openBook, previewOf, readTable, silentPayees, tableOf } from '@/transfer/import';
import { saveDraft } from '@/transfer/import/save';

/** A `[date, text, amount]` for each month from `first`, about `day`. A null amount leaves its month out. */
export const monthly = (text, first, day, amounts) =>
  periodsFrom(first, amounts.length).flatMap((period, at) =>
    amounts[at] === null
      ? []
      : [
          [
            toDate(period, day + [0, 2, -1][at % 3]),
            text.replace('#', 88_213 + 917 * at),
            amounts[at],
          ],
        ],
  );

/** Payments are given above zero, and written as a bank writes them. */
export const statementOf = (payments, header = 'Date,Description,Amount') =>
  [
    header,
    ...payments.map(([date, text, amount]) => [date, text, (-amount).toFixed(2)]).sort(),
  ].join('\n');

export async function previewStatement(home, csv, { policy = 'skip', filing = {} } = {}) {
  const target = await home.store.read(readImportTarget, home.profileId, true);
  const file = { name: 'statement.csv', bytes: Buffer.from(csv) };
  const table = tableOf(openBook(file), {}, target.currentPeriod);
  const reading = readTable(table, {}, target.currentPeriod);
  const labels = labelsOf(reading, target);
  const preview = { ...previewOf({ reading, labels }, { filing, policy }, target), reading };
  const draft = { file, table, policy, filing, choices: {}, kept: {} };
  const ticked = preview.groups.filter(({ name }) => name !== null);
  return {
    ...preview,
    ticked: Object.fromEntries(ticked.map(({ label, name }) => [label, name])),
    news: labels.filter(({ isNews }) => isNews).map(({ label }) => label),
    silent: silentPayees(labels, target).map(({ label }) => label),
    confirm: () => home.store.write(saveDraft, home.profileId, { draft, preview }),
  };
}

export async function importStatement(home, payments, options) {
  const preview = await previewStatement(home, statementOf(payments), options);
  await preview.confirm();
  return preview;
}
