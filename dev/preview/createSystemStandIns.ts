import type { SystemAdapters } from '../../mobile/src/types/systemAdapters';

export function createSystemStandIns(): SystemAdapters {
  return {};
}
