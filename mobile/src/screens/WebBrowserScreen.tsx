import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, useLayoutEffect, useState } from 'react';

import { ConnectionBanner } from '../components/sessions/ConnectionBanner';
import { SessionEndedView } from '../components/sessions/SessionEndedView';
import { BottomSheet } from '../components/ui/BottomSheet';
import { Button } from '../components/ui/Button';
import { IconButton } from '../components/ui/IconButton';
import { SwitchRow } from '../components/ui/ListRow';
import { ListSection } from '../components/ui/ListSection';
import { Screen, ScreenHeader } from '../components/ui/Screen';
import { StateView } from '../components/ui/StateView';
import { BrowserPage } from '../components/web/BrowserPage';
import { useRuntime } from '../hooks/useRuntime';
import { useDesktopLayoutStore, useProfile, useWebStore } from '../hooks/useStores';
import { useReading } from '../hooks/useTelemetry';
import { useServerWeb } from '../hooks/useWebServices';
import { getServiceName } from '../services/discovery/serviceKinds';
import { hasDesktopLayout } from '../store/desktopLayoutStore';
import type { RootStackParams } from '../types/navigation';

export function WebBrowserScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParams, 'WebBrowser'>) {
  const { profileId, requestId } = route.params;
  const { web, adapters, notices, profiles, desktopLayouts } = useRuntime();
  const profile = useProfile(profileId);
  const serverWeb = useServerWeb(profileId);
  const ports = useReading(serverWeb?.discovery.ports).value;
  const [attemptCount, setAttemptCount] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const layoutChoices = useDesktopLayoutStore((choices) => choices[profileId]);

  const isActive = useWebStore(({ activeRequestId }) => activeRequestId === requestId);
  const activatePage = useCallback(
    () => web.store.setState({ activeRequestId: requestId }),
    [web, requestId],
  );
  useLayoutEffect(activatePage, [activatePage]);

  const closeButton = <IconButton icon="x" label="Close page" onPress={navigation.goBack} />;
  const request = serverWeb?.pages.findRequest(requestId);
  if (!profile || !serverWeb || !request) {
    return (
      <Screen>
        <ScreenHeader title="Web page" leading={closeButton} />
        <SessionEndedView message="Connect to the server again to open this page." />
      </Screen>
    );
  }

  const { host, port } = request;
  const kind = (host === null && ports?.find((entry) => entry.port === port)?.kind) || null;
  const service = { host, port, kind };
  const isDesktopLayout = hasDesktopLayout(layoutChoices, service);
  const isPinned = profile.pinnedServicePorts.includes(port);
  return (
    <Screen>
      <ScreenHeader
        title={host ?? getServiceName({ kind, port })}
        subtitle={`${profile.name} · through SSH`}
        leading={closeButton}
      >
        <IconButton
          icon="monitor"
          label="Page layout"
          isSelected={isDesktopLayout}
          onPress={() => setIsSheetOpen(true)}
        />
        {host === null && (
          <IconButton
            icon="bookmark"
            label={isPinned ? 'Unpin service' : 'Pin service'}
            isSelected={isPinned}
            onPress={() =>
              profiles.setPortPinned(profileId, port, !isPinned).catch(notices.showError)
            }
          />
        )}
      </ScreenHeader>
      <ConnectionBanner profileId={profileId} />
      {isActive || !adapters.hasSharedCookieJar ? (
        <BrowserPage
          key={`${requestId} ${attemptCount}`}
          profileId={profileId}
          serverWeb={serverWeb}
          request={request}
          isDesktopLayout={isDesktopLayout}
          onRestart={() => setAttemptCount(attemptCount + 1)}
        />
      ) : (
        <StateView
          icon="copy"
          tone="muted"
          title="Another page was opened"
          message="One page is open at a time, so that servers never see each other’s cookies."
        >
          <Button label="Show this page" onPress={activatePage} />
        </StateView>
      )}
      {isSheetOpen && (
        <BottomSheet
          title="Page layout"
          dismissLabel="Done"
          onDismiss={() => setIsSheetOpen(false)}
        >
          <ListSection footer="Remembered for this service on this server.">
            <SwitchRow
              title="Desktop layout"
              subtitle="Shows the page as wide as on a computer. Pinch to zoom."
              value={isDesktopLayout}
              onChange={(isEnabled) =>
                desktopLayouts
                  .setDesktopLayout(profileId, service, isEnabled)
                  .catch(notices.showError)
              }
            />
          </ListSection>
        </BottomSheet>
      )}
    </Screen>
  );
}
