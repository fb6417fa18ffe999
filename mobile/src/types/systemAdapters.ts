export type SystemAdapters = Record<never, never>;
