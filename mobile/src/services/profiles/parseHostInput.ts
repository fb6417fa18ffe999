import { parseSshCommand, type SshCommand } from '../sshConfig/parseSshCommand';
import { parseDestination, type Destination } from './parseDestination';
import { hostInputSchema } from './profileForm';

function getDestination({ host, portText }: SshCommand): Destination {
  return { host: host.host, port: portText, username: host.username || undefined };
}

/** Reads `user@host:port`, `[::1]:22`, `ssh://user@host:port` or an `ssh` command line. */
export function parseHostInput(text: string): Destination {
  const command = parseSshCommand(text);
  if (command) return getDestination(command);
  const destination = text.trim().replace(/^\$\s+/, '');
  return /\s/.test(destination) ? { host: destination } : parseDestination(destination);
}

/** False for other text on the clipboard, such as a password, which could pass as a host name. */
export function isAddressInput(text: string): boolean {
  const { host, port } = parseHostInput(text);
  const isQualified = parseSshCommand(text) !== null || port !== undefined || /[.:]/.test(host);
  return isQualified && hostInputSchema.safeParse(host).success;
}
