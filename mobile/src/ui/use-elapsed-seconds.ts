import { useEffect, useState } from 'react';

/** The whole seconds since an ISO time, counting up. */
export function useElapsedSeconds(since: string): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return Math.max(0, Math.floor((now - Date.parse(since)) / 1000));
}
