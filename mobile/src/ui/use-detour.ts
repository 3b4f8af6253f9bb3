import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/** Gives a function that opens a route, and settles when the user is back on this screen. */
export function useDetour(): (route: string) => Promise<void> {
  const onReturn = useRef<() => void>(undefined);
  useFocusEffect(useCallback(() => onReturn.current?.(), []));
  return (route) =>
    new Promise((resolve) => {
      onReturn.current = resolve;
      router.push(route);
    });
}
