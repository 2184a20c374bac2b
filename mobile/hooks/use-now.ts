import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/store/runtime';

/** The phone's time, read again at an interval. */
export function useNow(everyMs: number): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}

/** The server's time, likewise. */
export function useServerNow(everyMs: number): Date {
  const offset = useStore(useRuntime().clock.offset);
  return new Date(useNow(everyMs).getTime() + offset);
}
