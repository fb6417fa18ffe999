import { disconnectSession } from '../store/session/disconnectSession';
import type { ServerProfile } from '../types/profile';
import { useRuntime } from './useRuntime';

/** Returns a function that closes a session. It resolves with false if the user cancels. */
export function useDisconnect(): (profile: ServerProfile) => Promise<boolean> {
  const runtime = useRuntime();
  return (profile) => disconnectSession(runtime, profile);
}
