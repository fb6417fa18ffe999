import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playHaptic } from '../../hooks/playHaptic';
import { useIsNoticeFloating } from '../../hooks/useNoticeSlot';
import { useRuntime } from '../../hooks/useRuntime';
import { useNoticeStore } from '../../hooks/useStores';
import { space } from '../../theme/tokens';
import { NoticeCard } from './NoticeCard';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
// Under the screen header, where neither the keyboard nor the key bar covers it.
const HEADER_CLEARANCE = 56;

/** Times and announces each notice, and shows it when no `NoticeSlot` does. */
export function NoticeHost() {
  const isFloating = useIsNoticeFloating();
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

  if (!notice || !isFloating) return null;
  return (
    <Portal>
      <View style={[styles.container, { top: top + HEADER_CLEARANCE }]}>
        <NoticeCard notice={notice} />
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: space.md, right: space.md, pointerEvents: 'box-none' },
});
