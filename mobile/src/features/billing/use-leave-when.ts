import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { haptics } from '../../ui/haptics.ts';

/** Goes back to what the user was doing, once they have what this screen sells. */
export function useLeaveWhen(satisfied: boolean): void {
  const leave = useIsFocused() && satisfied;
  useEffect(() => {
    if (!leave) return;
    haptics.success();
    router.back();
  }, [leave]);
}
