import { useEffect } from 'react';

import { DisconnectedView, StaleFrame } from '../components/monitor/ReadingView';
import { Button } from '../components/ui/Button';
import { Callout } from '../components/ui/Callout';
import { LoadingView } from '../components/ui/StateView';
import { PortList } from '../components/web/PortList';
import { useNewPortCount } from '../hooks/useNewPortCount';
import { useIsConnected } from '../hooks/useSession';
import { useReading, useTelemetry } from '../hooks/useTelemetry';
import { useServerWeb } from '../hooks/useWebServices';
import { describeError } from '../services/describeError';
import { getErrorCode } from '../types/errors';
import type { ServerToolProps } from '../types/navigation';

// Someone who watches the list is waiting for a service to start.
const VISIBLE_INTERVAL_MS = 4000;

export function WebServicesScreen({ profileId, isVisible }: ServerToolProps) {
  const discovery = useServerWeb(profileId)?.discovery;
  const hostPoller = useTelemetry(profileId)?.engine.host;
  const host = useReading(hostPoller);
  const { value, error, updatedAt } = useReading(discovery?.ports);
  const isConnected = useIsConnected(profileId);
  const newPortCount = useNewPortCount(profileId);

  useEffect(
    () => (isVisible ? discovery?.ports.retain(VISIBLE_INTERVAL_MS) : undefined),
    [discovery, isVisible],
  );
  useEffect(() => {
    if (isVisible && newPortCount > 0) discovery?.acknowledgeNewPorts();
  }, [discovery, isVisible, newPortCount]);

  if (value !== null && updatedAt !== null) {
    const errorTitle = error === null ? null : describeError(error, { feature: 'telemetry' }).title;
    return (
      <StaleFrame updatedAt={updatedAt} cause={isConnected ? errorTitle : 'Not connected'}>
        <PortList profileId={profileId} />
      </StaleFrame>
    );
  }
  if (!isConnected) return <DisconnectedView />;

  const isUnsupported = host.value
    ? host.value.kernelName !== 'Linux'
    : getErrorCode(host.error) === 'shellUnavailable';
  const scanError = error ?? host.error;
  if (!isUnsupported && scanError === null) return <LoadingView label="Looking for web services" />;

  const { title, message } = describeError(scanError, { feature: 'telemetry' });
  const retryScan = () => void hostPoller?.refresh().then(() => discovery?.ports.refresh());
  const scanErrorView = isUnsupported ? (
    <Callout
      title="Finding services needs Linux"
      message="You can still open any port of this server, and pin ports in its settings."
    />
  ) : (
    <Callout tone="warning" title={title} message={message}>
      <Button label="Try again" variant="secondary" onPress={retryScan} />
    </Callout>
  );
  return <PortList profileId={profileId} scanErrorView={scanErrorView} />;
}
