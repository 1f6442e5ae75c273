// The open home's usage by category id. It is empty until it is read.
import { useQuery } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { readUsage } from '@/storage/usage';

const NONE = {};

export function useUsage() {
  const { read } = useDatabase();
  const { id } = useHousehold().profile;
  return useQuery({ queryKey: ['usage', id], queryFn: () => read(readUsage, id) }).data ?? NONE;
}
