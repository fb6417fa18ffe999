import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TextFile } from '../../services/files/textFiles';
import { splitPlainLines } from '../../services/logs/parseLogText';
import { space } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { StateView } from '../ui/StateView';

// Selection works within one Text, so lines are grouped.
const LINES_PER_BLOCK = 40;

export function TextPreview({ file }: { file: TextFile }) {
  const { bottom } = useSafeAreaInsets();
  const blocks = useMemo(() => {
    const lines = splitPlainLines(file.content);
    return Array.from({ length: Math.ceil(lines.length / LINES_PER_BLOCK) }, (_, index) =>
      lines.slice(index * LINES_PER_BLOCK, (index + 1) * LINES_PER_BLOCK).join('\n'),
    );
  }, [file.content]);

  if (file.content === '') return <StateView icon="file" tone="muted" title="This file is empty" />;
  return (
    <FlashList
      data={blocks}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: space.lg, paddingBottom: bottom + space.lg }}
      renderItem={({ item }) => (
        <AppText variant="caption" isMonospace selectable>
          {item}
        </AppText>
      )}
    />
  );
}
