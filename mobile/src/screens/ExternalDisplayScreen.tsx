import { DisplayCanvas } from '../components/externalDisplay/DisplayCanvas';
import { DisplayHeader } from '../components/externalDisplay/DisplayHeader';
import { DisplayMonitor } from '../components/externalDisplay/DisplayMonitor';
import { DisplayTerminal } from '../components/externalDisplay/DisplayTerminal';
import { ServerDashboard } from '../components/externalDisplay/ServerDashboard';
import { StateView } from '../components/ui/StateView';
import { useProfile, useSessionStore, useSetting } from '../hooks/useStores';
import { useTelemetry } from '../hooks/useTelemetry';
import { useWindowState } from '../hooks/useWindowState';

/** The width in points that each content is laid out for, whatever the display's resolution. */
const CANVAS_WIDTHS = { message: 640, dashboard: 960, monitor: 1600 };

export function ExternalDisplayScreen() {
  const mode = useSetting('externalDisplayMode');
  const shownProfileId = useWindowState((state) => state.profileId);
  const connectedProfileId = useSessionStore(({ connectedProfileIds }) => connectedProfileIds[0]);
  // Readings stay up while the device is on Sessions. A terminal would have no keyboard there.
  const profile = useProfile(shownProfileId ?? (mode === 'terminal' ? null : connectedProfileId));
  const telemetry = useTelemetry(profile?.id ?? '');

  if (!profile || !telemetry) {
    return (
      <DisplayCanvas width={CANVAS_WIDTHS.message}>
        <StateView icon="airplay" title="Tensorside" message="Open a server on your device." />
      </DisplayCanvas>
    );
  }
  if (mode === 'terminal') return <DisplayTerminal profileId={profile.id} />;
  const Content = mode === 'dashboard' ? ServerDashboard : DisplayMonitor;
  return (
    <DisplayCanvas width={CANVAS_WIDTHS[mode]}>
      <DisplayHeader profile={profile} />
      <Content key={profile.id} profileId={profile.id} telemetry={telemetry} />
    </DisplayCanvas>
  );
}
