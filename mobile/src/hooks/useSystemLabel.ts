/** The distribution and kernel of a server, such as "Ubuntu 24.04 · 6.8.0-51". */
export function useSystemLabel(_profileId: string): string | undefined {
  return undefined;
}
