import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { SqlTask } from './database.ts';
import { LOCAL_QUERIES, useStorage } from './storage.ts';

/** What all queries of the phone's database share. A covered screen catches up when it is back. */
export function useLocalQueryOptions(key: unknown[]) {
  return {
    queryKey: [LOCAL_QUERIES, ...key],
    subscribed: useIsFocused(),
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
    throwOnError: true,
  } as const;
}

/** Reads the phone's database, and again after each write. Undefined until the first read ends. */
export function useLocalQuery<Result>(key: unknown[], task: SqlTask<Result>): Result | undefined {
  const storage = useStorage();
  return useQuery({ ...useLocalQueryOptions(key), queryFn: () => storage.read(task) }).data;
}
