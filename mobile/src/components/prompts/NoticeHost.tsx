import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playHaptic } from '../../hooks/playHaptic';
import { useRuntime } from '../../hooks/useRuntime';
import { useNoticeStore } from '../../hooks/useStores';
import { radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';

const NOTICE_ICONS = { info: 'info', success: 'check-circle', error: 'alert-circle' } as const;
const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
// Under the screen header, where neither the keyboard nor the key bar covers it.
const HEADER_CLEARANCE = 56;

export function NoticeHost() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { notices } = useRuntime();
  const notice = useNoticeStore((state) => state.notice);

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    if (notice.tone === 'success') playHaptic('success');
    const hasLongDuration = notice.tone === 'error' || notice.action !== undefined;
    const timer = setTimeout(
      notices.dismissNotice,
      hasLongDuration ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [notice, notices]);

  if (!notice) return null;
  const { text, tone = 'info', action } = notice;
  return (
    <Portal>
      <View style={[styles.container, { top: top + HEADER_CLEARANCE }]}>
        <Row role="status" style={styles.notice}>
          <Icon name={NOTICE_ICONS[tone]} size={18} tone={tone} />
          <AppText variant="caption" style={styles.text}>
            {text}
          </AppText>
          {action && (
            <Button
              variant="plain"
              label={action.label}
              onPress={() => {
                notices.dismissNotice();
                action.onPress();
              }}
            />
          )}
          <IconButton
            icon="x"
            label="Dismiss notice"
            size={16}
            tone="muted"
            onPress={notices.dismissNotice}
          />
        </Row>
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  notice: {
    width: '100%',
    maxWidth: 480,
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    boxShadow: '0 6px 16px #00000040',
  },
  text: { flex: 1, paddingVertical: space.sm },
}));
