import { DisposableStore, type Disposable } from '../DisposableStore';
import { DISCOVERY_INTERVAL_MS, type ServerTelemetry } from '../telemetry/createServerTelemetry';
import type { ServerPoller } from '../telemetry/engine/probeContext';
import type { Gpu } from '../telemetry/gpu/gpu';
import { getVramPercent } from '../telemetry/history/chartSeries';
import { LLM_KINDS } from '../telemetry/llm/llmKinds';
import type { LlmHealth } from '../telemetry/llm/readLlmServer';
import { getPercent } from '../telemetry/parseValues';
import type { AlertRule } from './alertRules';
import { RuleEvaluator, type AlertTransition, type Observation } from './RuleEvaluator';

// A server that asks for a key is up.
const DOWN_VALUES: Record<LlmHealth, number | null> = {
  healthy: 0,
  unauthorized: 0,
  notReady: 1,
  down: 1,
  unknown: null,
};

/** Evaluates `rule` on each sample of its metric, and keeps that metric polled. */
export function watchRule(
  telemetry: ServerTelemetry,
  rule: AlertRule,
  onTransition: (transition: AlertTransition) => void,
): Disposable {
  const evaluator = new RuleEvaluator(rule);
  const disposables = new DisposableStore();
  disposables.addSubscription(telemetry.engine.store.subscribe(() => evaluator.restartDurations()));

  function watchPoller<Value>(
    poller: ServerPoller<Value>,
    getObservations: (value: Value) => Observation[],
    intervalMs?: number,
  ): void {
    const unsubscribe = poller.store.subscribe(({ value, error, updatedAt }) => {
      if (value === null || updatedAt === null || error !== null) {
        evaluator.restartDurations();
        return;
      }
      onTransition(evaluator.addSample(getObservations(value), updatedAt));
    });
    disposables.addSubscription(unsubscribe);
    disposables.addSubscription(poller.retainWithBackground(intervalMs));
  }

  const watchGpus = (selectValue: (gpu: Gpu) => number | null) =>
    watchPoller(telemetry.gpus, ({ gpus }) =>
      gpus.map((gpu) => ({ subject: `GPU ${gpu.index}`, value: selectValue(gpu) })),
    );

  switch (rule.metric) {
    case 'gpuTemp':
      watchGpus(({ tempC }) => tempC);
      break;
    case 'vram':
      watchGpus(getVramPercent);
      break;
    case 'gpuIdle':
      watchGpus(({ util }) => util);
      break;
    case 'mem':
      watchPoller(telemetry.system, ({ memUsed, memTotal }) => [
        { subject: 'Memory', value: getPercent(memUsed, memTotal) },
      ]);
      break;
    case 'disk':
      disposables.addSubscription(telemetry.networkDisks.retainWithBackground());
      watchPoller(telemetry.disks, (localDisks) => {
        const { value: networkDisks, error } = telemetry.networkDisks.store.getState();
        return [
          ...localDisks.map(({ path, usedPct }) => ({ subject: path, value: usedPct })),
          ...(networkDisks ?? []).map(({ path, usedPct }) => ({
            subject: path,
            value: error === null ? usedPct : null,
          })),
        ];
      });
      break;
    case 'llmDown':
      watchPoller(
        telemetry.llmServers,
        (servers) =>
          servers.map(({ kind, port, health }) => ({
            subject: `${kind ? LLM_KINDS[kind].label : 'Port'} :${port}`,
            value: DOWN_VALUES[health],
          })),
        DISCOVERY_INTERVAL_MS,
      );
  }
  return disposables;
}
