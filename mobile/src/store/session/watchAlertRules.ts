import { v4 as createUuid } from 'uuid';

import {
  ALERT_METRICS,
  METRIC_DEFINITIONS,
  type AlertMetric,
  type AlertRule,
} from '../../services/alerts/alertRules';
import type { Violation } from '../../services/alerts/RuleEvaluator';
import { watchRule } from '../../services/alerts/watchRule';
import { DisposableStore, type Disposable } from '../../services/DisposableStore';
import type { ServerTelemetry } from '../../services/telemetry/createServerTelemetry';
import type { AlertRuleStore } from '../alertRuleStore';
import type { AlertStore } from '../alertStore';

interface Dependencies {
  alertRules: AlertRuleStore;
  alerts: AlertStore;
}

function summarizeViolations(metric: AlertMetric, violations: Violation[]) {
  const selectWorst = METRIC_DEFINITIONS[metric].firesBelowThreshold ? Math.min : Math.max;
  return {
    subjects: violations.map(({ subject }) => subject),
    value: selectWorst(...violations.map(({ value }) => value)),
  };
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
    const violationsByEventId = new Map<string, Violation[]>();

    function clearSubjects(subjects: string[]): void {
      for (const [id, violations] of violationsByEventId) {
        const recovered = violations.filter(({ subject }) => subjects.includes(subject));
        const remaining = violations.filter(({ subject }) => !subjects.includes(subject));
        if (remaining.length === 0) {
          violationsByEventId.delete(id);
          alerts.clearEvents(profileId, (event) => event.id === id);
        } else if (recovered.length > 0) {
          violationsByEventId.set(id, remaining);
          alerts.splitEvent(profileId, id, {
            active: summarizeViolations(ruleMetric, remaining),
            cleared: { id: createUuid(), ...summarizeViolations(ruleMetric, recovered) },
          });
        }
      }
    }

    const disposables = new DisposableStore();
    disposables.addSubscription(() =>
      alerts.clearEvents(profileId, (event) => event.ruleMetric === ruleMetric),
    );
    disposables.add(
      watchRule(telemetry, rule, ({ violations, isAnnounced, recoveredSubjects }) => {
        clearSubjects(recoveredSubjects);
        if (violations.length === 0) return;
        const id = createUuid();
        violationsByEventId.set(id, violations);
        const summary = summarizeViolations(ruleMetric, violations);
        const event = { id, profileId, ruleMetric, ...summary, at: Date.now(), cleared: false };
        alerts.addEvent(event, isAnnounced);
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
