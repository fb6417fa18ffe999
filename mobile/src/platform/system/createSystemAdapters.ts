import type { SystemAdapters } from '../../types/systemAdapters';

export function createSystemAdapters(): SystemAdapters {
  return {};
}
