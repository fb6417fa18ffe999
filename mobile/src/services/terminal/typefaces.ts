import type { AppSettings } from '../../types/settings';

/** Each name is also the `font-family` that the terminal page declares. */
export const TYPEFACE_NAMES: Record<AppSettings['typeface'], string> = {
  jetBrainsMono: 'JetBrains Mono',
  firaCode: 'Fira Code',
  ibmPlexMono: 'IBM Plex Mono',
};
