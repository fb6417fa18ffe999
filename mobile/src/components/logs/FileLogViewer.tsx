import { useMemo, useState, type ReactNode } from 'react';

import { useIsConnected, useSessionServices } from '../../hooks/useSession';
import { getEntryName, getParentPath } from '../../services/files/paths';
import { createFileLogReader, createServerLogReader } from '../../services/logs/createLogReader';
import type { RootStackParams } from '../../types/navigation';
import { IconButton } from '../ui/IconButton';
import { MenuSheet, type MenuItem } from '../ui/MenuSheet';
import { LogViewer } from './LogViewer';

/** Files that are read from their top, unlike a log. */
const DOCUMENT_NAME = /\.(json|ipynb|xml|html|md|py|ya?ml)$/i;

type FileLogViewerProps = RootStackParams['FileViewer'] & {
  menuItems: (MenuItem | false)[];
  banner: ReactNode;
};

/** A text file of either panel that is too large to edit. */
export function FileLogViewer({ profileId, side, path, menuItems, banner }: FileLogViewerProps) {
  const services = useSessionServices(profileId);
  const isConnected = useIsConnected(profileId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const reader = useMemo(() => {
    if (!services) return null;
    const { fileSystem } = services.files.panels[side];
    return side === 'local'
      ? createFileLogReader(fileSystem, path)
      : createServerLogReader({ kind: 'file', path }, fileSystem, services.telemetry.engine);
  }, [services, side, path]);

  if (!reader) return null;
  const location = side === 'local' ? 'This device' : getParentPath(path);
  return (
    <>
      <LogViewer
        banner={banner}
        reader={reader}
        title={getEntryName(path)}
        location={location}
        startAt={DOCUMENT_NAME.test(path) ? 'start' : 'end'}
        isReachable={side === 'local' || isConnected}
        headerActions={
          <IconButton
            icon="more-vertical"
            label="File actions"
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      {isMenuOpen && (
        <MenuSheet
          title={getEntryName(path)}
          subtitle={location}
          items={menuItems}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
