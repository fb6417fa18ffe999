import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { useConnectionDetails } from '../../hooks/useConnectionDetails';
import { useSessionServices, useSessionState } from '../../hooks/useSession';
import { describeError } from '../../services/describeError';
import { isConnectionStep } from '../../services/sessions/ServerSession';
import { applyOpacity, MIN_TOUCH_SIZE, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { LinkedText } from '../ui/LinkedText';
import { Column } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { ConnectionDetailsSheet } from './ConnectionDetailsSheet';
import { STATUS_APPEARANCE } from './StatusPill';

const RECONNECTED_DURATION_MS = 2000;

/** Reports the loss and return of a session that has been connected. */
export function ConnectionBanner({ profileId }: { profileId: string }) {
  const { colors } = useTheme();
  const session = useSessionServices(profileId)?.session;
  const status = useSessionState(profileId, (state) => state.status);
  const error = useSessionState(profileId, (state) => state.error);
  const banner = useSessionState(profileId, (state) => state.banner);
  const isRetryScheduled = useSessionState(profileId, (state) => state.isRetryScheduled);
  const isConnected = status === 'connected';
  const { shownAttempt, showDetails, hideDetails } = useConnectionDetails(profileId);

  const [isVisible, setIsVisible] = useState(false);
  if (!isConnected && !isVisible) setIsVisible(true);
  useEffect(() => {
    if (!isConnected) return;
    const timer = setTimeout(() => setIsVisible(false), RECONNECTED_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isConnected]);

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
      style={[styles.banner, { backgroundColor: applyOpacity(colors[tone], 0.12) }]}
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
          {isConnecting && banner !== '' && <LinkedText text={banner} />}
        </Column>
      )}
      {isConnecting && (
        <Button variant="plain" label="Cancel" onPress={() => session.disconnect()} />
      )}
      {!isConnecting && !isConnected && (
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
  text: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: space.xs },
});
