import { useStore } from 'zustand';

import { useSessionServices } from '../../hooks/useSession';
import type { ServerTerminals } from '../../services/terminal/ServerTerminals';
import { Chip } from '../ui/Chip';

function PaneCountChip({ server }: { server: ServerTerminals }) {
  const paneCount = useStore(server.store, ({ shells }) => shells.length);
  const needsAttention = useStore(server.store, ({ attentionCount }) => attentionCount > 0);
  if (needsAttention) return <Chip icon="bell" tone="warning" label="Terminal needs you" />;
  return paneCount > 0 ? <Chip icon="terminal" label={`${paneCount} open`} /> : null;
}

export function OpenPanesChip({ profileId }: { profileId: string }) {
  const server = useSessionServices(profileId)?.terminals;
  return server ? <PaneCountChip server={server} /> : null;
}
