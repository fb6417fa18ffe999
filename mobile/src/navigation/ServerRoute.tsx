import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { SinceLastVisitCard } from '../components/monitor/SinceLastVisitCard';
import { ConnectionBanner } from '../components/sessions/ConnectionBanner';
import { ConnectionProgress } from '../components/sessions/ConnectionProgress';
import { ServerHeader } from '../components/sessions/ServerHeader';
import { Screen } from '../components/ui/Screen';
import { useProfile } from '../hooks/useRecord';
import { useRuntime } from '../hooks/useRuntime';
import { useScoped, useSessionState } from '../hooks/useSession';
import type { RootStackParams } from '../types/navigation';
import { ServerTabs } from './ServerTabs';

export function ServerRoute({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParams, 'Server'>) {
  const { profileId } = route.params;
  const profile = useProfile(profileId);
  const isOpen = useScoped(useRuntime().sessions.store, profileId) !== undefined;
  const hasConnected = useSessionState(profileId, (state) => state.hasConnected);

  useEffect(() => {
    if (!isOpen) navigation.popTo('Sessions');
  }, [isOpen, navigation]);

  if (!profile || !isOpen) return null;
  return (
    <Screen key={profileId}>
      <ServerHeader profile={profile} />
      {hasConnected ? (
        <>
          <ConnectionBanner profileId={profileId} />
          <SinceLastVisitCard profileId={profileId} />
          <ServerTabs profileId={profileId} />
        </>
      ) : (
        <ConnectionProgress profile={profile} />
      )}
    </Screen>
  );
}
