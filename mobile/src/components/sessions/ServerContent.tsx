import type { ReactNode } from 'react';

import { useSessionState } from '../../hooks/useSession';
import type { ServerProfile } from '../../types/profile';
import { ChannelWaitBanner } from './ChannelWaitBanner';
import { ConnectionBanner } from './ConnectionBanner';
import { ConnectionProgress } from './ConnectionProgress';

/** Shows the progress of the first connection, and `children` from then on. */
export function ServerContent({
  profile,
  children,
}: {
  profile: ServerProfile;
  children: ReactNode;
}) {
  const hasConnected = useSessionState(profile.id, (state) => state.hasConnected);
  if (!hasConnected) return <ConnectionProgress profile={profile} />;
  return (
    <>
      <ConnectionBanner profileId={profile.id} />
      <ChannelWaitBanner profileId={profile.id} />
      {children}
    </>
  );
}
