import type { KeyAdapters } from '../../types/keyAdapters';

export function createKeyAdapters(): KeyAdapters {
  return {};
}
