import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { Keyboard, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation, useOpenServer } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useProfile, useProfileStore } from '../../hooks/useStores';
import { filterProfiles } from '../../services/profiles/filterProfiles';
import { space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { FreeGpuSummary } from '../freeGpus/FreeGpuSummary';
import { YourJobs } from '../jobs/YourJobs';
import { SyncPendingNotice } from '../sync/SyncPendingNotice';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { SearchField } from '../ui/SearchField';
import { Column } from '../ui/Stack';
import { StateView } from '../ui/StateView';
import { DesktopCard } from './DesktopCard';
import { ProfileCard } from './ProfileCard';
import { ServerMenu } from './ServerMenu';

const MIN_PROFILE_COUNT_FOR_SEARCH = 6;

const HALF_COLUMN_GAP = space.md / 2;

interface ProfileListProps {
  selectedProfileId?: string;
  columnCount?: number;
}

export function ProfileList({ selectedProfileId, columnCount = 1 }: ProfileListProps) {
  const navigation = useAppNavigation();
  const openServer = useOpenServer();
  const { bottom } = useSafeAreaInsets();
  const { colors } = useTheme();
  const { freeGpus } = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const profiles = useProfileStore();
  const [query, setQuery] = useState('');
  const [menuProfileId, setMenuProfileId] = useState<string | null>(null);
  const menuProfile = useProfile(menuProfileId);
  const isSearchable = profiles.length >= MIN_PROFILE_COUNT_FOR_SEARCH;

  const matchingProfiles = useMemo(
    () => filterProfiles(profiles, isSearchable ? query : ''),
    [profiles, query, isSearchable],
  );

  async function refreshServers(): Promise<void> {
    setIsRefreshing(true);
    await freeGpus.checkAllServers({ includesJobs: true });
    setIsRefreshing(false);
  }

  if (profiles.length === 0) {
    return (
      <>
        <View style={styles.emptyNotice}>
          <SyncPendingNotice />
        </View>
        <StateView
          icon="server"
          title="Add your first server"
          message="Get a shell, watch your GPUs and open your notebooks. All you need is SSH access."
        >
          <Button
            label="Add server"
            icon="plus"
            onPress={() => navigation.navigate('ProfileEditor', {})}
          />
          <Button
            label="Import from ssh_config"
            icon="download"
            variant="secondary"
            onPress={() => navigation.navigate('SshConfigImport')}
          />
        </StateView>
      </>
    );
  }

  return (
    <>
      <FlashList
        key={columnCount}
        numColumns={columnCount}
        data={matchingProfiles}
        keyExtractor={({ id }) => id}
        extraData={selectedProfileId}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: space.lg - HALF_COLUMN_GAP,
          paddingBottom: bottom + space.lg,
        }}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            tintColor={colors.muted}
            onRefresh={() => void refreshServers()}
          />
        }
        ListHeaderComponent={
          <Column style={styles.fullRow}>
            <SyncPendingNotice />
            <YourJobs />
            <FreeGpuSummary />
            {isSearchable && (
              <View style={styles.search}>
                <SearchField label="Search servers" value={query} onChangeText={setQuery} />
              </View>
            )}
          </Column>
        }
        ListFooterComponent={
          <View style={styles.fullRow}>{selectedProfileId === undefined && <DesktopCard />}</View>
        }
        ListEmptyComponent={
          <AppText tone="muted" style={styles.noMatch}>
            No server matches “{query.trim()}”.
          </AppText>
        }
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ProfileCard
              profile={item}
              isSelected={item.id === selectedProfileId}
              onOpen={openServer}
              onShowMenu={setMenuProfileId}
            />
          </View>
        )}
      />
      {menuProfile && <ServerMenu profile={menuProfile} onDismiss={() => setMenuProfileId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  emptyNotice: { paddingHorizontal: space.lg },
  search: { paddingBottom: space.md },
  item: { paddingBottom: space.sm + 2, paddingHorizontal: HALF_COLUMN_GAP },
  fullRow: { paddingHorizontal: HALF_COLUMN_GAP },
  noMatch: { padding: space.xxl, textAlign: 'center' },
});
