import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import {
  alertEventSchema,
  describeEvent,
  METRIC_DEFINITIONS,
  type AlertEvent,
} from '../services/alerts/alertRules';
import { splitByField, type ValuesByProfile } from '../services/storage/profileRows';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import type { AlertRuleStore } from './alertRuleStore';
import type { NotificationStore } from './notificationStore';

export const MAX_EVENTS_PER_SERVER = 100;

interface AlertState {
  /** Newest first. */
  history: ValuesByProfile<AlertEvent[]>;
  banners: AlertEvent[];
}

interface Dependencies {
  records: RecordRegistry;
  alertRules: AlertRuleStore;
  notifications: NotificationStore;
}

export type AlertStore = ReturnType<typeof createAlertStore>;

export function createAlertStore({ records, alertRules, notifications }: Dependencies) {
  const cache = records.defineProfileCache<AlertEvent[]>({
    key: 'alertHistory',
    schema: z.array(alertEventSchema),
    splitSharedRow: splitByField('profileId'),
    isRouteBound: false,
    getOldestTime: (events) => events.at(-1)?.at ?? 0,
    removeOldestEntry: (events) => (events.length > 1 ? events.slice(0, -1) : undefined),
  });
  const store = createStore<AlertState>(() => ({ history: {}, banners: [] }));
  cache.store.subscribe((history) => store.setState({ history }));

  const getEvents = (profileId: string) => cache.getValue(profileId) ?? [];

  function saveEvents(profileId: string, events: AlertEvent[]): Promise<void> {
    const isOverLimit = events.length > MAX_EVENTS_PER_SERVER;
    const droppedEvent = isOverLimit ? events.filter(({ cleared }) => cleared).pop() : null;
    cache.setValue(
      profileId,
      events.filter((event) => event !== droppedEvent),
    );
    return cache.saveValues();
  }

  function removeBanners(isMatch: (event: AlertEvent) => boolean): void {
    store.setState(({ banners }) => ({ banners: banners.filter((event) => !isMatch(event)) }));
  }

  function addEvent(event: AlertEvent, isAnnounced = true): void {
    if (isAnnounced && !alertRules.getRule(event.profileId, event.ruleMetric).isMuted) {
      store.setState(({ banners }) => ({ banners: [...banners, event] }));
      const text = `${METRIC_DEFINITIONS[event.ruleMetric].alertTitle}: ${describeEvent(event)}`;
      notifications.postEvent({ kind: 'alert', profileId: event.profileId, text });
    }
    void saveEvents(event.profileId, [event, ...getEvents(event.profileId)]);
  }

  /** For an alert of which only some subjects have recovered. */
  function splitEvent(
    profileId: string,
    eventId: string,
    parts: Record<'active' | 'cleared', Partial<AlertEvent>>,
  ): void {
    store.setState(({ banners }) => ({
      banners: banners.map((event) =>
        event.id === eventId ? { ...event, ...parts.active } : event,
      ),
    }));
    const events = getEvents(profileId).flatMap((event) =>
      event.id === eventId
        ? [
            { ...event, ...parts.active },
            { ...event, ...parts.cleared, cleared: true },
          ]
        : event,
    );
    void saveEvents(profileId, events);
  }

  function clearEvents(profileId: string, isMatch: (event: AlertEvent) => boolean): void {
    const events = getEvents(profileId);
    if (!events.some((event) => !event.cleared && isMatch(event))) return;
    removeBanners((event) => event.profileId === profileId && isMatch(event));
    void saveEvents(
      profileId,
      events.map((event) => (isMatch(event) ? { ...event, cleared: true } : event)),
    );
  }

  // Nothing was watched while the app was closed.
  records.onReady(() => {
    for (const profileId of Object.keys(cache.store.getState())) clearEvents(profileId, () => true);
  });

  return {
    store,
    addEvent,
    splitEvent,
    clearEvents,
    dismissBanner: (eventId: string) => removeBanners(({ id }) => id === eventId),
    /** Keeps the alerts that are still active. */
    deleteHistory: (profileId: string) =>
      saveEvents(
        profileId,
        getEvents(profileId).filter(({ cleared }) => !cleared),
      ),
  };
}
