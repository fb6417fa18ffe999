import { z } from 'zod';

import type { Disposable } from '../services/DisposableStore';
import type { ConnectionError } from '../services/sessions/openConnection';
import type { ServerSession } from '../services/sessions/ServerSession';
import { splitByKey } from '../services/storage/profileRows';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import type { ErrorCode } from '../types/errors';
import { timestampSchema, type ServerProfile } from '../types/profile';
import type { ProfileStore } from './profileStore';

const REJECTION_CODES: ErrorCode[] = [
  'authenticationFailed',
  'keyRejected',
  'certificateRejected',
  'certificateExpired',
  'passwordNotAccepted',
];

interface Dependencies {
  records: RecordRegistry;
  profiles: ProfileStore;
}

export type RejectedLoginStore = ReturnType<typeof createRejectedLoginStore>;

/**
 * Repeated failed logins lock accounts and trigger fail2ban. A rejection counts until the profile
 * is edited or a session signs in through it.
 */
export function createRejectedLoginStore({ records, profiles }: Dependencies) {
  /** The `updatedAt` of each profile when its login was rejected. */
  const cache = records.defineProfileCache({
    key: 'rejectedLogins',
    schema: z.object({ updatedAt: timestampSchema }),
    splitSharedRow: splitByKey,
    isRouteBound: true,
    // Dropped last: it is a few bytes, and protects an account.
    getOldestTime: () => Infinity,
  });

  function recordError({ code, hop }: ConnectionError): void {
    if (!REJECTION_CODES.includes(code)) return;
    cache.setValue(hop.id, { updatedAt: hop.updatedAt });
    void cache.saveValues();
  }

  function watchSession(session: ServerSession): Disposable {
    const dispose = session.store.subscribe(({ status, error }, previous) => {
      if (error && error !== previous.error) recordError(error);
      if (status !== 'connected' || previous.status === 'connected') return;
      profiles.findChain(session.profileId)?.forEach(({ id }) => void cache.deleteValue(id));
    });
    return { dispose };
  }

  return {
    store: cache.store,
    isRejected: ({ id, updatedAt }: ServerProfile) => cache.getValue(id)?.updatedAt === updatedAt,
    recordError,
    watchSession,
  };
}
