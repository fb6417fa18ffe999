import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import type { DiskUsageBrowser } from '../../services/diskUsage/DiskUsageBrowser';
import { sumBytes } from '../../services/diskUsage/usageEntries';
import { describeDeletion, describeEntries } from '../../services/files/describeDeletion';
import { formatBytes } from '../../services/formatValues';
import { space } from '../../theme/tokens';
import { ActionBar } from '../ui/ActionBar';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';

const STEP_LABELS = { idle: 'Delete', checking: 'Checking…', deleting: 'Deleting…' };
// A smaller difference is a file that changed since the scan.
const SHARED_SPACE_FRACTION = 0.95;

function describeFreedSpace(freedBytes: number | null, listedBytes: number): string {
  if (freedBytes === null) return `This frees up to ${formatBytes(listedBytes)}.`;
  const isShared = freedBytes < SHARED_SPACE_FRACTION * listedBytes;
  return `This frees ${formatBytes(freedBytes)}.${isShared ? ' Files with a hard link elsewhere keep their space.' : ''}`;
}

export function UsageSelectionBar({ browser }: { browser: DiskUsageBrowser }) {
  const { prompts, notices } = useRuntime();
  const { path, entries, selectedNames } = useStore(browser.store);
  const [step, setStep] = useState<keyof typeof STEP_LABELS>('idle');
  if (selectedNames.size === 0) return null;
  const selection = entries.filter(({ name }) => selectedNames.has(name));

  async function deleteSelection(): Promise<void> {
    const names = selection.map(({ name }) => name);
    setStep('checking');
    const freedBytes = await browser.measureFreedBytes(path, names);
    // The user has changed the selection, or left, while the server was measuring.
    if (browser.store.getState().selectedNames !== selectedNames) return;
    const effect = describeFreedSpace(freedBytes, sumBytes(selection));
    if (!(await prompts.requestConfirmation(describeDeletion('remote', selection, effect)))) return;
    setStep('deleting');
    await browser.deleteEntries(path, names);
    notices.showNotice({ text: `Deleted ${describeEntries(selection)}`, tone: 'success' });
  }

  return (
    <ActionBar>
      <Row gap="xs" style={styles.bar}>
        <IconButton
          icon="x"
          label="Clear selection"
          size={18}
          tone="muted"
          onPress={() => browser.clearSelection()}
        />
        <Column isFlexible>
          <AppText isBold>{selection.length} selected</AppText>
          <AppText variant="caption" tone="muted">
            {formatBytes(sumBytes(selection))}
          </AppText>
        </Column>
        <Button
          label={STEP_LABELS[step]}
          icon="trash-2"
          variant="destructive"
          isBusy={step !== 'idle'}
          onPress={() =>
            deleteSelection()
              .catch((error) => notices.showError(error, { feature: 'files' }))
              .finally(() => setStep('idle'))
          }
          style={styles.button}
        />
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  bar: { marginLeft: -space.md },
  button: { minWidth: 130 },
});
