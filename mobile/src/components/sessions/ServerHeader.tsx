import { useState, type ReactNode } from 'react';

import { useSessionProfile } from '../../hooks/useSessionProfile';
import { useSystemLabel } from '../../hooks/useSystemLabel';
import { formatLogin } from '../../services/profiles/formatAddress';
import type { ServerProfile } from '../../types/profile';
import { AlertBell } from '../alerts/AlertBell';
import { RouteChangeBanner } from '../sync/RouteChangeBanner';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/Screen';
import { ServerMenu } from './ServerMenu';
import { StatusPill } from './StatusPill';

export function ServerHeader({
  profile,
  leading,
  hasAlertBell = true,
}: {
  profile: ServerProfile;
  leading?: ReactNode;
  hasAlertBell?: boolean;
}) {
  const systemLabel = useSystemLabel(profile.id);
  const sessionProfile = useSessionProfile(profile);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <ScreenHeader
        title={profile.name}
        subtitle={systemLabel ?? formatLogin(sessionProfile)}
        leading={leading}
      >
        <StatusPill profileId={profile.id} />
        {hasAlertBell && <AlertBell profileId={profile.id} />}
        <IconButton
          icon="more-vertical"
          label="Server actions"
          onPress={() => setIsMenuOpen(true)}
        />
        {isMenuOpen && <ServerMenu profile={profile} onDismiss={() => setIsMenuOpen(false)} />}
      </ScreenHeader>
      <RouteChangeBanner profile={profile} />
    </>
  );
}
