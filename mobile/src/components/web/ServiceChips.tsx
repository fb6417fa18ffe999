import { FlatList, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useSessionState } from '../../hooks/useSession';
import { useListedPorts, useOpenPage } from '../../hooks/useWebServices';
import { getServiceName } from '../../services/discovery/serviceKinds';
import { MIN_TOUCH_SIZE, radius, space } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { getServiceAppearance } from './serviceAppearance';

/** One chip per web service. Hidden while the keyboard or a connection banner needs the room. */
export function ServiceChips({ profileId }: { profileId: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { services } = useListedPorts(profileId);
  const openPage = useOpenPage();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isReachable = useSessionState(
    profileId,
    ({ status, silentSince }) => status === 'connected' && silentSince === null,
  );
  if (services.length === 0 || !isReachable || isKeyboardVisible) return null;

  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      data={services}
      keyExtractor={({ port }) => String(port)}
      windowSize={5}
      renderItem={({ item: { kind, port } }) => {
        const label = kind ? `${getServiceName({ kind, port })} :${port}` : `:${port}`;
        return (
          <Touchable
            label={`Open ${label}`}
            onPress={() => openPage(profileId, { host: null, port })}
            style={styles.target}
          >
            <Row style={styles.chip}>
              <View
                style={[styles.dot, { backgroundColor: colors[getServiceAppearance(kind).tone] }]}
              />
              <AppText variant="caption" isMonospace maxFontSizeMultiplier={1.3}>
                {label}
              </AppText>
            </Row>
          </Touchable>
        );
      }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: space.sm, paddingHorizontal: space.md },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
}));
