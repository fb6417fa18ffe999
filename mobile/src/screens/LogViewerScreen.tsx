import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { LogViewer } from '../components/logs/LogViewer';
import { ChannelWaitBanner } from '../components/sessions/ChannelWaitBanner';
import { ConnectionBanner } from '../components/sessions/ConnectionBanner';
import { SessionEndedView } from '../components/sessions/SessionEndedView';
import { Screen, ScreenHeader } from '../components/ui/Screen';
import { useIsConnected, useSessionServices } from '../hooks/useSession';
import { useProfile } from '../hooks/useStores';
import { getEntryName, getParentPath } from '../services/files/paths';
import { createServerLogReader } from '../services/logs/createLogReader';
import type { RootStackParams } from '../types/navigation';

export function LogViewerScreen({ route }: NativeStackScreenProps<RootStackParams, 'LogViewer'>) {
  const { profileId, source, startAt = 'end' } = route.params;
  const title = route.params.title ?? (source.kind === 'file' ? getEntryName(source.path) : 'Log');
  const serverName = useProfile(profileId)?.name ?? '';
  const services = useSessionServices(profileId);
  const isConnected = useIsConnected(profileId);
  const reader = useMemo(
    () =>
      services &&
      createServerLogReader(
        source,
        services.files.panels.remote.fileSystem,
        services.telemetry.engine,
      ),
    [services, source],
  );

  if (!reader) {
    return (
      <Screen>
        <ScreenHeader title={title} />
        <SessionEndedView message="Connect to the server again to open this log." />
      </Screen>
    );
  }
  return (
    <Screen>
      <LogViewer
        reader={reader}
        title={title}
        location={source.kind === 'file' ? getParentPath(source.path) : serverName}
        startAt={startAt}
        isReachable={isConnected}
        banner={
          <>
            <ConnectionBanner profileId={profileId} />
            <ChannelWaitBanner profileId={profileId} />
          </>
        }
      />
    </Screen>
  );
}
