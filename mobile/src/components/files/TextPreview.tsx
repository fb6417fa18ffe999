import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getEditorLanguage } from '../../services/files/getEditorLanguage';
import { convertToEditor, type TextFile } from '../../services/files/textFiles';
import { splitPlainLines } from '../../services/logs/parseLogText';
import { space } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { StateView } from '../ui/StateView';
import { EditorPage } from './EditorPage';

// Selection works within one Text, so lines are grouped.
const LINES_PER_BLOCK = 40;

function PlainText({ file }: { file: TextFile }) {
  const { bottom } = useSafeAreaInsets();
  const blocks = useMemo(() => {
    const lines = splitPlainLines(file.content);
    return Array.from({ length: Math.ceil(lines.length / LINES_PER_BLOCK) }, (_, index) =>
      lines.slice(index * LINES_PER_BLOCK, (index + 1) * LINES_PER_BLOCK).join('\n'),
    );
  }, [file.content]);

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

export function TextPreview({ path, file }: { path: string; file: TextFile }) {
  const language = getEditorLanguage(path, file.content);
  if (file.content === '') return <StateView icon="file" tone="muted" title="This file is empty" />;
  if (!language) return <PlainText file={file} />;
  return (
    <EditorPage
      key={file.content}
      text={convertToEditor(file.content)}
      language={language}
      isReadOnly
    />
  );
}
