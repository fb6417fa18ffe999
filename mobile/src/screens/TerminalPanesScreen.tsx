import type { ServerToolProps } from '../types/navigation';

export function TerminalPanesScreen(_props: ServerToolProps) {
  return null;
}
