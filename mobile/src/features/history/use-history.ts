import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import {
  FIRST_PAGE,
  HISTORY_PAGE_SIZE,
  listHistory,
  type HistoryFilter,
} from '../../storage/history.ts';
import { useStorage } from '../../storage/storage.ts';
import { useLocalQueryOptions } from '../../storage/use-local-query.ts';

export function useHistory(filter: HistoryFilter) {
  const storage = useStorage();
  const { data, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    ...useLocalQueryOptions(['history', filter]),
    initialPageParam: FIRST_PAGE,
    queryFn: ({ pageParam, signal }) =>
      storage.read((sql) => {
        // A search that the next keystroke has replaced need not hold up the database.
        signal.throwIfAborted();
        return listHistory(sql, filter, pageParam);
      }),
    getNextPageParam: (page) => page[HISTORY_PAGE_SIZE - 1],
    placeholderData: keepPreviousData,
    select: ({ pages }) => pages.flat(),
  });
  return {
    entries: data,
    loadMore: () => {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
  };
}
