import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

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

  const [isVisible, setIsVisible] = useState(false);
  if (!isConnected && !isVisible) setIsVisible(true);
  useEffect(() => {
    if (!isConnected) return;
    const timer = setTimeout(() => setIsVisible(false), RECONNECTED_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isConnected]);

  if (!isVisible || !session) return null;
  const { tone, label } = STATUS_APPEARANCE[status];
  const isConnecting = isConnectionStep(status);
  const description = error && describeError(error, { profileId });
  const inactiveTitle = status === 'error' && description ? description.title : 'Disconnected';
  const detail = isRetryScheduled
    ? `${description?.title}. Retrying automatically.`
    : description?.message;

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
      <Column isFlexible style={styles.text}>
        <AppText variant="caption" isBold>
          {isConnected ? 'Reconnected' : isConnecting ? `${label}…` : inactiveTitle}
        </AppText>
        {detail !== undefined && <AppText variant="micro">{detail}</AppText>}
        {isConnecting && banner !== '' && <LinkedText text={banner} />}
      </Column>
      {isConnecting && (
        <Button variant="plain" label="Cancel" onPress={() => session.disconnect()} />
      )}
      {!isConnecting && !isConnected && (
        <Button variant="plain" label="Reconnect" onPress={() => session.connect()} />
      )}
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
  text: { paddingVertical: space.xs },
});
