import type { FileActions } from '../../hooks/useFileActions';
import { getParentPath } from '../../services/files/paths';
import type { MenuItem } from '../ui/MenuSheet';

/** The menu items for a path on the server. */
export function listLocationItems(
  actions: FileActions,
  path: string,
  isDirectory: boolean,
): MenuItem[] {
  const items: MenuItem[] = [
    { label: 'Copy path', icon: 'copy', onPress: () => actions.copyPaths([path]) },
    {
      label: 'Open terminal here',
      icon: 'terminal',
      onPress: () => actions.openTerminalAt(isDirectory ? path : getParentPath(path)),
    },
  ];
  if (isDirectory)
    items.push({
      label: 'What uses space',
      icon: 'pie-chart',
      onPress: () => actions.showDiskUsage(path),
    });
  return items;
}
