import type { KeyAdapters } from '../../mobile/src/types/keyAdapters';

export function createFakeKeyAdapters(): KeyAdapters {
  return {};
}
