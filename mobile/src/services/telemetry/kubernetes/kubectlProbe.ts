import { z } from 'zod';

import { quoteShellArgument } from '../../shell/quoteShellArgument';
import { requireOutput, type ErrorPatterns, type Probe } from '../engine/probe';
import { flatMapInBatches, parseJson, parseWithSchema } from '../parseValues';
import { createListTemplate } from './kubectlTemplates';

const ERROR_PATTERNS: ErrorPatterns = [
  [/current-context is not set/, 'clusterNotConfigured'],
  [/\(Forbidden\)/, 'clusterForbidden'],
  [/Unauthorized|must be logged in|provide credentials/, 'clusterUnauthorized'],
  [/was refused|Unable to connect to the server|deadline exceeded/, 'clusterUnreachable'],
];

const listSchema = z.object({ items: z.array(z.unknown()).nullable() });

/** Lists a resource through `itemTemplate`. `namespace` null lists all namespaces. */
export function createKubectlProbe<Item, Value>(
  resource: string,
  namespace: string | null,
  itemTemplate: string,
  itemSchema: z.ZodType<Item>,
  convertItem: (item: Item) => Value,
): Probe<Value[]> {
  const template = createListTemplate(itemTemplate);
  const scope = namespace === null ? '-A' : `--namespace=${quoteShellArgument(namespace)}`;
  return {
    name: resource,
    timeoutMs: 15_000,
    maxOutputBytes: 8 * 1024 * 1024,
    commands: [
      // Without a context, kubectl would connect to whatever listens on localhost:8080.
      // The cache directory keeps it from writing under ~/.kube.
      `kubectl config current-context >/dev/null && exec kubectl get ${resource} ${scope} --request-timeout=5s --cache-dir=/dev/null -o go-template=${quoteShellArgument(template)}`,
    ],
    parse(result) {
      // Forbidden exits with 1 and still prints a valid, empty list.
      const { items } = parseJson(requireOutput(result, ERROR_PATTERNS), listSchema.partial());
      return flatMapInBatches(items ?? [], (item) => [
        convertItem(parseWithSchema(item, itemSchema)),
      ]);
    },
  };
}
