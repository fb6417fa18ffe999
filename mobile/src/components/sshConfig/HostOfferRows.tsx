import type { ConfigHost } from '../../services/sshConfig/HostResolver';
import type { HostOffers } from '../../services/sshConfig/planImport';
import { AgentKeyRows } from '../keys/AgentKeyRows';
import { SwitchRow } from '../ui/ListRow';

interface HostOfferRowsProps {
  host: ConfigHost;
  offers: HostOffers;
  onChange(offers: HostOffers): void;
}

export function RemoteCommandRow({ host, offers, onChange }: HostOfferRowsProps) {
  if (host.remoteCommand === null) return null;
  return (
    <SwitchRow
      icon="terminal"
      title="Run on connecting"
      subtitle={host.remoteCommand}
      isSubtitleMonospace
      value={offers.runsRemoteCommand ?? false}
      onChange={(runsRemoteCommand) => onChange({ ...offers, runsRemoteCommand })}
    />
  );
}

/** The settings that act on the user's behalf, and so are imported only when turned on here. */
export function HostOfferRows({ host, offers, onChange }: HostOfferRowsProps) {
  return (
    <>
      <RemoteCommandRow host={host} offers={offers} onChange={onChange} />
      {host.forwardsAgent && (
        // The list recycles its rows, and this one has state.
        <AgentKeyRows
          key={host.alias}
          keyIds={offers.agentKeyIds ?? []}
          onChange={(agentKeyIds) => onChange({ ...offers, agentKeyIds })}
        />
      )}
    </>
  );
}
