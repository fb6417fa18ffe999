import { useEffect, useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import { useWindowDimensions } from 'react-native';

import { EDITOR_PAGE_HTML } from '../../generated/editorPage';
import { useRuntime } from '../../hooks/useRuntime';
import { textVariants } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type {
  EditorCommand,
  EditorHostMessage,
  EditorLanguage,
  EditorPageMessage,
  EditorStatus,
} from '../../types/editorPage';
import type { HtmlViewHandle } from '../../types/htmlView';

export interface EditorHandle {
  runCommand(command: EditorCommand): void;
}

interface EditorPageProps {
  ref?: Ref<EditorHandle>;
  /** Read when the page loads, which it does again after the OS has ended its process. */
  text: string;
  language: EditorLanguage | null;
  isReadOnly: boolean;
  searchText?: string;
  onChange?(text: string): void;
  onStatus?(status: EditorStatus): void;
}

/** The CodeMirror page in the app's theme. */
export function EditorPage({
  ref,
  text,
  language,
  isReadOnly,
  searchText = '',
  onChange,
  onStatus,
}: EditorPageProps) {
  const { HtmlView } = useRuntime().adapters;
  const { colors, isDark } = useTheme();
  const fontSize = textVariants.caption.fontSize * Math.min(useWindowDimensions().fontScale, 2);
  const options = useMemo(
    () => ({ colors, isDark, fontSize, isReadOnly, searchText }),
    [colors, isDark, fontSize, isReadOnly, searchText],
  );
  const htmlViewRef = useRef<HtmlViewHandle>(null);
  const isPageReady = useRef(false);
  const [terminationCount, setTerminationCount] = useState(0);

  function postMessage(message: EditorHostMessage): void {
    if (isPageReady.current) htmlViewRef.current?.postMessage(JSON.stringify(message));
  }
  useImperativeHandle(ref, () => ({
    runCommand: (command) => postMessage({ type: 'command', command }),
  }));
  useEffect(() => postMessage({ type: 'configure', options }), [options]);

  function handleMessage(json: string): void {
    const message: EditorPageMessage = JSON.parse(json);
    if (message.type === 'change') return onChange?.(message.text);
    if (message.type === 'status') return onStatus?.(message.status);
    isPageReady.current = true;
    postMessage({ type: 'open', text, language, options });
  }

  return (
    <HtmlView
      key={terminationCount}
      ref={htmlViewRef}
      html={EDITOR_PAGE_HTML}
      accessibilityLabel={onChange ? 'Editor' : 'File preview'}
      backgroundColor={colors.background}
      onMessage={handleMessage}
      onProcessTerminated={() => {
        isPageReady.current = false;
        setTerminationCount((count) => count + 1);
      }}
    />
  );
}
