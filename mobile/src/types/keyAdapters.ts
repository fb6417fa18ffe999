export type KeyAdapters = Record<never, never>;
