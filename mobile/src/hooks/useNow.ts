import { useContext, useEffect, useState } from 'react';

import { VisibilityContext } from './useVisibleState';

/** The current time in milliseconds, updated every `intervalMs` while the screen is visible. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(Date.now);
  const isVisible = useContext(VisibilityContext);
  useEffect(() => {
    if (!isVisible) return;
    const delayMs = Math.min(intervalMs, now + intervalMs - Date.now());
    const timer = setTimeout(() => setNow(Date.now()), delayMs);
    return () => clearTimeout(timer);
  }, [now, intervalMs, isVisible]);
  return now;
}
