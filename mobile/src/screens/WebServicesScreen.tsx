import type { ServerToolProps } from '../types/navigation';

export function WebServicesScreen(_props: ServerToolProps) {
  return null;
}
