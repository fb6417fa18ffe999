import { z } from 'zod';

import { findJumpChain } from '../services/profiles/findJumpChain';
import type { ConnectionError } from '../services/sessions/openConnection';
import type { RejectedLogins } from '../services/freeGpus/ServerScan';
import { timestampSchema } from '../types/profile';
import type { FeatureContext } from './coreStores';
import { createServerCache } from './createServerCache';

const REJECTION_CODES = ['authenticationFailed', 'keyRejected', 'passwordNotAccepted'];

/**
 * Repeated failed logins lock accounts and trigger fail2ban. A rejection counts until the profile
 * is edited or a session signs in through it.
 */
export function createRejectedLoginStore(context: FeatureContext): RejectedLogins {
  const { sessions, profiles } = context;
  /** The `updatedAt` of each profile when its login was rejected. */
  const cache = createServerCache(context, {
    key: 'rejectedLogins',
    label: 'rejected sign-ins',
    entrySchema: z.object({ updatedAt: timestampSchema }),
  });

  function recordError({ code, hop }: ConnectionError): void {
    if (!REJECTION_CODES.includes(code)) return;
    cache.setEntry(hop.id, { updatedAt: hop.updatedAt });
    cache.saveEntries();
  }

  sessions.createScope((session) => ({
    dispose: session.store.subscribe(({ status, error }, previous) => {
      if (error && error !== previous.error) recordError(error);
      if (status !== 'connected' || previous.status === 'connected') return;
      const profile = profiles.findProfile(session.profileId);
      const chain = profile && findJumpChain(profile, profiles.record.getValue());
      chain?.forEach(({ id }) => cache.removeEntry(id));
    }),
  }));

  return {
    isRejected: ({ id, updatedAt }) => cache.store.getState()[id]?.updatedAt === updatedAt,
    recordError,
  };
}
