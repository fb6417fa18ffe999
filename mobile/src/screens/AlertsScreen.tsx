import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';

import { AlertRuleSheet } from '../components/alerts/AlertRuleSheet';
import { describeBackgroundLimit } from '../components/alerts/describeBackgroundLimit';
import { StatusRow } from '../components/monitor/metricViews';
import { Button } from '../components/ui/Button';
import { Callout } from '../components/ui/Callout';
import type { IconName } from '../components/ui/Icon';
import { ListRow } from '../components/ui/ListRow';
import { ListSection, Section } from '../components/ui/ListSection';
import { Screen, ScreenHeader, ScreenScrollView } from '../components/ui/Screen';
import { TruncatedList } from '../components/ui/TruncatedList';
import { useHourCycle } from '../hooks/useHourCycle';
import { useOpenDiskUsage } from '../hooks/useOpenDiskUsage';
import { useRuntime } from '../hooks/useRuntime';
import { useIsConnected } from '../hooks/useSession';
import { useAlertRuleStore, useAlertStore, useProfile } from '../hooks/useStores';
import {
  ALERT_METRICS,
  describeEvent,
  describeRule,
  findRule,
  METRIC_DEFINITIONS,
  type AlertEvent,
  type AlertMetric,
  type AlertRule,
} from '../services/alerts/alertRules';
import { formatDateTime } from '../services/formatDates';
import type { RootStackParams } from '../types/navigation';

const METRIC_ICONS: Record<AlertMetric, IconName> = {
  gpuTemp: 'thermometer',
  vram: 'cpu',
  gpuIdle: 'moon',
  mem: 'layers',
  disk: 'hard-drive',
  llmDown: 'message-square',
};

function AlertEventRow({ event }: { event: AlertEvent }) {
  const hourCycle = useHourCycle();
  const openDiskUsage = useOpenDiskUsage();
  const fullDisks = event.ruleMetric === 'disk' && !event.cleared ? event.subjects : [];
  return (
    <>
      <StatusRow
        name={METRIC_DEFINITIONS[event.ruleMetric].alertTitle}
        status={event.cleared ? 'Cleared' : 'Active'}
        tone={event.cleared ? 'muted' : 'warning'}
        lines={[describeEvent(event), formatDateTime(event.at, hourCycle, 'second')]}
      />
      {fullDisks.map((path) => (
        <ListRow
          key={path}
          icon="pie-chart"
          title={`What uses space on ${path}`}
          onPress={() => openDiskUsage(event.profileId, path)}
        />
      ))}
    </>
  );
}

export function AlertsScreen({ route }: NativeStackScreenProps<RootStackParams, 'Alerts'>) {
  const { profileId } = route.params;
  const { alerts, prompts, notices } = useRuntime();
  const profile = useProfile(profileId);
  const isConnected = useIsConnected(profileId);
  const savedRules = useAlertRuleStore((rules) => rules[profileId]) ?? [];
  const events = useAlertStore(({ history }) => history[profileId]) ?? [];
  const [editedRule, setEditedRule] = useState<AlertRule | null>(null);

  async function deleteHistory() {
    const isConfirmed = await prompts.requestConfirmation({
      title: `Delete the alert history of ${profile?.name}?`,
      message: 'Active alerts stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await alerts.deleteHistory(profileId);
  }

  return (
    <Screen>
      <ScreenHeader title="Alerts" subtitle={profile?.name} />
      <ScreenScrollView>
        <Callout
          title={isConnected ? undefined : 'Not connected'}
          message={`Alerts run while this server is connected. ${describeBackgroundLimit()}`}
        />
        <ListSection title="Rules">
          {ALERT_METRICS.map((metric) => {
            const rule = findRule(savedRules, profileId, metric);
            return (
              <ListRow
                key={metric}
                icon={METRIC_ICONS[metric]}
                title={METRIC_DEFINITIONS[metric].label}
                subtitle={describeRule(rule)}
                value={!rule.enabled ? 'Off' : rule.isMuted ? 'Muted' : 'On'}
                onPress={() => setEditedRule(rule)}
              />
            );
          })}
        </ListSection>
        <Section title="History">
          <TruncatedList
            title="Alert history"
            items={events}
            getKey={({ id }) => id}
            renderItem={(event) => <AlertEventRow event={event} />}
          />
          {events.length === 0 && (
            <ListSection>
              <ListRow
                icon="check-circle"
                title="No alerts yet"
                subtitle="An alert is listed here when a rule fires."
              />
            </ListSection>
          )}
        </Section>
        {events.some(({ cleared }) => cleared) && (
          <Button
            label="Delete history"
            variant="secondary"
            onPress={() => deleteHistory().catch(notices.showError)}
          />
        )}
      </ScreenScrollView>
      {editedRule && <AlertRuleSheet rule={editedRule} onDismiss={() => setEditedRule(null)} />}
    </Screen>
  );
}
