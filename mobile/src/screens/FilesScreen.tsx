import type { ServerToolProps } from '../types/navigation';

export function FilesScreen(_props: ServerToolProps) {
  return null;
}
