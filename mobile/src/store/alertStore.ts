import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import {
  ALERT_METRICS,
  alertEventSchema,
  alertRuleSchema,
  findRule,
  type AlertEvent,
  type AlertMetric,
  type AlertRule,
} from '../services/alerts/alertRules';
import { watchRule } from '../services/alerts/watchRule';
import type { ServerTelemetry } from '../services/telemetry/createServerTelemetry';
import type { Unsubscribe } from '../types/subscription';
import type { FeatureContext } from './coreStores';

export const MAX_EVENTS_PER_SERVER = 100;

export function createAlertStore({ records, profiles, notices }: FeatureContext) {
  /** Only the rules that differ from their default. */
  const rules = records.defineRecord<AlertRule[]>({
    key: 'alertRules',
    label: 'alert rules',
    version: 1,
    schema: z.array(alertRuleSchema),
    defaultValue: [],
  });
  /** Newest first. */
  const history = records.defineRecord<AlertEvent[]>({
    key: 'alertHistory',
    label: 'alert history',
    version: 1,
    schema: z.array(alertEventSchema),
    defaultValue: [],
  });
  const banners = createStore<{ events: AlertEvent[] }>(() => ({ events: [] }));

  const getRule = (profileId: string, metric: AlertMetric) =>
    findRule(rules.getValue(), profileId, metric);

  function updateRule(profileId: string, metric: AlertMetric, changes: Partial<AlertRule>) {
    return rules.updateValue((savedRules) => [
      ...savedRules.filter((rule) => rule.profileId !== profileId || rule.metric !== metric),
      { ...findRule(savedRules, profileId, metric), ...changes },
    ]);
  }

  function dismissBanner(eventId: string): void {
    banners.setState(({ events }) => ({ events: events.filter(({ id }) => id !== eventId) }));
  }

  function addEvent(event: AlertEvent): void {
    if (!getRule(event.profileId, event.ruleMetric).isMuted) {
      banners.setState(({ events }) => ({ events: [...events, event] }));
    }
    history
      .updateValue((events) => {
        const serverEvents = events.filter(({ profileId }) => profileId === event.profileId);
        const isFull = serverEvents.length >= MAX_EVENTS_PER_SERVER;
        const droppedEvent = isFull ? serverEvents.filter(({ cleared }) => cleared).pop() : null;
        return [event, ...events.filter((candidate) => candidate !== droppedEvent)];
      })
      .catch(notices.showError);
  }

  function clearEvents(isMatch: (event: AlertEvent) => boolean): void {
    banners.setState(({ events }) => ({ events: events.filter((event) => !isMatch(event)) }));
    history
      .updateValue((events) =>
        events.some((event) => !event.cleared && isMatch(event))
          ? events.map((event) => (isMatch(event) ? { ...event, cleared: true } : event))
          : events,
      )
      .catch(notices.showError);
  }

  function startRule(telemetry: ServerTelemetry, rule: AlertRule): Unsubscribe {
    const { profileId, metric } = rule;
    const clearAlert = () =>
      clearEvents((event) => event.profileId === profileId && event.ruleMetric === metric);
    const stopWatching = watchRule(telemetry, rule, (transition) => {
      if (transition.kind === 'cleared') return clearAlert();
      const { subjects, value } = transition;
      const at = Date.now();
      addEvent({
        id: createUuid(),
        profileId,
        ruleMetric: metric,
        subjects,
        value,
        at,
        cleared: false,
      });
    });
    return () => {
      stopWatching();
      clearAlert();
    };
  }

  /** Evaluates a server's rules until the result is called. An edited rule starts afresh. */
  function watchServer(profileId: string, telemetry: ServerTelemetry): Unsubscribe {
    const watchers = new Map<AlertMetric, { condition: string; stop?: Unsubscribe }>();
    const applyRules = () => {
      for (const metric of ALERT_METRICS) {
        const rule = getRule(profileId, metric);
        const condition = [rule.enabled, rule.threshold, rule.durationSec].join();
        if (watchers.get(metric)?.condition === condition) continue;
        watchers.get(metric)?.stop?.();
        watchers.set(metric, {
          condition,
          stop: rule.enabled ? startRule(telemetry, rule) : undefined,
        });
      }
    };
    applyRules();
    const unsubscribe = rules.store.subscribe(applyRules);
    return () => {
      unsubscribe();
      watchers.forEach(({ stop }) => stop?.());
    };
  }

  // Nothing was watched while the app was closed.
  records.onReady(() => clearEvents(() => true));
  profiles.onProfileDeleted((profileId) => {
    const omitProfile = <Item extends { profileId: string }>(items: Item[]) =>
      items.filter((item) => item.profileId !== profileId);
    Promise.all([rules.updateValue(omitProfile), history.updateValue(omitProfile)]).catch(
      notices.showError,
    );
  });

  return {
    rules,
    history,
    banners,
    getRule,
    updateRule,
    dismissBanner,
    watchServer,
    /** Keeps the alerts that are still active. */
    deleteHistory: (profileId: string) =>
      history.updateValue((events) =>
        events.filter((event) => event.profileId !== profileId || !event.cleared),
      ),
  };
}
