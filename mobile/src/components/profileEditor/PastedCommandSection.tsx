import { useWatch } from 'react-hook-form';

import type { PastedCommand } from '../../hooks/usePastedCommand';
import { FORWARD_KIND_LABELS } from '../../services/forwards/describeForward';
import { formatHostAndPort, formatLogin } from '../../services/profiles/formatAddress';
import type { ProfileFormInput } from '../../services/profiles/profileForm';
import { getHops } from '../../services/sshConfig/planImport';
import type { ForwardFields } from '../../types/portForward';
import { CertificateFileSection } from '../sshConfig/CertificateFileSection';
import { ConfigWarnings } from '../sshConfig/ConfigWarnings';
import { RemoteCommandRow } from '../sshConfig/HostOfferRows';
import { Callout } from '../ui/Callout';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';

function formatForward(forward: ForwardFields): string {
  if (forward.kind === 'socks') return String(forward.bindPort);
  return `${forward.bindPort} → ${formatHostAndPort({ host: forward.targetHost, port: forward.targetPort })}`;
}

/** What a pasted `ssh` command holds beyond the fields of the form. */
export function PastedCommandSection({ pasted }: { pasted: PastedCommand }) {
  const [username, keyId] = useWatch<ProfileFormInput, ['username', 'keyId']>({
    name: ['username', 'keyId'],
  });
  if (!pasted.command) return null;
  const { host, warnings } = pasted.command;
  const jumpHosts = host.jumpHost ? getHops(host.jumpHost) : [];
  const [identityFile] = host.identityFiles;
  const hasExtras =
    jumpHosts.length + host.forwards.length > 0 ||
    host.remoteCommand !== null ||
    host.failure !== null;

  return (
    <>
      {host.failure !== null && (
        <Callout tone="error" title="This command cannot be used" message={host.failure} />
      )}
      {hasExtras && (
        <ListSection
          title="From the command"
          footer="Saved with this server. Forwards start when you turn them on."
        >
          {jumpHosts.map((hop, index) => (
            <ListRow
              key={index}
              icon="corner-down-right"
              title="Jump host"
              subtitle={formatLogin({ ...hop, username: hop.username || username })}
              isSubtitleMonospace
            />
          ))}
          {host.forwards.map((forward) => (
            <ListRow
              key={JSON.stringify(forward)}
              icon="share-2"
              title={`${FORWARD_KIND_LABELS[forward.kind]} forward`}
              subtitle={formatForward(forward)}
              isSubtitleMonospace
            />
          ))}
          {host.remoteCommand !== null && (
            <RemoteCommandRow host={host} offers={pasted.offers} onChange={pasted.setOffers} />
          )}
          <ListRow
            icon="x"
            title="Use only the address"
            accessory={null}
            onPress={pasted.discardCommand}
          />
        </ListSection>
      )}
      {identityFile !== undefined && keyId === null && (
        <Callout
          tone="warning"
          icon="key"
          message={`The command signs in with ${identityFile}. Import that key below, or choose another.`}
        />
      )}
      <CertificateFileSection
        keyIds={new Map(host.certificateFiles.map((path) => [path, keyId ?? undefined]))}
      />
      <ConfigWarnings warnings={warnings} />
    </>
  );
}
