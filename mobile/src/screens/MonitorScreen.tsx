import type { ServerToolProps } from '../types/navigation';

export function MonitorScreen(_props: ServerToolProps) {
  return null;
}
