import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useIsConnected } from '../../hooks/useSession';
import { usePolledReading, type ReadingSource } from '../../hooks/useTelemetry';
import { describeError } from '../../services/describeError';
import { formatAge } from '../../services/formatValues';
import { space } from '../../theme/tokens';
import { getErrorCode, type ErrorCode } from '../../types/errors';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CodeBlock } from '../ui/CodeBlock';
import { Dimmed } from '../ui/Dimmed';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { LoadingView, StateView } from '../ui/StateView';

// Longer than the slowest interval plus a slow tool.
const STALE_AGE_MS = 15_000;
// A failure of these kinds says nothing about the values on screen, so they stay, dimmed.
const TRANSIENT_CODES = new Set<ErrorCode>([
  'timeout',
  'channelClosed',
  'connectionLost',
  'sessionLimit',
]);

function isTransientError(error: unknown): boolean {
  return TRANSIENT_CODES.has(getErrorCode(error));
}

export function ReadingErrorView({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { title, message, detail } = describeError(error, { feature: 'telemetry' });
  return (
    <StateView icon="alert-triangle" tone="warning" title={title} message={message}>
      {detail !== null && <CodeBlock text={detail} />}
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </StateView>
  );
}

export function DisconnectedView() {
  return (
    <StateView
      icon="wifi-off"
      tone="muted"
      title="Not connected"
      message="Reconnect to see live readings."
    />
  );
}

interface StaleFrameProps {
  updatedAt: number;
  /** Why the values are known to be stale. Without it, only their age tells. */
  cause: string | null;
  children: ReactNode;
}

/** Dims its content and shows its age once it is stale. */
export function StaleFrame({ updatedAt, cause, children }: StaleFrameProps) {
  const now = useNow(5000);
  const isStale = cause !== null || now - updatedAt > STALE_AGE_MS;
  return (
    <>
      {isStale && (
        <Row role="status" style={styles.notice}>
          <Icon name="clock" size={14} tone="warning" />
          <AppText variant="caption" tone="warning" style={styles.noticeText}>
            {cause ?? 'Waiting for the server'} · last read {formatAge(updatedAt, now)}
          </AppText>
        </Row>
      )}
      <View style={styles.content}>
        <Dimmed isDimmed={isStale}>{children}</Dimmed>
      </View>
    </>
  );
}

interface ReadingViewProps<Value> {
  profileId: string;
  poller: ReadingSource<Value>;
  intervalMs?: number;
  loadingLabel: string;
  /** The state for a server without the tool. */
  missingTool?: { icon: IconName; message: string };
  children(value: Value): ReactNode;
}

/** Polls while mounted, and shows the loading, error, missing-tool, offline and stale states. */
export function ReadingView<Value>({
  profileId,
  poller,
  intervalMs,
  loadingLabel,
  missingTool,
  children,
}: ReadingViewProps<Value>) {
  const { value, error, updatedAt } = usePolledReading(poller, intervalMs);
  const isConnected = useIsConnected(profileId);

  if (value !== null && updatedAt !== null && (error === null || isTransientError(error))) {
    const errorTitle = error === null ? null : describeError(error, { feature: 'telemetry' }).title;
    return (
      <StaleFrame updatedAt={updatedAt} cause={isConnected ? errorTitle : 'Not connected'}>
        {children(value)}
      </StaleFrame>
    );
  }
  if (!isConnected) return <DisconnectedView />;
  if (error === null) return <LoadingView label={loadingLabel} />;
  if (missingTool && getErrorCode(error) === 'toolNotFound') {
    return (
      <StateView
        {...missingTool}
        tone="muted"
        title={describeError(error, { feature: 'telemetry' }).title}
      />
    );
  }
  return <ReadingErrorView error={error} onRetry={() => void poller.refresh()} />;
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  noticeText: { flex: 1 },
  content: { flex: 1 },
});
