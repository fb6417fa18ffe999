import type { ComponentType } from 'react';

import type { IconName } from '../components/ui/Icon';
import { FilesScreen } from '../screens/FilesScreen';
import { MonitorScreen } from '../screens/MonitorScreen';
import { PortForwardsScreen } from '../screens/PortForwardsScreen';
import { TerminalPanesScreen } from '../screens/TerminalPanesScreen';
import { WebServicesScreen } from '../screens/WebServicesScreen';
import type { ServerTool, ServerToolProps } from '../types/navigation';

export interface ServerToolDefinition {
  name: ServerTool;
  icon: IconName;
  ToolScreen: ComponentType<ServerToolProps>;
}

export const SERVER_TOOLS: ServerToolDefinition[] = [
  { name: 'Terminal', icon: 'terminal', ToolScreen: TerminalPanesScreen },
  { name: 'Monitor', icon: 'activity', ToolScreen: MonitorScreen },
  { name: 'Files', icon: 'folder', ToolScreen: FilesScreen },
  { name: 'Web', icon: 'globe', ToolScreen: WebServicesScreen },
  { name: 'Ports', icon: 'share-2', ToolScreen: PortForwardsScreen },
];
