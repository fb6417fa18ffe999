import { v4 as createUuid } from 'uuid';

import { ALERT_METRICS, type AlertMetric, type AlertRule } from '../../services/alerts/alertRules';
import { watchRule } from '../../services/alerts/watchRule';
import { DisposableStore, type Disposable } from '../../services/DisposableStore';
import type { ServerTelemetry } from '../../services/telemetry/createServerTelemetry';
import type { AlertRuleStore } from '../alertRuleStore';
import type { AlertStore } from '../alertStore';

interface Dependencies {
  alertRules: AlertRuleStore;
  alerts: AlertStore;
}

/** Evaluates a server's rules. An edited rule restarts its duration. */
export function watchAlertRules(
  profileId: string,
  telemetry: ServerTelemetry,
  { alertRules, alerts }: Dependencies,
): Disposable {
  const watchers = new Map<AlertMetric, { condition: string; watcher?: Disposable }>();

  function startRule(rule: AlertRule): Disposable {
    const ruleMetric = rule.metric;
    const clearAlert = () =>
      alerts.clearEvents(profileId, (event) => event.ruleMetric === ruleMetric);
    const disposables = new DisposableStore();
    disposables.add({ dispose: clearAlert });
    disposables.add(
      watchRule(telemetry, rule, (transition) => {
        if (transition.kind === 'cleared') return clearAlert();
        const { subjects, value } = transition;
        const id = createUuid();
        alerts.addEvent({
          id,
          profileId,
          ruleMetric,
          subjects,
          value,
          at: Date.now(),
          cleared: false,
        });
      }),
    );
    return disposables;
  }

  function applyRules(): void {
    for (const metric of ALERT_METRICS) {
      const rule = alertRules.getRule(profileId, metric);
      const condition = [rule.enabled, rule.threshold, rule.durationSec].join();
      if (watchers.get(metric)?.condition === condition) continue;
      watchers.get(metric)?.watcher?.dispose();
      watchers.set(metric, { condition, watcher: rule.enabled ? startRule(rule) : undefined });
    }
  }

  applyRules();
  const unsubscribe = alertRules.store.subscribe(applyRules);
  return {
    dispose() {
      unsubscribe();
      watchers.forEach(({ watcher }) => watcher?.dispose());
    },
  };
}
