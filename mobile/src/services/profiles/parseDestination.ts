export interface Destination {
  host: string;
  port?: string;
  username?: string;
}

/** Reads `user@host:port`, `[::1]:22` or `ssh://user@host:port`. */
export function parseDestination(text: string): Destination {
  const destination = text.replace(/^ssh:\/\/(.*?)\/?$/, '$1');
  const separatorIndex = destination.lastIndexOf('@');
  const username = separatorIndex > 0 ? destination.slice(0, separatorIndex) : undefined;
  const address = destination.slice(separatorIndex + 1);
  const match = /^\[(.+)\](?::(\d+))?$/.exec(address) ?? /^([^:]+):(\d+)$/.exec(address);
  return { host: match?.[1] ?? address, port: match?.[2], username };
}
