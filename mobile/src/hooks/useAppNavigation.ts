import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';

import type { RootStackParams, ServerTool } from '../types/navigation';
import { useRuntime } from './useRuntime';

export function useAppNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation<NativeStackNavigationProp<RootStackParams>>();
}

/** Returns a function that connects to a server if needed and shows one of its tools. */
export function useOpenServer(): (profileId: string, tool?: ServerTool) => void {
  const navigation = useAppNavigation();
  const { sessions } = useRuntime();
  return useCallback(
    (profileId, tool) => {
      void sessions.openSession(profileId).connect();
      navigation.navigate('Server', { profileId, screen: tool }, { pop: true });
    },
    [navigation, sessions],
  );
}
