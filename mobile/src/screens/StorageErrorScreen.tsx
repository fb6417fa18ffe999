import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { StateView } from '../components/ui/StateView';
import { useRuntime } from '../hooks/useRuntime';
import { useRecordStore } from '../hooks/useStores';

export function StorageErrorScreen() {
  const { records, prompts, notices } = useRuntime();
  const labels = useRecordStore((state) => state.unreadableLabels).join(', ');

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
      </StateView>
    </Screen>
  );
}
