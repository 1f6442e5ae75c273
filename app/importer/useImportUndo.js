// The profile's last import, and taking it back after a question.
import { useQuery } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { confirm } from '@/device/confirm';
import { readLastImport, undoLastImport } from '@/storage/imports';
import { useAction } from '@/hooks/useAction';
import { useToasts } from '@/hooks/useToasts';

export function useImportUndo(onUndone) {
  const { read, write } = useDatabase();
  const { profile } = useHousehold();
  const { t } = useText();
  const toasts = useToasts();
  const { run, busy } = useAction();
  const { data: last } = useQuery({
    queryKey: ['lastImport', profile.id],
    queryFn: () => read(readLastImport, profile.id),
  });

  async function undo() {
    const body = [
      last.count > 0 && t('importScreen.undo.removes', { count: last.count, name: last.fileName }),
      last.replacedCount > 0 && t('importScreen.undo.restores', { count: last.replacedCount }),
    ];
    const isSure = await confirm({
      title: t('importScreen.undo.title'),
      body: body.filter(Boolean).join(' '),
      accept: t('importScreen.undo.accept'),
      decline: t('common.cancel'),
    });
    if (!isSure) return;
    await write(undoLastImport, profile.id);
    toasts.tell(t('importScreen.undo.done'));
    onUndone();
  }

  return { last, busy, undo: () => run(undo) };
}
