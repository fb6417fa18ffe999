import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { useScoped } from '../../hooks/useSession';
import type { ServerTerminals } from '../../services/terminal/ServerTerminals';
import { Chip } from '../ui/Chip';

function PaneCountChip({ server }: { server: ServerTerminals }) {
  const paneCount = useStore(server.store, ({ shells }) => shells.length);
  return paneCount > 0 ? <Chip icon="terminal" label={`${paneCount} open`} /> : null;
}

export function OpenPanesChip({ profileId }: { profileId: string }) {
  const server = useScoped(useRuntime().terminals.scope, profileId);
  return server ? <PaneCountChip server={server} /> : null;
}
