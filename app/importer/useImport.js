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
import { readCategories } from '@/storage/categories';
import { readImportChoices, saveImportChoices } from '@/storage/importMappings';
import { importBills } from '@/storage/imports';
import {
  checkImportSize,
  choicesToKeep,
  headersKey,
  openBook,
  recallChoices,
  suggestMapping,
  tableOf,
} from '@/transfer/import';
import { useAction } from '@/hooks/useAction';
import { useImportPreview } from './useImportPreview';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

const CHOOSING = { step: 'choosing' };

/** A draft is a file with every choice made about it. Each file starts from Skip. */
const draftOf = (source, table, recalled) => ({
  ...source,
  table,
  mapping: recalled?.mapping ?? suggestMapping(table),
  lastAnswers: recalled?.lastAnswers ?? {},
  filing: recalled?.filing ?? {},
  policy: 'skip',
  isRecalled: Boolean(recalled?.isByHand),
  isChanged: false,
});

async function saveDraft(db, profileId, { draft, preview, onProgress }) {
  const { file, table, policy, filing } = draft;
  const { bills: rows, errors, mapping, groups } = preview;
  const job = { rows, errors, policy, fileName: file.name, onProgress };
  const plan = await importBills(db, profileId, job);
  if (table.hasHeader) {
    const made = { table, mapping, filing, groups, isByHand: draft.isChanged || draft.isRecalled };
    const choices = choicesToKeep(made, await readCategories(db, profileId));
    await saveImportChoices(db, profileId, headersKey(table), choices);
  }
  return plan;
}

export function useImport() {
  const { read, write } = useDatabase();
  const { profile, categories } = useHousehold();
  const [opening, saving] = [useAction('importScreen.readFailed'), useAction()];
  const [state, setState] = useState(CHOOSING);
  const { step, draft } = state;
  const preview = useImportPreview(draft);
  useLeaveGuard({ hasChanges: Boolean(draft?.isChanged), isWriting: step === 'saving' });

  const review = (next) => setState({ step: 'reviewing', draft: next });
  const change = (changes) => review({ ...draft, ...changes, isChanged: true });

  /** `source` has the `file`, its `encoding` and `layout`, and its `book` if that is already open. */
  async function open(source) {
    try {
      const book = source.book ?? openBook(source.file, source.encoding);
      const table = tableOf(book, source.layout);
      const kept = await read(readImportChoices, profile.id, headersKey(table));
      review(draftOf({ ...source, book }, table, recallChoices(kept, table, categories)));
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

  async function layOutAgain(changes) {
    await nextPaint();
    const { file, encoding, book, layout } = draft;
    await open({ file, encoding, book, layout: { ...layout, ...changes } });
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
    canConfirm: !isBusy && preview?.problem === undefined && preview?.bills.length > 0,
    pick: () => opening.run(pick),
    decodeAs: (encoding) => opening.run(() => openAnew(draft?.file ?? state.file, encoding)),
    layOut: (changes) => opening.run(() => layOutAgain(changes)),
    remap: (changes) => change({ mapping: { ...draft.mapping, ...changes } }),
    refile: (changes) => change({ filing: { ...draft.filing, ...changes } }),
    setPolicy: (policy) => review({ ...draft, policy }),
    forgetChoices: () => review(draftOf(draft, draft.table)),
    confirm: () => saving.run(confirm),
    startOver: () => setState(CHOOSING),
  };
}
