import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/entities';

import { useForegroundEffect } from './use-foreground-effect';

/** Returns the current time, updated every minute. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useForegroundEffect(() => setNow(Date.now()));
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
