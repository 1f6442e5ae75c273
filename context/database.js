// The store, wired so that every finished write refreshes what the screens have read.
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useMemo } from 'react';

export const HOUSEHOLD_QUERY = 'household';

const DatabaseContext = createContext(null);

export const useDatabase = () => use(DatabaseContext);

// The data is local: it changes only through `write`, and needs no network or retries.
const QUERY_DEFAULTS = {
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: 0,
  retry: false,
  throwOnError: true,
};

export function DatabaseProvider({ store, children }) {
  const database = useMemo(() => {
    const queries = new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } });
    function reread() {
      // Only the household is waited for: a list scrolled far down has many pages to read again.
      const household = queries.invalidateQueries({ queryKey: [HOUSEHOLD_QUERY] });
      queries.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== HOUSEHOLD_QUERY });
      return household;
    }
    async function write(job, ...args) {
      const result = await store.write(job, ...args);
      await reread();
      return result;
    }
    return { queries, read: store.read, write, reread };
  }, [store]);

  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={database.queries}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}
