// The form that a merge and a move share: the other category, a preview, and the write with its Undo.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { useSheetForm } from '@/hooks/useSheetForm';
import { useUndoable } from '@/hooks/useUndoable';
import { previewOf } from '@/storage/regroup';

/** `job` is `mergeCategories`, or `moveGroups` with its `keys`. `doneKey` words the toast. */
export function useRegroup(category, { job, keys, doneKey }) {
  const { read } = useDatabase();
  const { categoriesById } = useHousehold();
  const text = useText();
  const writeUndoably = useUndoable();
  const form = useSheetForm({});
  const [intoId, setIntoId] = useState('');

  const into = categoriesById.get(intoId);
  const names = { from: text.name(category), into: into && text.name(into) };
  const request = { fromId: category.id, intoId, name: names.from, keys };
  const isChosen = into !== undefined && keys?.length !== 0;
  const { data: preview, isPlaceholderData: isStale } = useQuery({
    queryKey: ['regroupPreview', request],
    queryFn: () => read(previewOf, job, request),
    // Otherwise the sheet would shrink and grow under the finger at each tick.
    placeholderData: keepPreviousData,
    enabled: isChosen && !form.busy,
  });

  async function store() {
    await writeUndoably(({ count }) => text.t(doneKey, { ...names, count }), job, request);
    form.finish();
  }

  return {
    category,
    intoId,
    setIntoId,
    names,
    preview: isChosen && preview,
    isReady: isChosen && !isStale && preview !== undefined && !preview.refusal,
    busy: form.busy || (isChosen && (isStale || !preview)),
    confirm: () => form.run(store),
  };
}
