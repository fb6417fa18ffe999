import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { useSessionServices } from '../hooks/useSession';
import { useProfile } from '../hooks/useStores';
import { useWindowStateStore } from '../hooks/useWindowState';
import { ServerWorkspace } from './ServerWorkspace';
import type { RootStackParams } from '../types/navigation';

export function ServerRoute({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParams, 'Server'>) {
  const { profileId } = route.params;
  const profile = useProfile(profileId);
  const isOpen = useSessionServices(profileId)?.session !== undefined;
  const windowStore = useWindowStateStore();
  const isFocused = useIsFocused();

  useEffect(() => {
    windowStore.setState({ profileId });
    return () => windowStore.setState({ profileId: null, tool: 'Terminal' });
  }, [windowStore, profileId]);
  useEffect(() => {
    // A screen above this one may hold unsaved text, so it is not removed.
    if (!isOpen && isFocused) navigation.popTo('Sessions');
  }, [isOpen, isFocused, navigation]);

  if (!profile || !isOpen) return null;
  return <ServerWorkspace profile={profile} routeParams={route.params} />;
}
