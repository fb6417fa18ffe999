export type WebAdapters = Record<never, never>;
