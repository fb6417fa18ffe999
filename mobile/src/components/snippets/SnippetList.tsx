import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '../../hooks/playHaptic';
import { useRuntime } from '../../hooks/useRuntime';
import { MIN_TOUCH_SIZE, radius, space, SPRING_CONFIG } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import type { Snippet } from '../../types/snippet';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { SnippetSummary } from './SnippetSummary';

interface Drag {
  sourceIndex: number;
  targetIndex: number;
  distance: number;
}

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
    if (!currentDrag) return { zIndex: 0, transform: [{ translateY: 0 }] };
    const { sourceIndex, targetIndex, distance } = currentDrag;
    if (sourceIndex === index) return { zIndex: 1, transform: [{ translateY: distance }] };
    const isDisplaced =
      index >= Math.min(sourceIndex, targetIndex) && index <= Math.max(sourceIndex, targetIndex);
    const offset = isDisplaced ? Math.sign(sourceIndex - index) * rowPitch.get() : 0;
    return { zIndex: 0, transform: [{ translateY: withSpring(offset, SPRING_CONFIG) }] };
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

/** Sorted snippets, each with a handle that drags it to another position. */
export function SnippetList({
  snippets,
  onEdit,
}: {
  snippets: Snippet[];
  onEdit(snippet: Snippet): void;
}) {
  const drag = useSharedValue<Drag | null>(null);
  return (
    <Column gap="sm">
      {snippets.map((snippet, index) => (
        <SnippetRow
          key={snippet.id}
          snippet={snippet}
          index={index}
          rowCount={snippets.length}
          drag={drag}
          onEdit={onEdit}
        />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  handle: { width: MIN_TOUCH_SIZE + space.xs, alignItems: 'center', justifyContent: 'center' },
}));
