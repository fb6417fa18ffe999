import * as QuickActions from 'expo-quick-actions';
import { Linking, Platform } from 'react-native';

import type { Unsubscribe } from '../../types/subscription';
import type { AppLinks } from '../../types/systemAdapters';
import { loadAppIntents } from './optionalModules';
import { runOptionalFeature } from './runOptionalFeature';
import type { SystemModule } from './systemModule';

// An invocation stays queued when the app never started, and must not connect hours later.
const MAX_INVOCATION_AGE_MS = 60_000;

/** app-intents/ConnectToServerIntent.swift queues its link, whether or not the app is running. */
function subscribeToIntents(listener: (url: string) => void): Unsubscribe {
  let subscription: { remove(): void } | undefined;
  const readInvocations = () =>
    runOptionalFeature('appIntents', async () => {
      const appIntents = loadAppIntents();
      subscription ??= appIntents.addAppIntentListener(readInvocations);
      for (const { id, params, createdAt } of await appIntents.getPendingInvocationsAsync()) {
        await appIntents.removePendingInvocationAsync(id);
        const isRecent = Date.now() - createdAt < MAX_INVOCATION_AGE_MS;
        if (isRecent && typeof params.url === 'string') listener(params.url);
      }
    });
  if (Platform.OS === 'ios') void readInvocations();
  return () => subscription?.remove();
}

export function createAppLinks(systemModule: SystemModule | null): AppLinks {
  return {
    // Linking.getInitialURL repeats the first URL for every window, and misses quick actions.
    takeLaunchLink: async () => (await systemModule?.takeLaunchLink()) ?? null,
    onLink(listener) {
      const subscriptions = [
        Linking.addEventListener('url', ({ url }) => listener(url)),
        // The id of each quick action is its link.
        QuickActions.addListener(({ id }) => listener(id)),
        { remove: subscribeToIntents(listener) },
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
