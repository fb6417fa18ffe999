import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { ServerContent } from '../components/sessions/ServerContent';
import { ServerHeader } from '../components/sessions/ServerHeader';
import { Screen } from '../components/ui/Screen';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { useSessionServices } from '../hooks/useSession';
import { useProfile } from '../hooks/useStores';
import { useWindowStateStore } from '../hooks/useWindowState';
import { ServerWorkspace } from './ServerWorkspace';
import type { RootStackParams } from '../types/navigation';
import { ServerTabs } from './ServerTabs';

export function ServerRoute({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParams, 'Server'>) {
  const { profileId } = route.params;
  const profile = useProfile(profileId);
  const isOpen = useSessionServices(profileId)?.session !== undefined;
  const isExpanded = useBreakpoint() === 'expanded';
  const windowStore = useWindowStateStore();
  const isFocused = useIsFocused();

  useEffect(() => {
    windowStore.setState({ profileId });
    return () => windowStore.setState({ profileId: null });
  }, [windowStore, profileId]);
  useEffect(() => {
    // A screen above this one may hold unsaved text, so it is not removed.
    if (!isOpen && isFocused) navigation.popTo('Sessions');
  }, [isOpen, isFocused, navigation]);

  if (!profile || !isOpen) return null;
  if (isExpanded) return <ServerWorkspace profile={profile} routeParams={route.params} />;
  return (
    <Screen key={profileId}>
      <ServerHeader profile={profile} />
      <ServerContent profile={profile}>
        <ServerTabs profileId={profileId} />
      </ServerContent>
    </Screen>
  );
}
