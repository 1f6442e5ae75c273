// The records list: bills read a page at a time, with a heading before each month.
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { sum } from '@/core/exact';
import { PAGE_SIZE, readRecordsPage } from '@/storage/records';

/** An item is `{ bill }` or a month's heading, which has no total during a search. */
export function useRecords({ category, terms }) {
  const { read } = useDatabase();
  const { profile, categories, categoriesById } = useHousehold();
  const filter = { profileId: profile.id, categoryId: category?.id, terms };
  const { data, isPlaceholderData, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ['records', filter],
    queryFn: ({ pageParam }) => read(readRecordsPage, { ...filter, after: pageParam }),
    placeholderData: keepPreviousData,
    initialPageParam: null,
    getNextPageParam: (page) => (page.length === PAGE_SIZE ? page.at(-1) : undefined),
  });

  // It changes when the bills of a new filter arrive, and not while the old ones are still shown.
  const wantedKey = [category?.id, ...terms.map(({ word }) => word)].join(' ');
  const [listKey, setListKey] = useState(wantedKey);
  if (!isPlaceholderData && listKey !== wantedKey) setListKey(wantedKey);

  const isSearch = terms.length > 0;
  const items = useMemo(() => {
    const counted = category ? [category] : categories;
    const headingFor = (period) => ({
      key: period,
      period,
      totalMinor: isSearch ? null : sum(counted.map(({ actuals }) => actuals[period] ?? 0)),
    });
    // A deleted category can reach the screen a moment before its bills leave it.
    const bills = data?.pages.flat().filter((bill) => categoriesById.has(bill.categoryId));
    return bills?.flatMap((bill, at) => {
      const item = { key: bill.id, bill, category: categoriesById.get(bill.categoryId) };
      return bill.period === bills[at - 1]?.period ? item : [headingFor(bill.period), item];
    });
  }, [data, isSearch, category, categories, categoriesById]);

  // Asking during a refresh waits for it instead of cancelling it.
  async function loadMore() {
    if (isFetching) await fetchNextPage({ cancelRefetch: false });
    if (hasNextPage) await fetchNextPage({ cancelRefetch: false });
  }

  return { items, listKey, loadMore };
}
