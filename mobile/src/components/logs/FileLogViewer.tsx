import { useMemo, type ReactNode } from 'react';

import { useIsConnected, useSessionServices } from '../../hooks/useSession';
import { getEntryName, getParentPath } from '../../services/files/paths';
import { createFileLogReader, createServerLogReader } from '../../services/logs/createLogReader';
import type { RootStackParams } from '../../types/navigation';
import { LogViewer } from './LogViewer';

/** Files that are read from their top, unlike a log. */
const DOCUMENT_NAME = /\.(json|ipynb|xml|html|md|py|ya?ml)$/i;

type FileLogViewerProps = RootStackParams['FileViewer'] & {
  headerActions: ReactNode;
  banner: ReactNode;
};

/** A text file of either panel that is too large to edit. */
export function FileLogViewer({ profileId, side, path, ...viewerProps }: FileLogViewerProps) {
  const services = useSessionServices(profileId);
  const isConnected = useIsConnected(profileId);
  const reader = useMemo(() => {
    if (!services) return null;
    const { fileSystem } = services.files.panels[side];
    return side === 'local'
      ? createFileLogReader(fileSystem, path)
      : createServerLogReader({ kind: 'file', path }, fileSystem, services.telemetry.engine);
  }, [services, side, path]);

  if (!reader) return null;
  return (
    <LogViewer
      {...viewerProps}
      reader={reader}
      title={getEntryName(path)}
      location={side === 'local' ? 'This device' : getParentPath(path)}
      startAt={DOCUMENT_NAME.test(path) ? 'start' : 'end'}
      isReachable={side === 'local' || isConnected}
    />
  );
}
