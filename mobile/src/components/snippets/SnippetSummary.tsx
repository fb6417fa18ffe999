import { StyleSheet } from 'react-native';

import { useProfile } from '../../hooks/useStores';
import { space } from '../../theme/tokens';
import { GLOBAL_SCOPE, type Snippet } from '../../types/snippet';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

export function useScopeLabel(scope: string): string {
  const profile = useProfile(scope);
  return scope === GLOBAL_SCOPE ? 'All servers' : (profile?.name ?? 'Removed server');
}

interface SnippetSummaryProps {
  snippet: Snippet;
  label: string;
  onPress(): void;
}

/** Two lines, so that every row of a list has the same height. */
export function SnippetSummary({
  snippet: { title, command, scope },
  label,
  onPress,
}: SnippetSummaryProps) {
  const scopeLabel = useScopeLabel(scope);
  return (
    <Touchable
      label={label}
      accessibilityHint={`${scopeLabel}: ${command}`}
      onPress={onPress}
      style={styles.summary}
    >
      <Row>
        <AppText isBold numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <AppText
          variant="micro"
          tone={scope === GLOBAL_SCOPE ? 'muted' : 'primary'}
          numberOfLines={1}
          style={styles.scope}
        >
          {scopeLabel}
        </AppText>
      </Row>
      <AppText variant="caption" tone="muted" isMonospace numberOfLines={1}>
        {command.replaceAll('\n', ' ↵ ')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    minWidth: 0,
    gap: 2,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.md,
  },
  title: { flex: 1 },
  scope: { maxWidth: '40%' },
});
