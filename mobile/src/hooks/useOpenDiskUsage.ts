import { useAppNavigation } from './useAppNavigation';

/** Returns a function that shows "What uses space" for an absolute path on a server. */
export function useOpenDiskUsage(): (profileId: string, path: string) => void {
  const navigation = useAppNavigation();
  return (profileId, path) => navigation.navigate('DiskUsage', { profileId, path });
}
