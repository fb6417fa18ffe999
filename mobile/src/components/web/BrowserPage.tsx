import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useBackButton } from '../../hooks/useBackButton';
import { useOpenRemotePath } from '../../hooks/useOpenRemotePath';
import { usePageAddress } from '../../hooks/usePageAddress';
import { useRuntime } from '../../hooks/useRuntime';
import { useIsConnected } from '../../hooks/useSession';
import { describeError } from '../../services/describeError';
import {
  findDownloadPath,
  getNavigationPolicy,
  parseWebLink,
} from '../../services/discovery/links';
import { formatHostAndPort } from '../../services/profiles/formatAddress';
import type { ServerWeb } from '../../store/session/createServerWeb';
import { createThemedStyles } from '../../theme/useTheme';
import type { BrowserNavigation, BrowserViewHandle } from '../../types/forwardAdapters';
import type { PageRequest } from '../../types/webBrowser';
import { LinkMenu } from '../terminal/LinkMenu';
import { Button } from '../ui/Button';
import { LoadingView, StateView } from '../ui/StateView';
import { BrowserToolbar } from './BrowserToolbar';

// A load starts with a visible bar.
const MIN_PROGRESS = 0.08;
// A web view is blank white until its first paint, which comes before the load completes.
const FIRST_PAINT_PROGRESS = 0.5;
const DOWNLOAD_REFUSED_TEXT =
  'This page’s download was not saved. If the file is on the server, download it in Files.';

interface BrowserPageProps {
  profileId: string;
  serverWeb: ServerWeb;
  request: PageRequest;
  isDesktopLayout: boolean;
  /** Remounts this component, which forwards the port and signs in again. */
  onRestart(): void;
}

/** One attempt to show a page, with its progress, error state and toolbar. */
export function BrowserPage({
  profileId,
  serverWeb,
  request,
  isDesktopLayout,
  onRestart,
}: BrowserPageProps) {
  const styles = useStyles();
  const {
    adapters: { BrowserView },
    notices,
  } = useRuntime();
  const openRemotePath = useOpenRemotePath();
  const isConnected = useIsConnected(profileId);
  const { address, error } = usePageAddress(serverWeb, request);
  const viewRef = useRef<BrowserViewHandle>(null);
  const [lastNavigation, setLastNavigation] = useState<BrowserNavigation | null>(null);
  const [progress, setProgress] = useState(0);
  const [hasPainted, setHasPainted] = useState(false);
  const [loadError, setLoadError] = useState<string | null>(null);
  const [externalUrl, setExternalUrl] = useState<string | null>(null);

  const errorText = error ? describeError(error, { feature: 'forwards' }).message : loadError;
  const isPageShown = address !== undefined && errorText === null;
  const navigation = isPageShown ? lastNavigation : null;
  useBackButton(useIsFocused() && Boolean(navigation?.canGoBack), () => viewRef.current?.goBack());

  const findServerPath = (url: string) => findDownloadPath(url, address?.fileRoot ?? null);

  function handleDownload(url: string): void {
    const serverPath = findServerPath(url);
    if (serverPath !== null) void openRemotePath(profileId, serverPath);
    else notices.showNotice({ text: DOWNLOAD_REFUSED_TEXT, tone: 'error' });
  }

  function filterNavigation(url: string, isTopFrame: boolean): boolean {
    // iOS reports a download link as a navigation, and would show the file in place of the page.
    if (isTopFrame && (findServerPath(url) !== null || /^(blob|data):/.test(url))) {
      handleDownload(url);
      return false;
    }
    const policy = getNavigationPolicy(url, address?.origin ?? '', isTopFrame);
    if (policy === 'ask') setExternalUrl(url);
    return policy === 'allow';
  }

  /** Android loads a page unfiltered when `filterNavigation` takes over 250 ms, or for a form's POST. */
  function checkNavigation(nextNavigation: BrowserNavigation) {
    const isForeign =
      getNavigationPolicy(nextNavigation.url, address?.origin ?? '', true) === 'ask';
    if (!isForeign) return setLastNavigation(nextNavigation);
    setExternalUrl(nextNavigation.url);
    setLoadError('It led to another site, which the app does not show as part of this server.');
  }

  function updateProgress(nextProgress: number) {
    setProgress(nextProgress);
    if (nextProgress >= FIRST_PAINT_PROGRESS) setHasPainted(true);
  }

  function renderContent() {
    if (isPageShown) {
      return (
        <BrowserView
          key={address.origin}
          ref={viewRef}
          url={address.url}
          isDesktopLayout={isDesktopLayout}
          onDownload={handleDownload}
          onNavigationRequest={filterNavigation}
          onNavigationChange={checkNavigation}
          onProgress={updateProgress}
          onError={setLoadError}
        />
      );
    }
    if (!isConnected) {
      const message = 'Reconnect to the server to see this page.';
      return <StateView icon="wifi-off" tone="muted" title="Not connected" message={message} />;
    }
    if (errorText === null) return <LoadingView label={`Forwarding port ${request.port}`} />;
    return (
      <StateView icon="cloud-off" tone="warning" title="The page did not load" message={errorText}>
        <Button label="Try again" onPress={onRestart} />
      </StateView>
    );
  }

  // The query is left out, because it can hold a token.
  const path = parseWebLink(navigation?.url ?? '')?.path.replace(/[?#].*/, '') ?? '';
  const fraction = Math.max(MIN_PROGRESS, progress);
  return (
    <>
      {/* iOS moves a web view's content above the keyboard by itself. */}
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        enabled={Platform.OS === 'android'}
        style={styles.content}
      >
        {renderContent()}
        {isPageShown && !hasPainted && (
          <View style={styles.cover}>
            <LoadingView label="Waiting for the page" />
          </View>
        )}
        {isPageShown && progress < 1 && (
          <View
            accessible
            role="progressbar"
            aria-label="Loading page"
            aria-valuenow={Math.round(100 * progress)}
            style={[styles.progress, { width: `${100 * fraction}%` }]}
          />
        )}
      </KeyboardAvoidingView>
      <BrowserToolbar
        viewRef={viewRef}
        navigation={navigation}
        addressText={
          formatHostAndPort({ host: request.host ?? 'localhost', port: request.port }) + path
        }
        onReload={() => (isPageShown ? viewRef.current?.reload() : onRestart())}
      />
      {externalUrl !== null && (
        <LinkMenu profileId={profileId} url={externalUrl} onDismiss={() => setExternalUrl(null)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  progress: { position: 'absolute', top: 0, left: 0, height: 3, backgroundColor: colors.primary },
}));
