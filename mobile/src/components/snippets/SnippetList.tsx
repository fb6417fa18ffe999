import { createContext, useContext } from 'react';
import { FlatList, View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '../../hooks/playHaptic';
import { useRuntime } from '../../hooks/useRuntime';
import {
  CONTENT_COLUMN_STYLE,
  MIN_TOUCH_SIZE,
  radius,
  space,
  SPRING_CONFIG,
} from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import type { Snippet } from '../../types/snippet';
import { Icon } from '../ui/Icon';
import { SectionNote } from '../ui/ListSection';
import { SnippetSummary } from './SnippetSummary';

interface Drag {
  sourceIndex: number;
  targetIndex: number;
  distance: number;
}

const DragContext = createContext<SharedValue<Drag | null> | null>(null);

interface SnippetRowProps {
  snippet: Snippet;
  index: number;
  rowCount: number;
  drag: SharedValue<Drag | null>;
  onEdit(snippet: Snippet): void;
}

function SnippetRow({ snippet, index, rowCount, drag, onEdit }: SnippetRowProps) {
  const styles = useStyles();
  const { snippets, notices } = useRuntime();
  const rowPitch = useSharedValue(1);

  function moveSnippet(targetIndex: number) {
    playHaptic('key');
    snippets
      .moveSnippet(snippet.id, targetIndex)
      .catch(notices.showError)
      .finally(() => drag.set(null));
  }

  const dragGesture = usePanGesture({
    // Activates before the enclosing scroll view does.
    minDistance: 1,
    onUpdate: ({ translationY }) => {
      'worklet';
      const targetIndex = Math.min(
        rowCount - 1,
        Math.max(0, index + Math.round(translationY / rowPitch.get())),
      );
      drag.set({ sourceIndex: index, targetIndex, distance: translationY });
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(moveSnippet, drag.get()?.targetIndex ?? index);
    },
  });

  const dragStyle = useAnimatedStyle(() => {
    const currentDrag = drag.get();
    if (!currentDrag) return { transform: [{ translateY: 0 }] };
    const { sourceIndex, targetIndex, distance } = currentDrag;
    if (sourceIndex === index) return { transform: [{ translateY: distance }] };
    const isDisplaced =
      index >= Math.min(sourceIndex, targetIndex) && index <= Math.max(sourceIndex, targetIndex);
    const offset = isDisplaced ? Math.sign(sourceIndex - index) * rowPitch.get() : 0;
    return { transform: [{ translateY: withSpring(offset, SPRING_CONFIG) }] };
  });

  return (
    <Animated.View
      style={[styles.row, dragStyle]}
      onLayout={({ nativeEvent }) => rowPitch.set(nativeEvent.layout.height + space.sm)}
    >
      <SnippetSummary
        snippet={snippet}
        label={`Edit ${snippet.title}`}
        onPress={() => onEdit(snippet)}
      />
      <GestureDetector gesture={dragGesture}>
        <View
          accessible
          role="slider"
          aria-label={`Reorder ${snippet.title}`}
          aria-valuetext={`Position ${index + 1} of ${rowCount}`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            moveSnippet(nativeEvent.actionName === 'increment' ? index - 1 : index + 1)
          }
          style={styles.handle}
        >
          <Icon name="menu" size={18} tone="muted" />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

/** Raises the dragged row above its neighbours, which only the list's own cell can do. */
function SnippetCell({
  index,
  style,
  onLayout,
  children,
}: Pick<ViewProps, 'style' | 'onLayout' | 'children'> & { index: number }) {
  const drag = useContext(DragContext);
  const orderStyle = useAnimatedStyle(() => ({
    zIndex: drag?.get()?.sourceIndex === index ? 1 : 0,
  }));
  return (
    <Animated.View onLayout={onLayout} style={[style, orderStyle]}>
      {children}
    </Animated.View>
  );
}

interface SnippetListProps {
  snippets: Snippet[];
  bottomPadding: number;
  onEdit(snippet: Snippet): void;
}

/** Sorted snippets, each with a handle that drags it to another position. */
export function SnippetList({ snippets, bottomPadding, onEdit }: SnippetListProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const drag = useSharedValue<Drag | null>(null);
  return (
    <DragContext value={drag}>
      <FlatList
        data={snippets}
        keyExtractor={({ id }) => id}
        windowSize={5}
        removeClippedSubviews={false}
        CellRendererComponent={SnippetCell}
        renderItem={({ item, index }) => (
          <SnippetRow
            snippet={item}
            index={index}
            rowCount={snippets.length}
            drag={drag}
            onEdit={onEdit}
          />
        )}
        ListFooterComponent={
          <SectionNote>Drag a handle to change the order in the terminal.</SectionNote>
        }
        contentContainerStyle={[styles.content, { paddingBottom: bottom + bottomPadding }]}
      />
    </DragContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    ...CONTENT_COLUMN_STYLE,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
  row: {
    marginBottom: space.sm,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  handle: { width: MIN_TOUCH_SIZE + space.xs, alignItems: 'center', justifyContent: 'center' },
}));
