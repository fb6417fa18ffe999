import type { ContainerListing } from './containers/containerListProbe';
import { CONTAINER_ENGINES } from './containers/parseContainers';

/** What is known about a server when its tabs are ordered. */
export interface ServerContent {
  tools: string[];
  hasSlurm?: boolean;
  llmServerCount: number;
  /** Null until the containers have been listed. */
  listing: ContainerListing | null;
}

interface TabDefinition {
  name: string;
  hasContent(content: ServerContent): boolean;
  /** Absent, rather than last, on a server where it has nothing to show. */
  isOptional?: boolean;
}

const hasAnyTool = ({ tools }: ServerContent, names: readonly string[]) =>
  names.some((name) => tools.includes(name));

const TAB_DEFINITIONS = [
  { name: 'Slurm', hasContent: ({ hasSlurm = false }) => hasSlurm, isOptional: true },
  { name: 'GPU', hasContent: ({ tools }) => tools.some((tool) => tool.endsWith('-smi')) },
  { name: 'System', hasContent: () => true },
  { name: 'Processes', hasContent: () => true },
  { name: 'LLM', hasContent: ({ llmServerCount }) => llmServerCount > 0 },
  {
    name: 'Containers',
    hasContent: (content) =>
      hasAnyTool(content, CONTAINER_ENGINES) && content.listing?.containers.length !== 0,
  },
  { name: 'Kubernetes', hasContent: (content) => hasAnyTool(content, ['kubectl']) },
  { name: 'Databases', hasContent: (content) => hasAnyTool(content, ['psql', 'mariadb', 'mysql']) },
] as const satisfies TabDefinition[];

export type MonitorTabName = (typeof TAB_DEFINITIONS)[number]['name'];

/** The tabs that have something to show, then the others. */
export function orderMonitorTabs(content: ServerContent): MonitorTabName[] {
  const tabs: readonly (TabDefinition & { name: MonitorTabName })[] = TAB_DEFINITIONS;
  return [
    ...tabs.filter((tab) => tab.hasContent(content)),
    ...tabs.filter((tab) => !tab.hasContent(content) && !tab.isOptional),
  ].map(({ name }) => name);
}
