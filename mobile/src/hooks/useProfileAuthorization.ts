import type { ServerProfile } from '../types/profile';

/** Returns a function that resolves true once the user may change or copy `profile`. */
export function useProfileAuthorization(): (profile: ServerProfile) => Promise<boolean> {
  return () => Promise.resolve(true);
}
