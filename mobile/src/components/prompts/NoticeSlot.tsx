import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsSoftKeyboardVisible } from '../../hooks/useIsHeightCompact';
import { useNoticeSlot } from '../../hooks/useNoticeSlot';
import { useNoticeStore } from '../../hooks/useStores';
import { useIsActiveWindow } from '../../hooks/useWindowState';
import { space } from '../../theme/tokens';
import { NoticeCard } from './NoticeCard';

interface NoticeSlotProps {
  kind: 'screen' | 'content';
  bottomInset?: number;
}

/** Shows the current notice in the layout, unless a slot of a higher priority is mounted. */
export function NoticeSlot({ kind, bottomInset = 0 }: NoticeSlotProps) {
  const isSelected = useNoticeSlot(kind);
  const isActiveWindow = useIsActiveWindow();
  const notice = useNoticeStore((state) => (isSelected && isActiveWindow ? state.notice : null));
  if (!notice) return null;
  return (
    <View style={[styles.slot, { marginBottom: bottomInset }]}>
      <NoticeCard notice={notice} />
    </View>
  );
}

/** Makes room for notices under a route's screen, unless the keyboard would cover them there. */
export function ScreenWithNotices({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const isKeyboardVisible = useIsSoftKeyboardVisible();
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <View style={styles.screen}>{children}</View>
      {isFocused && !isKeyboardVisible && <NoticeSlot kind="screen" bottomInset={bottom} />}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  slot: { padding: space.sm, pointerEvents: 'box-none' },
});
