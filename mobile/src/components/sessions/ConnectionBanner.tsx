import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { useConnectionDetails } from '../../hooks/useConnectionDetails';
import { useRuntime } from '../../hooks/useRuntime';
import { useSessionServices, useSessionState } from '../../hooks/useSession';
import { useSignInHint } from '../../hooks/useSignInHint';
import { useDeviceStore } from '../../hooks/useStores';
import { describeError } from '../../services/describeError';
import { isConnectionStep, type ServerSession } from '../../services/sessions/ServerSession';
import { applyOpacity, MIN_TOUCH_SIZE, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { LinkedText } from '../ui/LinkedText';
import { Column } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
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
  const { colors } = useTheme();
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
    <Animated.View
      entering={FadeInUp.duration(180)}
      role="status"
      style={[styles.banner, { backgroundColor: applyOpacity(colors.warning, 0.12) }]}
    >
      <Icon name={isOnline ? 'clock' : 'wifi-off'} size={18} tone="warning" />
      <Column style={styles.text}>
        <AppText variant="caption" isBold>
          {isOnline ? 'The server is not answering' : 'This device is offline'}
        </AppText>
        <AppText variant="micro">
          {isStarting
            ? 'Signed in. Waiting for it to start the session.'
            : 'Waiting for the connection to recover.'}
        </AppText>
      </Column>
      {isStarting ? (
        <Button variant="plain" label="Cancel" onPress={() => session.disconnect()} />
      ) : (
        <Button variant="plain" label="Reconnect" onPress={reconnectSession} />
      )}
    </Animated.View>
  );
}

/** Reports the loss and return of a session that has been connected. */
export function ConnectionBanner({ profileId }: { profileId: string }) {
  const { colors } = useTheme();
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
  const titleText = (
    <AppText variant="caption" isBold>
      {title}
    </AppText>
  );

  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      role="status"
      style={[
        styles.banner,
        hasKeyRemedy(error) && styles.withoutButton,
        { backgroundColor: applyOpacity(colors[tone], 0.12) },
      ]}
    >
      <Icon
        name={isConnected ? 'check-circle' : isConnecting ? 'refresh-cw' : 'wifi-off'}
        size={18}
        tone={tone}
      />
      {error ? (
        <Touchable
          label={`${title}. ${detail} Details`}
          onPress={() => showDetails(error)}
          style={styles.text}
        >
          {titleText}
          <AppText variant="micro">
            {detail}{' '}
            <AppText variant="micro" tone="primary" isBold>
              Details
            </AppText>
          </AppText>
        </Touchable>
      ) : (
        <Column style={styles.text}>
          {titleText}
          {isConnecting && banner !== '' && <LinkedText text={getLastLines(banner)} />}
          {signInHint !== null && <AppText variant="micro">{signInHint}</AppText>}
        </Column>
      )}
      {isConnecting && (
        <Button variant="plain" label="Cancel" onPress={() => session.disconnect()} />
      )}
      {!isConnecting && !isConnected && !hasKeyRemedy(error) && (
        <Button variant="plain" label="Reconnect" onPress={() => session.connect()} />
      )}
      {shownAttempt && <ConnectionDetailsSheet attempt={shownAttempt} onDismiss={hideDetails} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    overflow: 'hidden',
  },
  withoutButton: { paddingRight: space.lg },
  text: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: space.xs },
});
