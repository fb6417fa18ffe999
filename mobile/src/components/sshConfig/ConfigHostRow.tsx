import { StyleSheet } from 'react-native';

import type { ImportEntry } from '../../hooks/useConfigImport';
import { formatCount } from '../../services/formatValues';
import { formatHostAndPort, formatLogin } from '../../services/profiles/formatAddress';
import { getKeyName } from '../../services/sshConfig/identityFiles';
import { getHops } from '../../services/sshConfig/planImport';
import { space } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

export function ConfigHostRow({ entry, onToggle }: { entry: ImportEntry; onToggle(): void }) {
  const { host, isSelected, duplicateNote, key } = entry;
  const isSelectable = host.failure === null && duplicateNote === null;
  const jumpAliases = host.jumpHost ? getHops(host.jumpHost).map(({ alias }) => alias) : [];
  const [identityFile] = host.identityFiles;
  const forwardCount = host.forwards.length;
  const note = host.failure ?? duplicateNote ?? host.warning;
  const checkIcon = isSelected ? 'check-square' : 'square';
  const statusIcon = host.failure ? 'slash' : 'check';

  const content = (
    <Row gap="md" style={styles.row}>
      <Icon name={isSelectable ? checkIcon : statusIcon} tone={isSelected ? 'primary' : 'muted'} />
      <Column isFlexible gap="xs">
        <AppText isBold numberOfLines={1}>
          {host.alias}
        </AppText>
        {host.failure === null && (
          <AppText variant="caption" tone="muted" isMonospace numberOfLines={1}>
            {host.username ? formatLogin(host) : formatHostAndPort(host)}
          </AppText>
        )}
        {isSelectable &&
          (jumpAliases.length > 0 || identityFile !== undefined || forwardCount > 0) && (
            <Row isWrapping gap="xs">
              {jumpAliases.length > 0 && (
                <Chip icon="corner-down-right" label={`via ${jumpAliases.join(', ')}`} />
              )}
              {forwardCount > 0 && (
                <Chip icon="share-2" label={formatCount(forwardCount, 'forward')} />
              )}
              {key && <Chip icon="key" label={key.name} />}
              {!key && identityFile !== undefined && (
                <Chip icon="key" tone="warning" label={`${getKeyName(identityFile)} missing`} />
              )}
            </Row>
          )}
        {note !== null && (
          <AppText variant="caption" tone={note === duplicateNote ? 'muted' : 'warning'}>
            {note}
          </AppText>
        )}
      </Column>
    </Row>
  );
  if (!isSelectable) return content;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={host.alias}
      accessibilityHint={note ?? undefined}
      onPress={() => onToggle()}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', padding: space.md + 2 },
});
