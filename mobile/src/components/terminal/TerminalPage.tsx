import { useEffect, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { TERMINAL_PAGE_HTML } from '../../generated/terminalPage';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetFontSize } from '../../hooks/useSetFontSize';
import { useSetting } from '../../hooks/useStores';
import { useWindowId } from '../../hooks/useWindowId';
import { getTerminalColors } from '../../theme/terminalColors';
import { useTheme } from '../../theme/useTheme';
import type { HtmlViewHandle } from '../../types/htmlView';
import type { HostMessage, PageMessage, TerminalOptions } from '../../types/terminalPage';

/** One load of the page. */
export interface PageHandle {
  postMessage(message: HostMessage): void;
  requestFocus(): void;
}

interface TerminalPageProps {
  accessibilityLabel: string;
  /** Multiplies the user's font size. */
  fontScale?: number;
  /** Called with each newly loaded and configured page, and with null when its process ends. */
  onPageChange(page: PageHandle | null): void;
  onMessage?(message: PageMessage): void;
}

function useTerminalOptions(fontScale: number): TerminalOptions {
  const theme = useTheme();
  const typeface = useSetting('typeface');
  const fontSize = Math.round(useSetting('fontSize') * fontScale);
  const optionAsMeta = useSetting('optionAsMeta');
  const [isScreenReaderEnabled, setIsScreenReaderEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(
      (isEnabled) => isEnabled && setIsScreenReaderEnabled(true),
    );
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      setIsScreenReaderEnabled,
    );
    return () => subscription?.remove();
  }, []);
  return useMemo(
    () => ({
      colors: getTerminalColors(theme),
      typeface,
      fontSize,
      optionAsMeta,
      isScreenReaderEnabled,
    }),
    [theme, typeface, fontSize, optionAsMeta, isScreenReaderEnabled],
  );
}

/** The xterm.js page in the user's appearance. It reloads when the OS ends its process. */
export function TerminalPage({
  accessibilityLabel,
  fontScale = 1,
  onPageChange,
  onMessage,
}: TerminalPageProps) {
  const {
    adapters: { HtmlView, softKeyboard },
    keyboard,
  } = useRuntime();
  const windowId = useWindowId();
  const setFontSize = useSetFontSize();
  const options = useTerminalOptions(fontScale);
  const htmlViewRef = useRef<HtmlViewHandle>(null);
  const pageRef = useRef<PageHandle | null>(null);
  const [terminationCount, setTerminationCount] = useState(0);

  useEffect(() => pageRef.current?.postMessage({ type: 'configure', options }), [options]);

  function handleMessage(text: string) {
    const message: PageMessage = JSON.parse(text);
    if (message.type === 'shortcut')
      return keyboard.dispatchShortcut({
        shortcutId: message.shortcutId,
        windowId,
        source: 'page',
      });
    if (message.type === 'pinch') return setFontSize(message.fontSize / fontScale);
    if (message.type === 'keyboardRequest') return softKeyboard.show();
    if (message.type !== 'ready') return onMessage?.(message);
    pageRef.current = {
      postMessage: (hostMessage) => htmlViewRef.current?.postMessage(JSON.stringify(hostMessage)),
      requestFocus: () => htmlViewRef.current?.requestFocus(),
    };
    pageRef.current.postMessage({ type: 'configure', options });
    onPageChange(pageRef.current);
  }

  function handleTermination() {
    pageRef.current = null;
    onPageChange(null);
    setTerminationCount((count) => count + 1);
  }

  return (
    <HtmlView
      key={terminationCount}
      ref={htmlViewRef}
      html={TERMINAL_PAGE_HTML}
      accessibilityLabel={accessibilityLabel}
      backgroundColor={options.colors.background}
      onMessage={handleMessage}
      onProcessTerminated={handleTermination}
    />
  );
}
