import { Platform, type TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = {
  key: 6,
  button: 8,
  input: 10,
  card: 12,
  dialog: 16,
  sheet: 20,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;

/** Forms and lists stay this narrow on a tablet. */
export const CONTENT_COLUMN_STYLE = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

export const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const textVariants = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  micro: { fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export const SPRING_CONFIG = {
  damping: 32,
  stiffness: 380,
  mass: 1,
  overshootClamping: true,
} as const;

/** `color` must be `#RRGGBB`. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
