import { z } from 'zod';

import { quoteShellArgument } from '../../shell/quoteShellArgument';
import { requireOutput, type ErrorPatterns, type Probe } from '../engine/probe';
import { flatMapInBatches, parseJson, parseWithSchema } from '../parseValues';

const ERROR_PATTERNS: ErrorPatterns = [
  [/current-context is not set/, 'clusterNotConfigured'],
  [/\(Forbidden\)/, 'clusterForbidden'],
  [/Unauthorized|must be logged in|provide credentials/, 'clusterUnauthorized'],
  [/was refused|Unable to connect to the server|deadline exceeded/, 'clusterUnreachable'],
];

const listSchema = z.object({ items: z.array(z.unknown()).nullable() });

/** A Go template that prints the fields of `schema` as JSON, with every scalar as a string. */
function buildTemplate(schema: z.core.$ZodType): string {
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable) {
    return buildTemplate(schema.unwrap());
  }
  if (schema instanceof z.ZodArray) {
    return `[{{range $i, $_ := .}}{{if $i}},{{end}}${buildTemplate(schema.element)}{{end}}]`;
  }
  if (!(schema instanceof z.ZodObject)) return '{{printf "%q" (print .)}}';
  const fields = Object.entries<z.core.$ZodType>(schema.shape).map(
    ([key, field]) => `{{with index . "${key}"}},"${key}":${buildTemplate(field)}{{end}}`,
  );
  // The first member lets each of the others start with a comma.
  return `{"":0${fields.join('')} }`;
}

/**
 * Lists a resource. The full JSON of 1,000 pods is over 10 MB, so kubectl prints only the fields
 * of `itemSchema`, and omits those that are empty, zero or false. `namespace` null lists all.
 */
export function createKubectlProbe<Item, Value>(
  resource: string,
  namespace: string | null,
  itemSchema: z.ZodType<Item>,
  convertItem: (item: Item) => Value,
): Probe<Value[]> {
  const template = buildTemplate(z.object({ items: z.array(itemSchema) }));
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
