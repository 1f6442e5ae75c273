// The import's steps: pick a file, map it, see the plan, and write it only on Confirm.
import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { planImport } from '@/core/importPlan';
import { Refusal } from '@/core/refusal';
import { nextPaint } from '@/device/clock';
import { pickFile } from '@/device/files';
import { importBills, readImportTarget } from '@/storage/imports';
import { checkImportSize, openTable, readBills, suggestMapping } from '@/transfer/import';
import { useAction } from './useAction';
import { useLeaveGuard } from './useLeaveGuard';

// Tells each opened table from the last, so that its controls start afresh.
let openedCount = 0;

function orProblem(work) {
  try {
    return work();
  } catch (problem) {
    if (problem instanceof Refusal) return { problem };
    throw problem;
  }
}

function usePreview(source, policy) {
  const { read } = useDatabase();
  const { profile, currentPeriod } = useHousehold();
  const { data: target } = useQuery({
    queryKey: ['importTarget', profile.id],
    queryFn: () => read(readImportTarget, profile.id),
  });
  // A large file is read again after the changed control has been drawn.
  const settled = useDeferredValue(source);
  const rows = useMemo(
    () =>
      settled?.table && orProblem(() => readBills(settled.table, settled.mapping, currentPeriod)),
    [settled, currentPeriod],
  );
  const planned = useMemo(
    () =>
      rows?.bills && target && orProblem(() => ({ plan: planImport(rows.bills, target, policy) })),
    [rows, target, policy],
  );
  return { ...rows, ...planned, isStale: settled !== source };
}

export function useImport() {
  const { write } = useDatabase();
  const { profile } = useHousehold();
  const [reading, writing] = [useAction('importScreen.readFailed', { inPlace: true }), useAction()];
  const [source, setSource] = useState(null);
  const [policy, setPolicy] = useState('skip');
  const [progress, setProgress] = useState(0);
  const [outcome, setOutcome] = useState(null);
  const preview = usePreview(source, policy);
  useLeaveGuard({ hasChanges: Boolean(source?.isRemapped), isWriting: writing.busy });

  async function open(file, options) {
    await nextPaint();
    try {
      const table = await openTable(file, options);
      setSource({ key: ++openedCount, file, options, table, mapping: suggestMapping(table) });
    } catch (problem) {
      // The last table's sheets stay on offer, so that a bad sheet is not a dead end.
      const sheetNames = file === source?.file ? (source.table ?? source).sheetNames : undefined;
      setSource({ file, options, problem, sheetNames });
    }
  }

  async function pick() {
    const file = await pickFile(checkImportSize);
    if (file) await open(file, {});
  }

  async function confirm() {
    setProgress(0);
    const job = { rows: preview.bills, policy, onProgress: setProgress };
    const plan = await write(importBills, profile.id, job);
    setOutcome({ plan, errors: preview.errors });
    setSource(null);
  }

  return {
    source,
    preview,
    policy,
    progress,
    outcome,
    isReading: reading.busy,
    isWriting: writing.busy,
    failure: reading.failure,
    canConfirm:
      !reading.busy && !preview.isStale && preview.plan !== undefined && preview.bills.length > 0,
    setPolicy,
    pick: () => reading.run(pick),
    reopen: (options) => reading.run(() => open(source.file, { ...source.options, ...options })),
    remap: (changes) =>
      setSource({ ...source, isRemapped: true, mapping: { ...source.mapping, ...changes } }),
    confirm: () => writing.run(confirm),
  };
}
