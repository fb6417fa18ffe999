import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { describeError } from '../../services/describeError';
import type { TransferQueue } from '../../services/transfers/TransferQueue';
import { isTransferActive, type TransferProgress } from '../../services/transfers/transferTypes';
import { space } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { SheetList } from '../ui/SheetList';
import { TransferCard, TransferSummary } from './TransferCard';

const MAX_LISTED_FAILURE_COUNT = 20;

function FailureList({ failures }: Pick<TransferProgress, 'failures'>) {
  return (
    <>
      {failures.slice(0, MAX_LISTED_FAILURE_COUNT).map(({ name, error }, index) => (
        <View key={index}>
          <AppText variant="caption" isMonospace numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" tone="error">
            {describeError(error, { feature: 'files' }).message}
          </AppText>
        </View>
      ))}
      {failures.length > MAX_LISTED_FAILURE_COUNT && (
        <AppText variant="caption" tone="muted">
          and {failures.length - MAX_LISTED_FAILURE_COUNT} more
        </AppText>
      )}
    </>
  );
}

/** The current transfer under the panels, and the sheet with the whole queue. */
export function TransferPanel({ queue, isCompact }: { queue: TransferQueue; isCompact: boolean }) {
  const transfers = useStore(queue.store, (state) => state.transfers);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeTransfers = transfers.filter(isTransferActive);
  const failedTransfers = transfers.filter(({ status }) => status === 'failed');
  const openCount = activeTransfers.length + failedTransfers.length;
  // A failure stays in view until it is retried or dismissed, whatever finishes after it.
  const current = activeTransfers[0] ?? failedTransfers.at(-1) ?? transfers.at(-1);
  if (!current) return null;

  function clearFinishedTransfers() {
    setIsSheetOpen(false);
    queue.clearFinishedTransfers();
  }

  function dismissTransfer(transferId: number) {
    if (transfers.length === 1) setIsSheetOpen(false);
    queue.dismissTransfer(transferId);
  }

  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      {isCompact ? (
        <TransferSummary progress={current} onPress={() => setIsSheetOpen(true)} />
      ) : (
        <TransferCard
          progress={current}
          queue={queue}
          accessory={
            <>
              <IconButton
                icon="list"
                label="Show transfers"
                size={18}
                tone="muted"
                badgeCount={openCount > 1 ? openCount : 0}
                onPress={() => setIsSheetOpen(true)}
              />
              {current.status === 'done' && (
                <IconButton
                  icon="x"
                  label="Clear finished transfers"
                  size={18}
                  tone="muted"
                  onPress={clearFinishedTransfers}
                />
              )}
            </>
          }
        />
      )}
      {isSheetOpen && (
        <BottomSheet
          title="Transfers"
          dismissLabel="Close"
          isScrollable={false}
          onDismiss={() => setIsSheetOpen(false)}
        >
          <SheetList
            items={[...transfers].reverse()}
            getKey={({ id }) => String(id)}
            gap="md"
            renderItem={(progress) => (
              <TransferCard progress={progress} queue={queue}>
                {progress.failures.length > 0 && (
                  <>
                    <FailureList failures={progress.failures} />
                    {progress.status === 'failed' && (
                      <Button
                        label="Dismiss"
                        variant="secondary"
                        onPress={() => dismissTransfer(progress.id)}
                      />
                    )}
                  </>
                )}
              </TransferCard>
            )}
          />
          {openCount < transfers.length && (
            <Button label="Clear finished" variant="plain" onPress={clearFinishedTransfers} />
          )}
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    flexBasis: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  compact: { flexBasis: 130, paddingVertical: 0 },
});
