import { useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

// Longer than the double-tap interval of both platforms, and shorter than reading a dialog.
const TAP_GUARD_MS = 500;

// Shared by all windows, because an answer in one window brings up the next prompt in each.
const lastCloseStore = createStore(() => ({ closeTime: -Infinity }));

function getRemainingMs(closeTime: number): number {
  return Math.max(0, Math.min(TAP_GUARD_MS, closeTime + TAP_GUARD_MS - performance.now()));
}

/**
 * True just after another overlay has closed. A tap in that interval was meant for that overlay,
 * whether the caller replaced it or lay underneath it.
 */
export function useTapGuard(): boolean {
  const lastClose = useStore(lastCloseStore);
  const [expiredClose, setExpiredClose] = useState(() =>
    getRemainingMs(lastClose.closeTime) === 0 ? lastClose : null,
  );
  const isGuarded = expiredClose !== lastClose;

  useLayoutEffect(() => () => lastCloseStore.setState({ closeTime: performance.now() }), []);
  useEffect(() => {
    if (!isGuarded) return;
    const timer = setTimeout(() => setExpiredClose(lastClose), getRemainingMs(lastClose.closeTime));
    return () => clearTimeout(timer);
  }, [isGuarded, lastClose]);
  return isGuarded;
}
