import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DiskSummary } from '../components/diskUsage/DiskSummary';
import { UsageEntryRow } from '../components/diskUsage/UsageEntryRow';
import { UsageSelectionBar } from '../components/diskUsage/UsageSelectionBar';
import { Breadcrumbs } from '../components/files/Breadcrumbs';
import { ChannelWaitBanner } from '../components/sessions/ChannelWaitBanner';
import { ConnectionBanner } from '../components/sessions/ConnectionBanner';
import { SessionEndedView } from '../components/sessions/SessionEndedView';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Callout } from '../components/ui/Callout';
import { IconButton } from '../components/ui/IconButton';
import { GroupedRow } from '../components/ui/ListSection';
import { Screen, ScreenHeader } from '../components/ui/Screen';
import { Column, Row } from '../components/ui/Stack';
import { StateView } from '../components/ui/StateView';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useBackButton } from '../hooks/useBackButton';
import { useNow } from '../hooks/useNow';
import { useReconnectEffect } from '../hooks/useReconnectEffect';
import { useSessionServices } from '../hooks/useSession';
import { useProfile } from '../hooks/useStores';
import { describeError } from '../services/describeError';
import { DiskUsageBrowser } from '../services/diskUsage/DiskUsageBrowser';
import { sumBytes, type UsageEntry } from '../services/diskUsage/usageEntries';
import { getBreadcrumbs, getParentPath, isSameOrAncestor, joinPath } from '../services/files/paths';
import { formatBytes } from '../services/formatValues';
import type { SessionServices } from '../store/createSessionServices';
import { CONTENT_COLUMN_STYLE, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import type { RootStackParams } from '../types/navigation';

const TITLE = 'What uses space';

function DiskUsage({
  services: { session, files },
  profileId,
  path: startPath,
}: RootStackParams['DiskUsage'] & { services: SessionServices }) {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const now = useNow(60_000);
  const profileName = useProfile(profileId)?.name;
  const homePath = useStore(files.panels.remote.store, (state) => state.homePath);
  const browser = useMemo(
    () => new DiskUsageBrowser(session, files.stagingAreas.remote, startPath),
    [session, files, startPath],
  );
  const { path, disk, entries, replacedEntries, status, error, selectedNames } = useStore(
    browser.store,
  );
  const isComplete = status === 'ready' && entries.every((entry) => entry.status !== 'partial');

  useEffect(() => {
    void browser.openDirectory(startPath);
    return () => {
      browser.stopScan();
      browser.clearSelection();
    };
  }, [browser, startPath]);
  useReconnectEffect(profileId, () => status === 'error' && browser.openDirectory(path));

  function goBack(): void {
    if (path === startPath || !isSameOrAncestor(startPath, path)) navigation.goBack();
    else void browser.openDirectory(getParentPath(path));
  }
  useBackButton(useIsFocused(), () =>
    selectedNames.size > 0 ? browser.clearSelection() : goBack(),
  );

  function openEntry({ name, kind }: UsageEntry): void {
    const entryPath = joinPath(path, name);
    if (kind === 'directory') void browser.openDirectory(entryPath);
    else navigation.navigate('FileViewer', { profileId, side: 'remote', path: entryPath });
  }

  /** True while a tap on the row at `index` may be meant for the entry that was there before. */
  function hasJustMoved({ name }: UsageEntry, index: number): boolean {
    return replacedEntries.some((previous) => (previous[index]?.name ?? name) !== name);
  }

  const header = (
    <Column>
      {disk && <DiskSummary disk={disk} />}
      <Row>
        <Breadcrumbs
          breadcrumbs={getBreadcrumbs(path, homePath, homePath === '/' ? '/' : '~')}
          onOpen={(nextPath) => browser.openDirectory(nextPath)}
        />
        {status === 'measuring' && (
          <ActivityIndicator aria-label="Measuring" size="small" color={colors.primary} />
        )}
        <AppText variant="caption" tone="muted" isMonospace>
          {isComplete ? '' : '≥ '}
          {formatBytes(sumBytes(entries))}
        </AppText>
      </Row>
      {status === 'error' && (
        <Column style={styles.error}>
          <Callout tone="error" message={describeError(error, { feature: 'files' }).message}>
            <Button label="Try again" variant="secondary" onPress={() => browser.measureAgain()} />
          </Callout>
        </Column>
      )}
    </Column>
  );

  return (
    <>
      <ScreenHeader
        title={TITLE}
        subtitle={`${profileName} · ${disk?.path ?? startPath}`}
        leading={<IconButton icon="chevron-left" label="Back" size={24} onPress={goBack} />}
      >
        <IconButton
          icon="refresh-cw"
          label="Measure again"
          onPress={() => browser.measureAgain()}
        />
      </ScreenHeader>
      <ConnectionBanner profileId={profileId} />
      <ChannelWaitBanner profileId={profileId} />
      <Column isFlexible style={styles.list}>
        <FlashList
          key={path}
          data={entries}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: space.md, paddingBottom: bottom + space.lg }}
          ListHeaderComponent={header}
          ListEmptyComponent={
            status === 'ready' ? (
              <StateView icon="folder" tone="muted" title="This folder is empty" />
            ) : null
          }
          renderItem={({ item, index }) => (
            <GroupedRow isFirst={index === 0} isLast={index === entries.length - 1}>
              <UsageEntryRow
                // A recycled row would complete a press that began on another entry.
                key={item.name}
                entry={item}
                isGuarded={hasJustMoved(item, index)}
                largestByteCount={entries[0]?.byteCount ?? 0}
                now={now}
                isSelected={selectedNames.has(item.name)}
                onOpen={openEntry}
                onToggle={(name) => browser.toggleSelection(name)}
              />
            </GroupedRow>
          )}
        />
      </Column>
      <UsageSelectionBar browser={browser} />
    </>
  );
}

export function DiskUsageScreen({ route }: NativeStackScreenProps<RootStackParams, 'DiskUsage'>) {
  const services = useSessionServices(route.params.profileId);
  return (
    <Screen>
      {services ? (
        <DiskUsage services={services} {...route.params} />
      ) : (
        <>
          <ScreenHeader title={TITLE} />
          <SessionEndedView message="Connect to the server again to see what uses its disk." />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: CONTENT_COLUMN_STYLE,
  error: { paddingBottom: space.md },
});
