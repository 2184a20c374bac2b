import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/store/runtime';

/** The phone's time, read again at an interval and when the app returns to the foreground. */
export function useNow(everyMs: number): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const tick = (): void => setNow(new Date());
    const timer = setInterval(tick, everyMs);
    const stopFollowingFocus = focusManager.subscribe(tick);
    return () => {
      clearInterval(timer);
      stopFollowingFocus();
    };
  }, [everyMs]);
  return now;
}

/** The server's time, likewise. */
export function useServerNow(everyMs: number): Date {
  const offset = useStore(useRuntime().clock.offset);
  return new Date(useNow(everyMs).getTime() + offset);
}
