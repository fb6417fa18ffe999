import type { WebAdapters } from '../../types/webAdapters';

export function createWebAdapters(): WebAdapters {
  return {};
}
