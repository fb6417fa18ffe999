import { useEffect, useState } from 'react';

import { useSessionState } from './useSession';
import { usePromptStore } from './useStores';

const HINT_DELAY_MS = 2000;

/** What a sign-in is waiting for, once the server has been slow to answer. */
export function useSignInHint(profileId: string): string | null {
  const isAuthenticating = useSessionState(profileId, ({ status }) => status === 'authenticating');
  const hasPrompt = usePromptStore(({ prompts }) => prompts.length > 0);
  const isWaiting = isAuthenticating && !hasPrompt;
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setIsSlow(true), HINT_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isWaiting]);
  return isSlow ? 'Waiting for the server. If it sent a push or a call, approve that now.' : null;
}
