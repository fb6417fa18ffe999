import {
  Box,
  Column,
  LazyColumn,
  LinearProgressIndicator,
  Row,
  Text,
} from '@expo/ui/jetpack-compose';
import {
  background,
  fillMaxSize,
  fillMaxWidth,
  openURL,
  padding,
  paddingAll,
  width,
} from '@expo/ui/jetpack-compose/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';

import { getHourCycle } from '../src/platform/getHourCycle';
import { formatDateTime } from '../src/services/formatDates';
import type { ServerStatus, StatusMetric, StatusSnapshot } from '../src/types/systemAdapters';

interface WidgetProps {
  servers: (ServerStatus & { caption: string })[];
}

// The `widget` directive turns this function into a string for the widget's own runtime. It can
// use @expo/ui and nothing else from outside its body.
function StatusWidget({ servers }: WidgetProps, { colorScheme }: WidgetEnvironment) {
  'widget';
  const colors =
    colorScheme === 'dark'
      ? { card: '#0F172A', text: '#F8FAFC', muted: '#94A3B8', bar: '#60A5FA', track: '#334155' }
      : { card: '#F8FAFC', text: '#0F172A', muted: '#475569', bar: '#2563EB', track: '#CBD5E1' };
  const rootModifiers = [fillMaxSize(), background(colors.card)];

  if (servers.length === 0) {
    return (
      <Box contentAlignment="center" modifiers={[...rootModifiers, openURL('tensorside://')]}>
        <Text color={colors.muted}>Add a server in Tensorside</Text>
      </Box>
    );
  }

  const renderMetric = ({ label, text, fraction }: StatusMetric) => (
    <Column key={label} modifiers={[width(76), padding(0, 6, 10, 6)]}>
      <Text color={colors.text} maxLines={1} style={{ fontSize: 13 }}>{`${label} ${text}`}</Text>
      <LinearProgressIndicator
        progress={fraction}
        color={colors.bar}
        trackColor={colors.track}
        modifiers={[fillMaxWidth()]}
      />
    </Column>
  );
  return (
    <LazyColumn modifiers={rootModifiers}>
      {servers.map(({ id, name, statusUrl, reading, caption }) => (
        <Column key={id} modifiers={[fillMaxWidth(), paddingAll(12), openURL(statusUrl)]}>
          <Text color={colors.text} maxLines={1} style={{ fontSize: 16, fontWeight: 'bold' }}>
            {name}
          </Text>
          <Row>{(reading?.figures ?? []).map(renderMetric)}</Row>
          <Text color={colors.muted} maxLines={1} style={{ fontSize: 12 }}>
            {caption}
          </Text>
        </Column>
      ))}
    </LazyColumn>
  );
}

const widget = createWidget<WidgetProps>('ServerStatus', StatusWidget, { servers: [] });

/** Android redraws a widget only when the app asks, so an age would freeze. The time does not. */
function formatCaption({ reading }: ServerStatus): string {
  if (!reading) return 'Tap to connect';
  const time = `As of ${formatDateTime(reading.updatedAt, getHourCycle())}`;
  return reading.gpuSummary ? `${reading.gpuSummary} · ${time}` : time;
}

export function updateStatusWidget({ servers }: StatusSnapshot): void {
  widget.updateSnapshot({
    servers: servers.map((server) => ({ ...server, caption: formatCaption(server) })),
  });
}
