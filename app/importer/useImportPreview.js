// What Confirm would do with the draft as it stands.
import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { readImportTarget } from '@/storage/imports';
import { previewOf, readDraft } from '@/transfer/import';

/** Null until it is known. While `isStale`, it is still that of the draft before the last change. */
export function useImportPreview(latest) {
  const { read } = useDatabase();
  const { profile, currentPeriod } = useHousehold();
  const { data: target } = useQuery({
    queryKey: ['importTarget', profile.id],
    queryFn: () => read(readImportTarget, profile.id),
  });
  // A large file is read again after the changed control has been drawn.
  const draft = useDeferredValue(latest);
  const { table, mapping, lastAnswers, filing, policy } = (latest && draft) ?? {};

  const result = useMemo(
    () =>
      table &&
      target &&
      readDraft({ table, mapping, lastAnswers }, target.categories, currentPeriod),
    [table, mapping, lastAnswers, target, currentPeriod],
  );
  const planned = useMemo(
    () => result?.reading && previewOf(result, { filing, policy }, target),
    [result, filing, policy, target],
  );
  if (!result || draft.file !== latest.file) return null;
  return { ...result, ...planned, table, isStale: draft !== latest };
}
