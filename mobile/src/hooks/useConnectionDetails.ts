import { useState } from 'react';

import { describeAttempt, type AttemptDescription } from '../services/diagnostics/describeAttempt';
import type { ConnectionError } from '../services/sessions/openConnection';
import { useSessionServices } from './useSession';

/** `shownAttempt` is a snapshot, so that an automatic retry does not change it while it is read. */
export function useConnectionDetails(profileId: string) {
  const diagnostics = useSessionServices(profileId)?.diagnostics;
  const [shownAttempt, setShownAttempt] = useState<AttemptDescription | null>(null);
  return {
    shownAttempt,
    showDetails(error: ConnectionError) {
      if (diagnostics)
        setShownAttempt(describeAttempt(diagnostics.latestAttempt.getState(), error));
    },
    hideDetails: () => setShownAttempt(null),
  };
}
