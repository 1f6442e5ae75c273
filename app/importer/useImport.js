// The import's steps. Nothing is written before Confirm.
//
//   choosing → reading → reviewing → saving → finished
//                 ↓
//             unreadable
import { useState } from 'react';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { nextPaint } from '@/device/clock';
import { pickFile } from '@/device/files';
import { logError } from '@/device/log';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { readCategories } from '@/storage/categories';
import { readImportChoices } from '@/storage/importMappings';
import { checkImportSize, openBook, recallChoices, tableOf, withJob } from '@/transfer/import';
import { saveDraft } from '@/transfer/import/save';
import { useImportPreview } from './useImportPreview';
import { useImportUndo } from './useImportUndo';

const CHOOSING = { step: 'choosing' };

/** A draft is a file with every choice made about it. Each file starts from Skip. */
const draftOf = (source, table, kept) => ({
  choices: {},
  policy: 'skip',
  isChanged: false,
  ...source,
  table,
  kept,
  filing: { ...kept.filing, ...source.filing },
});

export function useImport() {
  const { read, write } = useDatabase();
  const { profile, currentPeriod } = useHousehold();
  const [opening, saving] = [useAction('importScreen.readFailed'), useAction()];
  const [state, setState] = useState(CHOOSING);
  const { step, draft } = state;
  const preview = useImportPreview(draft);
  const undoing = useImportUndo(() => setState(CHOOSING));
  useLeaveGuard({ hasChanges: Boolean(draft?.isChanged), isWriting: step === 'saving' });

  const review = (next) => setState({ step: 'reviewing', draft: next });
  const change = (changes) => review({ ...draft, ...changes, isChanged: true });
  const choose = (changes) => change({ choices: { ...draft.choices, ...changes } });

  /** `source` has the `file`, its `encoding` and `layout`, and its `book` if that is already open. */
  async function open(source) {
    try {
      const book = source.book ?? openBook(source.file, source.encoding);
      const table = tableOf(book, source.layout, currentPeriod);
      const kept = await read(async (db) =>
        recallChoices(
          await readImportChoices(db, profile.id),
          table,
          await readCategories(db, profile.id),
        ),
      );
      review(draftOf({ ...source, book }, table, kept));
    } catch (problem) {
      // A choice that fails leaves the draft as it was, and is told in a toast.
      if (source.file === draft?.file) throw problem;
      logError(problem);
      setState({ step: 'unreadable', file: source.file, problem });
    }
  }

  async function openAnew(file, encoding) {
    setState({ step: 'reading', file });
    await nextPaint();
    await open({ file: { ...file }, encoding, layout: {} });
  }

  async function pick() {
    const file = await pickFile(checkImportSize).catch((problem) => {
      logError(problem);
      setState({ step: 'unreadable', problem });
    });
    if (file) await openAnew(file);
  }

  // Another layout has other columns, so only the answers about the file as a whole are kept.
  async function layOutAgain(changes) {
    await nextPaint();
    const { jobs, settled = [], ...answers } = draft.choices;
    const choices = { ...answers, settled: settled.filter((kind) => kind === 'sheets') };
    const layout = { ...draft.layout, sheets: draft.table.sheets, ...changes };
    await open({ ...draft, layout, choices, isChanged: true });
  }

  // The other columns keep the jobs that the user sees, until there are both dates and amounts.
  function giveJob(column, job) {
    const { jobs: shown, bills } = preview.reading;
    const given = draft.choices.jobs ?? {};
    const before = shown.map((own, at) => given[at] ?? own);
    const entries = [...withJob(before, column, job).entries()];
    const isSet = ([at, own]) =>
      bills.length > 0 || at === column || at in given || own !== before[at];
    choose({ jobs: Object.fromEntries(entries.filter(isSet)) });
  }

  async function confirm() {
    const onProgress = (progress) => setState({ step: 'saving', progress });
    onProgress(0);
    await nextPaint();
    try {
      const plan = await write(saveDraft, profile.id, { draft, preview, onProgress });
      setState({ step: 'finished', plan, errors: preview.errors });
    } catch (error) {
      review(draft);
      throw error;
    }
  }

  const isBusy = opening.busy || Boolean(preview?.isStale);
  return {
    ...state,
    // A draft is shown only once it has a preview.
    step: step === 'reviewing' && !preview ? 'reading' : step,
    preview,
    isBusy,
    canConfirm: !isBusy && !preview?.problem && preview?.doubts.length === 0,
    lastImport: undoing.last,
    isUndoing: undoing.busy,
    undo: undoing.undo,
    pick: () => opening.run(pick),
    decodeAs: (encoding) => opening.run(() => openAnew(draft?.file ?? state.file, encoding)),
    layOut: (changes) => opening.run(() => layOutAgain(changes)),
    choose,
    giveJob,
    settle: (kinds) => choose({ settled: [...(draft.choices.settled ?? []), ...kinds] }),
    refile: (changes) => change({ filing: { ...draft.filing, ...changes } }),
    setPolicy: (policy) => review({ ...draft, policy }),
    forgetChoices: () =>
      review({ ...draft, choices: {}, filing: {}, kept: { nowCalled: draft.kept.nowCalled } }),
    confirm: () => saving.run(confirm),
  };
}
