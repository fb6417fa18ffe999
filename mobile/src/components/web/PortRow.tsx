import { StyleSheet, View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import type { ListedPort } from '../../hooks/useWebServices';
import { getServiceName } from '../../services/discovery/serviceKinds';
import { formatAge } from '../../services/formatValues';
import { applyOpacity, radius, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { getServiceAppearance } from './serviceAppearance';

interface PortRowProps {
  entry: ListedPort;
  /** False where the server's ports cannot be read, so that a missing listener means nothing. */
  isScanned: boolean;
  onOpen(): void;
  onPinChange(isPinned: boolean): void;
}

function StartTime({ firstSeen }: { firstSeen: number }) {
  const now = useNow(30_000);
  return <Chip icon="clock" label={formatAge(firstSeen, Math.max(now, firstSeen))} />;
}

export function PortRow({ entry, isScanned, onOpen, onPinChange }: PortRowProps) {
  const { colors } = useTheme();
  const { port, kind, isPinned, listener } = entry;
  const { icon, tone } = getServiceAppearance(kind);
  const name = getServiceName(entry);
  const missingText = isScanned ? 'Not running' : 'Pinned';
  // A command line can hold a token, so only the program's name is shown.
  const program = listener ? (listener.program?.split(' ')[0] ?? 'Another user') : missingText;

  return (
    <View style={styles.row}>
      <Touchable
        label={kind ? `${name}, port ${port}` : name}
        onPress={() => onOpen()}
        style={styles.target}
      >
        <View style={[styles.iconFrame, { backgroundColor: applyOpacity(colors[tone], 0.14) }]}>
          <Icon name={icon} tone={tone} />
        </View>
        <Column isFlexible gap="xs">
          <Column>
            <AppText variant={kind ? 'heading' : 'body'} isBold numberOfLines={1}>
              {name}
            </AppText>
            <AppText variant="caption" tone="muted" isMonospace numberOfLines={1}>
              {kind ? `:${port} · ${program}` : program}
            </AppText>
          </Column>
          {listener && (listener.container !== null || listener.firstSeen !== null) && (
            <Row gap="xs" isWrapping>
              {listener.container !== null && <Chip icon="box" label={listener.container} />}
              {listener.firstSeen !== null && <StartTime firstSeen={listener.firstSeen} />}
            </Row>
          )}
        </Column>
      </Touchable>
      <IconButton
        icon="bookmark"
        label={`${isPinned ? 'Unpin' : 'Pin'} port ${port}`}
        tone="muted"
        isSelected={isPinned}
        onPress={() => onPinChange(!isPinned)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  target: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  iconFrame: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
});
