// All of a category's saved forecasts, oldest first, or undefined until they are read.
import { useQuery } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import { readSnapshots } from '@/storage/snapshots';

export function useSnapshots({ id }) {
  const { read } = useDatabase();
  return useQuery({ queryKey: ['snapshots', id], queryFn: () => read(readSnapshots, id) }).data;
}
