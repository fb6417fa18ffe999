import { useEffect, useState } from 'react';

import { useConnectionDetails } from '../../hooks/useConnectionDetails';
import { useRuntime } from '../../hooks/useRuntime';
import { useSessionServices, useSessionState } from '../../hooks/useSession';
import { useSignInHint } from '../../hooks/useSignInHint';
import { useDeviceStore } from '../../hooks/useStores';
import { describeError } from '../../services/describeError';
import { isConnectionStep, type ServerSession } from '../../services/sessions/ServerSession';
import { Banner } from '../ui/Banner';
import { LinkedText } from '../ui/LinkedText';
import { hasKeyRemedy } from './ConnectionActions';
import { ConnectionDetailsSheet } from './ConnectionDetailsSheet';
import { STATUS_APPEARANCE } from './StatusPill';

const RECONNECTED_DURATION_MS = 2000;
const MAX_BANNER_LINE_COUNT = 4;

/** Instructions follow the server's banner, which can be longer than this strip. */
function getLastLines(text: string): string {
  return text.trim().split('\n').slice(-MAX_BANNER_LINE_COUNT).join('\n');
}

/** The connection is still open, and may recover. */
function SilenceBanner({ session }: { session: ServerSession }) {
  const { prompts } = useRuntime();
  const isOnline = useDeviceStore((state) => state.isOnline);
  const isStarting =
    useSessionState(session.profileId, ({ latencyMs }) => latencyMs === null) && isOnline;

  async function reconnectSession() {
    const isConfirmed =
      !session.hasWorkInProgress() ||
      (await prompts.requestConfirmation({
        title: 'Reconnect now?',
        message:
          'The old connection may still recover. Reconnecting interrupts transfers and forwarded connections, and ends programs in panes that end with the connection.',
        confirmLabel: 'Reconnect',
        cancelLabel: 'Keep waiting',
        isDestructive: true,
      }));
    if (isConfirmed) await session.reconnect();
  }

  return (
    <Banner
      icon={isOnline ? 'clock' : 'wifi-off'}
      title={isOnline ? 'The server is not answering' : 'This device is offline'}
      message={
        isStarting
          ? 'Signed in. Waiting for it to start the session.'
          : 'Waiting for the connection to recover.'
      }
      action={
        isStarting
          ? { label: 'Cancel', onPress: () => session.disconnect() }
          : { label: 'Reconnect', onPress: reconnectSession }
      }
    />
  );
}

/** Reports the loss and return of a session that has been connected. */
export function ConnectionBanner({ profileId }: { profileId: string }) {
  const session = useSessionServices(profileId)?.session;
  const status = useSessionState(profileId, (state) => state.status);
  const error = useSessionState(profileId, (state) => state.error);
  const banner = useSessionState(profileId, (state) => state.banner);
  const isRetryScheduled = useSessionState(profileId, (state) => state.isRetryScheduled);
  const isSilent = useSessionState(profileId, (state) => state.silentSince !== null);
  const signInHint = useSignInHint(profileId);
  const isConnected = status === 'connected';
  const { shownAttempt, showDetails, hideDetails } = useConnectionDetails(profileId);

  const [isVisible, setIsVisible] = useState(false);
  if (!isConnected && !isVisible) setIsVisible(true);
  useEffect(() => {
    if (!isConnected) return;
    const timer = setTimeout(() => setIsVisible(false), RECONNECTED_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isConnected]);

  if (session && isSilent) return <SilenceBanner session={session} />;
  if (!session || (!isVisible && !shownAttempt)) return null;
  const { tone, label } = STATUS_APPEARANCE[status];
  const isConnecting = isConnectionStep(status);
  const description = error && describeError(error, { profileId });
  const inactiveTitle = status === 'error' && description ? description.title : 'Disconnected';
  const detail = isRetryScheduled
    ? `${description?.title}. Retrying automatically.`
    : description?.message;
  const title = isConnected ? 'Reconnected' : isConnecting ? `${label}…` : inactiveTitle;
  const action = isConnecting
    ? { label: 'Cancel', onPress: () => session.disconnect() }
    : { label: 'Reconnect', onPress: () => session.connect() };

  return (
    <>
      <Banner
        icon={isConnected ? 'check-circle' : isConnecting ? 'refresh-cw' : 'wifi-off'}
        tone={tone}
        title={title}
        message={(error ? detail : signInHint) ?? undefined}
        action={isConnecting || (!isConnected && !hasKeyRemedy(error)) ? action : undefined}
        onShowDetails={error ? () => showDetails(error) : undefined}
      >
        {!error && isConnecting && banner !== '' && <LinkedText text={getLastLines(banner)} />}
      </Banner>
      {shownAttempt && <ConnectionDetailsSheet attempt={shownAttempt} onDismiss={hideDetails} />}
    </>
  );
}
