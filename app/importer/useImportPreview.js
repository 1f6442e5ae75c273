// What Confirm would do with the draft as it stands.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { readImportTarget } from '@/storage/imports';
import { labelsOf, orProblem, previewOf, readTable, silentPayees } from '@/transfer/import';

// A table can be past a limit by one choice of columns, and within it by another.
function readDraft({ table, choices, kept }, currentPeriod) {
  const reading = orProblem(() => readTable(table, choices, currentPeriod, kept));
  if (!reading.problem) return reading;
  const withoutBills = readTable(table, { jobs: {}, without: ['bill'] }, currentPeriod);
  return { ...withoutBills, ...reading, doubts: [] };
}

/** Null until it is known. While `isStale`, it is still that of the draft before the last change. */
export function useImportPreview(latest) {
  const { read } = useDatabase();
  const { profile, currentPeriod } = useHousehold();
  // A large file is read again after the changed control has been drawn.
  const draft = useDeferredValue(latest);
  const { table, choices, kept, filing } = (latest && draft) ?? {};

  const reading = useMemo(
    () => table && readDraft({ table, choices, kept }, currentPeriod),
    [table, choices, kept, currentPeriod],
  );
  const needsBills = latest?.policy === 'replace' || Boolean(reading?.isStatement);
  const { data: target, isFetching } = useQuery({
    queryKey: ['importTarget', profile.id, needsBills],
    queryFn: () => read(readImportTarget, profile.id, needsBills),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
  // Replace is planned once the stored bills are here.
  const policy = draft?.policy === 'replace' && !target?.storedBills ? 'skip' : draft?.policy;
  const labels = useMemo(
    () => reading && target && (target.payees || !reading.isStatement) && labelsOf(reading, target),
    [reading, target],
  );
  const planned = useMemo(
    () =>
      labels &&
      previewOf({ reading, labels }, { filing, policy, nowCalled: kept.nowCalled }, target),
    [reading, labels, filing, policy, kept, target],
  );
  const silent = useMemo(
    () => (labels && reading.isStatement ? silentPayees(labels, target) : []),
    [reading, labels, target],
  );
  if (!planned || draft.file !== latest.file) return null;
  return {
    ...planned,
    reading,
    silent,
    table,
    policy,
    problem: reading.problem ?? planned.problem,
    isHomeEmpty: Object.values(target.billedMonths).every(
      (months) => Object.keys(months).length === 0,
    ),
    isStale: draft !== latest || isFetching,
  };
}
