import { useState } from 'react';

import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { StateView } from '../components/ui/StateView';
import { useBackButton } from '../hooks/useBackButton';
import { useRuntime } from '../hooks/useRuntime';
import { useRecordStore } from '../hooks/useStores';
import { DiagnosticLogScreen } from './DiagnosticLogScreen';

export function StorageErrorScreen() {
  const { records, prompts, notices } = useRuntime();
  const labels = useRecordStore((state) => state.unreadableLabels).join(', ');
  const [isLogShown, setIsLogShown] = useState(false);
  const hideLog = () => setIsLogShown(false);
  useBackButton(isLogShown, hideLog);

  async function resetRecords() {
    const isConfirmed = await prompts.requestConfirmation({
      title: `Start without your ${labels}?`,
      message:
        'The app starts without the unreadable data. A copy stays on this device, unless it is too large or there is no space.',
      confirmLabel: 'Start without',
      isDestructive: true,
    });
    if (isConfirmed) await records.resetUnreadableRecords();
  }

  if (isLogShown) return <DiagnosticLogScreen onBack={hideLog} />;
  return (
    <Screen>
      <StateView
        icon="database"
        tone="error"
        title={`Could not read your ${labels}`}
        message="Nothing has been changed or deleted. If a newer version of Tensorside saved them, update the app."
      >
        <Button label="Try again" icon="refresh-cw" onPress={() => records.loadRecords()} />
        <Button
          label="Start without them"
          variant="secondary"
          onPress={() => resetRecords().catch(notices.showError)}
        />
        <Button
          label="Diagnostic log"
          icon="file-text"
          variant="plain"
          onPress={() => setIsLogShown(true)}
        />
      </StateView>
    </Screen>
  );
}
