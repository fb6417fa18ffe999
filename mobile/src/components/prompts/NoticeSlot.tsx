import { StyleSheet, View } from 'react-native';

import { useNoticeSlot, type NoticeSlotKind } from '../../hooks/useNoticeSlot';
import { useNoticeStore } from '../../hooks/useStores';
import { useIsActiveWindow } from '../../hooks/useWindowState';
import { space } from '../../theme/tokens';
import { NoticeCard } from './NoticeCard';

interface NoticeSlotProps {
  kind: NoticeSlotKind;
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

const styles = StyleSheet.create({
  slot: { alignSelf: 'stretch', padding: space.sm, pointerEvents: 'box-none' },
});
