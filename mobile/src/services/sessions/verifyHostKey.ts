import { CodedError } from '../../types/errors';
import type { ServerProfile } from '../../types/profile';
import type { HostKey } from '../../types/ssh';
import type { HostAddress } from '../../types/trustedHost';
import { formatHostAndPort } from '../profiles/formatAddress';
import type { ConnectionDependencies, Interaction } from './connectionTypes';

/** The jump chain is part of the address because private addresses repeat between networks. */
export function getHostAddress(hop: ServerProfile, jumpHosts: ServerProfile[]): HostAddress {
  return {
    host: hop.host.toLowerCase(),
    port: hop.port,
    jumpChain: jumpHosts.map((jumpHost) => formatHostAndPort(jumpHost).toLowerCase()),
  };
}

/** Resolves when `presentedKey` is trusted, after asking the user if it is new or has changed. */
export async function verifyHostKey(
  { trustedHosts, prompter }: ConnectionDependencies,
  serverName: string,
  address: HostAddress,
  presentedKey: HostKey,
  interaction: Interaction,
): Promise<void> {
  const trustedKey = trustedHosts.findTrustedHost(address) ?? null;
  if (trustedKey?.fingerprint === presentedKey.fingerprint) return;

  interaction.requireUser({
    isRequiredOnReconnect: false,
    unattendedCode: trustedKey ? 'hostKeyMismatch' : 'interactionRequired',
  });
  const request = { serverName, address: formatHostAndPort(address), presentedKey, trustedKey };
  if (!(await prompter.requestHostKeyTrust(request, interaction.signal))) {
    throw new CodedError(
      trustedKey ? 'hostKeyMismatch' : 'cancelled',
      `Host key is not trusted: fingerprint=${presentedKey.fingerprint}`,
    );
  }
  await trustedHosts.trustHostKey(address, presentedKey);
}
