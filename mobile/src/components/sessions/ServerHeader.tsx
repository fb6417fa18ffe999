import { useState, type ReactNode } from 'react';

import { useIsHeightCompact } from '../../hooks/useIsHeightCompact';
import { useSessionProfile } from '../../hooks/useSessionProfile';
import { useSystemLabel } from '../../hooks/useSystemLabel';
import { useFocusedPane } from '../../hooks/useTerminals';
import { formatLogin } from '../../services/profiles/formatAddress';
import type { ServerProfile } from '../../types/profile';
import { AlertBell } from '../alerts/AlertBell';
import { RouteChangeBanner } from '../sync/RouteChangeBanner';
import { CompactTerminalHeader } from '../terminal/CompactTerminalHeader';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/Screen';
import { ServerMenu } from './ServerMenu';
import { StatusPill } from './StatusPill';

interface ServerHeaderProps {
  profile: ServerProfile;
  leading?: ReactNode;
  hasAlertBell: boolean;
  /** Where height is scarce, the header then also stands in for the focused pane's. */
  isAboveTerminal: boolean;
}

export function ServerHeader({
  profile,
  leading,
  hasAlertBell,
  isAboveTerminal,
}: ServerHeaderProps) {
  const systemLabel = useSystemLabel(profile.id);
  const sessionProfile = useSessionProfile(profile);
  const focused = useFocusedPane(profile.id);
  const isCompact = useIsHeightCompact() && isAboveTerminal;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const statusPill = <StatusPill profileId={profile.id} />;
  const menuButton = (
    <IconButton icon="more-vertical" label="Server actions" onPress={() => setIsMenuOpen(true)} />
  );
  return (
    <>
      {isCompact && focused ? (
        <CompactTerminalHeader
          {...focused}
          serverName={profile.name}
          leading={leading}
          statusPill={statusPill}
          menuButton={menuButton}
        />
      ) : (
        <ScreenHeader
          title={profile.name}
          subtitle={systemLabel ?? formatLogin(sessionProfile)}
          leading={leading}
        >
          {statusPill}
          {hasAlertBell && <AlertBell profileId={profile.id} />}
          {menuButton}
        </ScreenHeader>
      )}
      {isMenuOpen && <ServerMenu profile={profile} onDismiss={() => setIsMenuOpen(false)} />}
      <RouteChangeBanner profile={profile} />
    </>
  );
}
