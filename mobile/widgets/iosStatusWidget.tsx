import { Gauge, HStack, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  lineLimit,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';

import type { StatusMetric, StatusSnapshot } from '../src/types/systemAdapters';

interface WidgetConfiguration {
  /** A profile id, or `latest`. */
  server: string;
}

// The `widget` directive turns this function into a string for the extension's own runtime. It can
// use @expo/ui and nothing else from outside its body.
function StatusWidget(
  { servers }: StatusSnapshot,
  environment: WidgetEnvironment<WidgetConfiguration>,
) {
  'widget';
  const { widgetFamily, colorScheme, configuration } = environment;
  const isDark = colorScheme === 'dark';
  const isAccessory = widgetFamily?.startsWith('accessory');
  const serverId = configuration?.server ?? 'latest';
  const server = serverId === 'latest' ? servers[0] : servers.find(({ id }) => id === serverId);
  const reading = server?.reading;
  const rootModifiers = [
    containerBackground(isAccessory ? 'clear' : isDark ? '#0F172A' : '#F8FAFC', 'widget'),
    ...(server ? [widgetURL(server.statusUrl)] : []),
  ];
  const titleModifiers = [font({ size: 15, weight: 'semibold' }), lineLimit(1)];
  const captionModifiers = [
    font({ size: 11 }),
    foregroundStyle({ type: 'hierarchical', style: 'secondary' }),
    lineLimit(1),
  ];

  if (!server || !reading) {
    return (
      <VStack spacing={4} modifiers={rootModifiers}>
        <Text modifiers={titleModifiers}>{server?.name ?? 'No server'}</Text>
        <Text modifiers={captionModifiers}>{server ? 'Tap to connect' : 'Open Tensorside'}</Text>
      </VStack>
    );
  }

  const { figures, gpus, gpuSummary } = reading;
  const age = (
    <Text date={new Date(reading.updatedAt)} dateStyle="relative" modifiers={captionModifiers} />
  );
  const summary = figures.map(({ label, text }) => `${label} ${text}`).join('  ');

  if (widgetFamily === 'accessoryCircular') {
    const { text, fraction } = figures[2] ?? figures[0]!;
    return (
      <Gauge
        value={fraction}
        currentValueLabel={<Text>{text}</Text>}
        modifiers={[gaugeStyle('circular'), ...rootModifiers]}
      >
        {age}
      </Gauge>
    );
  }
  if (isAccessory) {
    return (
      <VStack alignment="leading" spacing={1} modifiers={rootModifiers}>
        <Text modifiers={titleModifiers}>{server.name}</Text>
        <Text modifiers={[font({ size: 11 }), lineLimit(2)]}>{summary}</Text>
        {age}
      </VStack>
    );
  }

  const renderBar = ({ label, text, fraction }: StatusMetric) => (
    <HStack key={label} spacing={6}>
      <Text modifiers={[...captionModifiers, frame({ width: 36, alignment: 'leading' })]}>
        {label}
      </Text>
      <ProgressView value={fraction} modifiers={[tint(isDark ? '#60A5FA' : '#2563EB')]} />
      <Text
        modifiers={[
          font({ size: 11, weight: 'semibold' }),
          frame({ width: 34, alignment: 'trailing' }),
        ]}
      >
        {text}
      </Text>
    </HStack>
  );
  return (
    <HStack spacing={20} modifiers={rootModifiers}>
      <VStack alignment="leading" spacing={4}>
        <Text modifiers={titleModifiers}>{server.name}</Text>
        {figures.map(renderBar)}
        <Spacer />
        <Text modifiers={captionModifiers}>{gpuSummary}</Text>
        {age}
      </VStack>
      {widgetFamily === 'systemMedium' && gpus.length > 1 ? (
        <VStack spacing={2}>{gpus.slice(0, 8).map(renderBar)}</VStack>
      ) : null}
    </HStack>
  );
}

const widget = createWidget<StatusSnapshot, WidgetConfiguration>('ServerStatus', StatusWidget, {
  servers: [],
});

export function updateStatusWidget(snapshot: StatusSnapshot): void {
  widget.setConfigurationParameterEnum('server', [
    { name: 'Most recent', value: 'latest' },
    ...snapshot.servers.map(({ id, name }) => ({ name, value: id })),
  ]);
  widget.updateSnapshot(snapshot);
}
