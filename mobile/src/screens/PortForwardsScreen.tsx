import type { ServerToolProps } from '../types/navigation';

export function PortForwardsScreen(_props: ServerToolProps) {
  return null;
}
