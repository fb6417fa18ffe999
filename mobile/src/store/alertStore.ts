import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { alertEventSchema, type AlertEvent } from '../services/alerts/alertRules';
import { splitByField, type ValuesByProfile } from '../services/storage/profileRows';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import type { AlertRuleStore } from './alertRuleStore';

export const MAX_EVENTS_PER_SERVER = 100;

interface AlertState {
  /** Newest first. */
  history: ValuesByProfile<AlertEvent[]>;
  banners: AlertEvent[];
}

interface Dependencies {
  records: RecordRegistry;
  alertRules: AlertRuleStore;
}

export type AlertStore = ReturnType<typeof createAlertStore>;

export function createAlertStore({ records, alertRules }: Dependencies) {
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
    cache.setValue(profileId, events);
    return cache.saveValues();
  }

  function removeBanners(isMatch: (event: AlertEvent) => boolean): void {
    store.setState(({ banners }) => ({ banners: banners.filter((event) => !isMatch(event)) }));
  }

  function addEvent(event: AlertEvent): void {
    if (!alertRules.getRule(event.profileId, event.ruleMetric).isMuted) {
      store.setState(({ banners }) => ({ banners: [...banners, event] }));
    }
    const events = getEvents(event.profileId);
    const isFull = events.length >= MAX_EVENTS_PER_SERVER;
    const droppedEvent = isFull ? events.filter(({ cleared }) => cleared).pop() : null;
    void saveEvents(event.profileId, [event, ...events.filter((other) => other !== droppedEvent)]);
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
