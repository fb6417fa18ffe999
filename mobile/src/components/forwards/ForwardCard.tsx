import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { describeError } from '../../services/describeError';
import { describeForwardEnds, FORWARD_KIND_LABELS } from '../../services/forwards/describeForward';
import type { StartedForwards } from '../../services/forwards/StartedForwards';
import { Tunnel, type TunnelState } from '../../services/forwards/Tunnel';
import type { Tone } from '../../theme/themes';
import { radius, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { PortForward } from '../../types/portForward';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';

const STATUSES: Record<TunnelState['status'] | 'stopped', { label: string; tone: Tone }> = {
  stopped: { label: 'Stopped', tone: 'muted' },
  waiting: { label: 'Waiting for the server', tone: 'warning' },
  starting: { label: 'Starting', tone: 'warning' },
  running: { label: 'Running', tone: 'success' },
  error: { label: 'Failed', tone: 'error' },
};

const idleTunnel = new Tunnel();

interface ForwardCardProps {
  forward: PortForward;
  startedForwards: StartedForwards;
  onShowMenu(): void;
}

function Endpoint({ side, address }: { side: string; address: string }) {
  return (
    <Row>
      <Icon name={side === 'Server' ? 'server' : 'smartphone'} size={14} tone="muted" />
      <AppText variant="caption" tone="muted" style={styles.side}>
        {side}
      </AppText>
      <AppText variant="caption" isMonospace numberOfLines={2} style={styles.address}>
        {address}
      </AppText>
    </Row>
  );
}

export function ForwardCard({ forward, startedForwards, onShowMenu }: ForwardCardProps) {
  const { colors } = useTheme();
  const tunnel = useStore(startedForwards.store, (tunnels) => tunnels[forward.id]);
  const { status, connectionCount, error } = useStore((tunnel ?? idleTunnel).store);
  const { label, tone } = STATUSES[tunnel ? status : 'stopped'];
  const ends = describeForwardEnds(forward);
  const title = `${FORWARD_KIND_LABELS[forward.kind]} ${forward.bindPort}`;
  const connectionText = `${connectionCount} connection${connectionCount === 1 ? '' : 's'}`;
  const startForward = () => startedForwards.startForward(forward);

  return (
    <Card style={[styles.card, { borderLeftColor: tunnel ? colors[tone] : colors.strongBorder }]}>
      <Row gap="xs">
        <Column isFlexible>
          <AppText variant="heading" numberOfLines={1}>
            {title}
          </AppText>
          <Row gap="xs">
            <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
            <AppText variant="caption" tone={tone} style={styles.address}>
              {status === 'running' ? `${label} · ${connectionText}` : label}
            </AppText>
          </Row>
        </Column>
        <IconButton
          icon={tunnel ? 'stop-circle' : 'play-circle'}
          label={`${tunnel ? 'Stop' : 'Start'} ${title}`}
          size={26}
          tone={tunnel ? 'text' : 'success'}
          onPress={tunnel ? () => startedForwards.stopForward(forward.id) : startForward}
        />
        <IconButton
          icon="more-horizontal"
          label={`Actions for ${title}`}
          tone="muted"
          onPress={onShowMenu}
        />
      </Row>
      <Column gap="xs">
        <Endpoint side={ends.listenSide} address={ends.listenAddress} />
        <Endpoint side={ends.targetSide} address={`→ ${ends.targetAddress}`} />
      </Column>
      {error !== null && (
        <Callout
          tone={status === 'error' ? 'error' : 'warning'}
          message={describeError(error, { feature: 'forwards' }).message}
        >
          {status === 'error' && (
            <Button label="Try again" variant="secondary" onPress={startForward} />
          )}
        </Callout>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md, borderLeftWidth: 4 },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
  side: { minWidth: 48 },
  address: { flex: 1 },
});
