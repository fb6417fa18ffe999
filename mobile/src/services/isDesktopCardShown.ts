import type { AppSettings } from '../types/settings';

const HIDDEN_DURATION_MS = 14 * 24 * 60 * 60 * 1000;

export function isDesktopCardShown(
  { desktopCard, desktopCardHiddenAt }: AppSettings,
  now: number,
): boolean {
  if (desktopCard === 'hidden') return now - (desktopCardHiddenAt ?? 0) >= HIDDEN_DURATION_MS;
  return desktopCard === 'shown';
}
