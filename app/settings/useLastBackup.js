// When the data was last backed up, as a line to show. It is undefined until it has been read.
import { useQuery } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import { useText } from '@/context/text';
import { readLastBackup } from '@/storage/backups';

export function useLastBackup() {
  const { read } = useDatabase();
  const { t, date } = useText();
  const { data: madeAt } = useQuery({
    queryKey: ['lastBackup'],
    queryFn: () => read(readLastBackup),
  });
  if (madeAt === undefined) return undefined;
  return madeAt
    ? t('backupScreen.last', { date: date(new Date(madeAt)) })
    : t('backupScreen.never');
}
