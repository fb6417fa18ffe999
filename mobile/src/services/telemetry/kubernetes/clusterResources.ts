import { z } from 'zod';

import { parseNumber } from '../parseValues';
import { createKubectlProbe } from './kubectlProbe';
import { DEPLOYMENT_TEMPLATE, NODE_TEMPLATE, POD_TEMPLATE } from './kubectlTemplates';

export interface ClusterNode {
  name: string;
  /** Ready, NotReady or Unknown. */
  status: string;
  isCordoned: boolean;
  gpuCount: number;
  gpuProduct: string | null;
}

export interface Deployment {
  name: string;
  namespace: string;
  readyCount: number;
  desiredCount: number;
}

export interface Pod {
  name: string;
  namespace: string;
  /** As in the STATUS column of `kubectl get pods`. */
  status: string;
  /** Why the pod cannot be scheduled. */
  message: string | null;
  nodeName: string | null;
  readyCount: number;
  containerCount: number;
  restartCount: number;
  gpuCount: number;
}

const scalar = z.coerce.string().nullish();
const metadata = z.object({ name: z.string(), namespace: scalar, deletionTimestamp: scalar });
const gpuResources = z
  .object({ 'nvidia.com/gpu': scalar, 'amd.com/gpu': scalar, 'gpu.intel.com/i915': scalar })
  .optional();
const stateReason = z.object({ reason: scalar, exitCode: scalar }).optional();
const containerStatuses = z
  .array(
    z.object({
      ready: scalar,
      restartCount: scalar,
      state: z.object({ waiting: stateReason, terminated: stateReason }).optional(),
    }),
  )
  .optional();

const nodeSchema = z.object({
  metadata: metadata.extend({
    labels: z
      .object({ 'nvidia.com/gpu.product': scalar, 'amd.com/gpu.product-name': scalar })
      .optional(),
  }),
  spec: z.object({ unschedulable: scalar }).optional(),
  status: z
    .object({
      allocatable: gpuResources,
      conditions: z.array(z.object({ type: scalar, status: scalar })).optional(),
    })
    .optional(),
});

const deploymentSchema = z.object({
  metadata,
  spec: z.object({ replicas: scalar }),
  status: z.object({ readyReplicas: scalar }).optional(),
});

const podSchema = z.object({
  metadata,
  spec: z.object({
    nodeName: scalar,
    containers: z.array(z.object({ resources: z.object({ limits: gpuResources }).optional() })),
  }),
  status: z
    .object({
      phase: scalar,
      reason: scalar,
      conditions: z.array(z.object({ reason: scalar, message: scalar })).optional(),
      initContainerStatuses: containerStatuses,
      containerStatuses,
    })
    .optional(),
});

/** Kubernetes omits a count that is zero. */
function sumCounts(values: (string | null | undefined)[]): number {
  return values.reduce((sum, value) => sum + (parseNumber(value) ?? 0), 0);
}

/** The phase stays Running during a crash loop, so container states come first. */
function getPodStatus({ metadata, status = {} }: z.infer<typeof podSchema>): string {
  if (metadata.deletionTimestamp) return 'Terminating';
  for (const { state } of status.initContainerStatuses ?? []) {
    const hasFailed = sumCounts([state?.terminated?.exitCode]) !== 0;
    const reason = hasFailed ? (state?.terminated?.reason ?? 'Error') : state?.waiting?.reason;
    if (reason && reason !== 'PodInitializing') return `Init:${reason}`;
  }
  const reasons = (status.containerStatuses ?? []).map(
    ({ state }) => state?.waiting?.reason ?? state?.terminated?.reason,
  );
  const failure = reasons.find((reason) => reason && reason !== 'Completed');
  const phase = status.phase === 'Succeeded' ? 'Completed' : status.phase;
  return status.reason ?? failure ?? phase ?? 'Unknown';
}

export function createNodesProbe() {
  return createKubectlProbe(
    'nodes',
    null,
    NODE_TEMPLATE,
    nodeSchema,
    ({ metadata, spec, status }): ClusterNode => {
      const readiness = status?.conditions?.find(({ type }) => type === 'Ready')?.status;
      const product = Object.values(metadata.labels ?? {}).find(Boolean);
      return {
        name: metadata.name,
        status: readiness === 'True' ? 'Ready' : readiness === 'False' ? 'NotReady' : 'Unknown',
        isCordoned: spec?.unschedulable === 'true',
        gpuCount: sumCounts(Object.values(status?.allocatable ?? {})),
        gpuProduct: product?.replace(/[-_]/g, ' ') ?? null,
      };
    },
  );
}

export function createDeploymentsProbe(namespace: string | null) {
  return createKubectlProbe(
    'deployments',
    namespace,
    DEPLOYMENT_TEMPLATE,
    deploymentSchema,
    ({ metadata, spec, status }): Deployment => ({
      name: metadata.name,
      namespace: metadata.namespace ?? '',
      desiredCount: sumCounts([spec.replicas]),
      readyCount: sumCounts([status?.readyReplicas]),
    }),
  );
}

export function createPodsProbe(namespace: string | null) {
  return createKubectlProbe('pods', namespace, POD_TEMPLATE, podSchema, (pod): Pod => {
    const { metadata, spec, status } = pod;
    const statuses = status?.containerStatuses ?? [];
    return {
      name: metadata.name,
      namespace: metadata.namespace ?? '',
      status: getPodStatus(pod),
      message:
        status?.conditions?.find(({ reason }) => reason === 'Unschedulable')?.message ?? null,
      nodeName: spec.nodeName ?? null,
      readyCount: statuses.filter(({ ready }) => ready === 'true').length,
      containerCount: spec.containers.length,
      restartCount: sumCounts(statuses.map(({ restartCount }) => restartCount)),
      gpuCount: sumCounts(
        spec.containers.flatMap(({ resources }) => Object.values(resources?.limits ?? {})),
      ),
    };
  });
}
