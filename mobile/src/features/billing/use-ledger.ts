import { useInfiniteQuery } from '@tanstack/react-query';
import { RECENT_LEDGER, SERVER_QUERIES } from '../../account/account.ts';
import { useApi } from '../../api/api.ts';
import { useKept } from '../../storage/use-kept.ts';

/** The ledger, a page at a time. Its first page is kept on the phone, for when it is offline. */
export function useLedger() {
  const api = useApi();
  const [recent, keepRecent] = useKept(RECENT_LEDGER);
  const { data, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: [SERVER_QUERIES, 'ledger'],
    initialPageParam: null,
    async queryFn({ pageParam }: { pageParam: string | null }) {
      const page = await api.ledger(pageParam);
      if (pageParam === null) await keepRecent(page.entries);
      return page;
    },
    getNextPageParam: (page) => page.nextCursor,
  });
  return {
    entries: data?.pages.flatMap((page) => page.entries) ?? recent,
    loading: isFetching,
    loadMore: () => {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
  };
}
