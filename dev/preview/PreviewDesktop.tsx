import { useEffect, type CSSProperties } from 'react';
import { useStore } from 'zustand';

import { App } from '../../mobile/src/App';
import { ExternalDisplayApp } from '../../mobile/src/ExternalDisplayApp';
import { MAIN_WINDOW_ID } from '../../mobile/src/hooks/useWindowId';
import type { PlatformAdapters } from '../../mobile/src/types/adapters';
import { desktopStore, reportWindowEvent } from './createSystemStandIns';

/** A click in a terminal's iframe reaches this document only as a change of its active element. */
function focusWindowOfActiveElement(): void {
  const windowId = document.activeElement?.closest<HTMLElement>('[data-window]')?.dataset.window;
  if (windowId) reportWindowEvent({ windowId, type: 'focused' });
}

/** Stands in for the operating system: windows side by side, and an external display above them. */
export function PreviewDesktop({ adapters }: { adapters: PlatformAdapters }) {
  const { windowIds, hasExternalDisplay, softKeyboardHeight } = useStore(desktopStore);
  useEffect(() => {
    const handleMessage = ({ data }: MessageEvent) => {
      if (data === '{"type":"touched"}') setTimeout(focusWindowOfActiveElement);
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <div style={{ ...styles.column, gap: 8, background: 'black' }}>
      {hasExternalDisplay && (
        <section aria-label="External display" style={styles.display}>
          <ExternalDisplayApp adapters={adapters} />
        </section>
      )}
      <div style={{ ...styles.windows, borderBottom: `${softKeyboardHeight}px solid #2b2d31` }}>
        {windowIds.map((windowId, index) => (
          <section
            key={windowId}
            aria-label={`Window ${index + 1}`}
            data-window={windowId}
            style={styles.column}
            onPointerDownCapture={() => reportWindowEvent({ windowId, type: 'focused' })}
          >
            {windowId !== MAIN_WINDOW_ID && (
              <button
                style={styles.closeButton}
                onClick={() => reportWindowEvent({ windowId, type: 'closed' })}
              >
                Close window
              </button>
            )}
            <App adapters={adapters} windowId={windowId} />
          </section>
        ))}
      </div>
    </div>
  );
}

const styles = {
  column: { display: 'flex', flex: 1, flexDirection: 'column', minWidth: 0, minHeight: 0 },
  windows: { display: 'flex', flex: 1, gap: 8, minHeight: 0 },
  display: {
    display: 'flex',
    alignSelf: 'center',
    width: 'min(100vw, 96vh)',
    aspectRatio: '16 / 9',
    minHeight: 0,
  },
  closeButton: { padding: 4, border: 0, color: 'white', background: '#334155' },
} satisfies Record<string, CSSProperties>;
