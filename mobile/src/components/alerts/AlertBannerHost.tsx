import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playHaptic } from '../../hooks/playHaptic';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useAlertStore, useProfile } from '../../hooks/useStores';
import {
  describeEvent,
  METRIC_DEFINITIONS,
  type AlertEvent,
} from '../../services/alerts/alertRules';
import { joinLabels } from '../../services/telemetry/formatReadings';
import { radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

// The banner covers the screen header. The bell keeps the alert in view afterwards.
const BANNER_DURATION_MS = 10_000;

function AlertBanner({ event }: { event: AlertEvent }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const { alerts, notices, alertRules } = useRuntime();
  const { id, profileId, ruleMetric } = event;
  const { alertTitle, label } = METRIC_DEFINITIONS[ruleMetric];
  const description = joinLabels(useProfile(profileId)?.name, describeEvent(event));
  const announcement = `${alertTitle}, ${description}`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
    playHaptic('destructive');
    const timer = setTimeout(() => alerts.dismissBanner(id), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [alerts, id, announcement]);

  async function muteRule() {
    await alertRules.updateRule(profileId, ruleMetric, { isMuted: true });
    alerts.dismissBanner(id);
    notices.showNotice({
      text: `${label} is muted on this server. Its alerts still enter the history.`,
    });
  }

  return (
    <View style={[styles.container, { top: top + space.xs }]}>
      <Row role="alert" gap="xs" style={styles.banner}>
        <Touchable
          label={announcement}
          accessibilityHint="Opens Alerts"
          style={styles.content}
          onPress={() => {
            alerts.dismissBanner(id);
            navigation.navigate('Alerts', { profileId });
          }}
        >
          <Icon name="alert-triangle" tone="warning" />
          <Column isFlexible>
            <AppText isBold numberOfLines={1}>
              {alertTitle}
            </AppText>
            <AppText variant="caption" tone="muted" numberOfLines={2}>
              {description}
            </AppText>
          </Column>
        </Touchable>
        <IconButton
          icon="bell-off"
          size={18}
          label="Mute this rule"
          onPress={() => muteRule().catch(notices.showError)}
        />
        <IconButton
          icon="x"
          size={18}
          tone="muted"
          label="Dismiss alert"
          onPress={() => alerts.dismissBanner(id)}
        />
      </Row>
    </View>
  );
}

/** Shows new alerts one at a time, over any screen. */
export function AlertBannerHost() {
  const event = useAlertStore(({ banners }) => banners[0]);
  if (!event) return null;
  return (
    <Portal>
      <AlertBanner key={event.id} event={event} />
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: 480,
    borderWidth: 1,
    borderColor: colors.warning,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    boxShadow: '0 6px 16px #00000040',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingVertical: space.sm,
  },
}));
