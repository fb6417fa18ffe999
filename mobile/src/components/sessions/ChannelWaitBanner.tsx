import { useSessionState } from '../../hooks/useSession';
import { Banner } from '../ui/Banner';

/** Shown while an action of the user waits for one of the connection's session channels. */
export function ChannelWaitBanner({ profileId }: { profileId: string }) {
  const isWaiting = useSessionState(profileId, (state) => state.isWaitingForChannel);
  if (!isWaiting) return null;

  return (
    <Banner
      icon="clock"
      title="Waiting for a free session"
      message="This server allows no more at once. Close a pane."
    />
  );
}
