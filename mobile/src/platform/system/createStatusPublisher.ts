import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import type { ServerStatus, StatusSnapshot, SystemAdapters } from '../../types/systemAdapters';
import { loadAndroidWidget, loadAppIntents, loadIosWidget } from './optionalModules';
import { runOptionalFeature } from './runOptionalFeature';

/** What launchers show on both platforms. */
const MAX_QUICK_ACTION_COUNT = 4;

function updateWidget(snapshot: StatusSnapshot): void {
  (Platform.OS === 'ios' ? loadIosWidget() : loadAndroidWidget()).updateStatusWidget(snapshot);
}

/** Siri cannot wait for JavaScript, so each entity carries its own answer. */
async function updateVoiceCatalog({ servers }: StatusSnapshot): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await loadAppIntents().setEntityCatalogAsync(
    'server',
    servers.map(({ id, name, connectUrl, reading }) => ({
      id,
      title: name,
      synonyms: [name.replace(/[._-]/g, ' ')],
      metadata: {
        url: connectUrl,
        ...(reading && { summary: reading.spokenSummary, updatedAt: String(reading.updatedAt) }),
      },
    })),
  );
}

function listQuickActions(servers: ServerStatus[]): QuickActions.Action[] {
  const [latestServer] = servers;
  if (!latestServer) return [];
  const isIos = Platform.OS === 'ios';
  return [
    ...servers.slice(0, MAX_QUICK_ACTION_COUNT - 1).map(({ name, connectUrl }) => ({
      id: connectUrl,
      title: name,
      icon: isIos ? 'symbol:terminal' : 'ic_launcher',
    })),
    {
      id: latestServer.statusUrl,
      title: `${latestServer.name} status`,
      icon: isIos ? 'symbol:waveform.path.ecg' : 'ic_launcher',
    },
  ];
}

export function createStatusPublisher(): SystemAdapters['publishStatus'] {
  let publishedActions: string | undefined;

  // Android limits how often an app may replace its shortcuts.
  async function updateQuickActions({ servers }: StatusSnapshot): Promise<void> {
    const actions = listQuickActions(servers);
    if (JSON.stringify(actions) === publishedActions) return;
    await QuickActions.setItems(actions);
    publishedActions = JSON.stringify(actions);
  }

  return async (snapshot) => {
    await Promise.all([
      runOptionalFeature('widget', () => updateWidget(snapshot)),
      runOptionalFeature('appIntents', () => updateVoiceCatalog(snapshot)),
      runOptionalFeature('quickActions', () => updateQuickActions(snapshot)),
    ]);
  };
}
