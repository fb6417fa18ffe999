import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useController, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { useRuntime } from '../../hooks/useRuntime';
import { useSyncStore } from '../../hooks/useStores';
import { describeError } from '../../services/describeError';
import { syncFormSchema } from '../../services/sync/syncForm';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';

const MODE_OPTIONS = [
  { value: 'create', label: 'First device' },
  { value: 'join', label: 'I have a code' },
] as const;

export function SyncSetupForm() {
  const { sync, sessions, adapters, prompts, notices } = useRuntime();
  const previousUrl = useSyncStore(({ url }) => url);
  const form = useForm({
    resolver: zodResolver(syncFormSchema),
    defaultValues: {
      url: previousUrl ?? adapters.buildSettings.syncUrl ?? '',
      mode: 'create' as const,
      code: '',
    },
  });
  const { field: modeField } = useController({ control: form.control, name: 'mode' });

  /** A merged server gets the synced one's id, which closes its session. */
  async function confirmJoin(): Promise<boolean> {
    if (sessions.store.getState().connectedProfileIds.length === 0) return true;
    return prompts.requestConfirmation({
      title: 'Join while connected?',
      message:
        'A server that your other devices also have is merged with theirs, and disconnects. Its transfers end.',
      confirmLabel: 'Join',
    });
  }

  async function enableSync({ url, mode, code }: z.output<typeof syncFormSchema>) {
    const isJoining = mode === 'join';
    if (isJoining && !(await confirmJoin())) return;
    try {
      const { wasServerEmpty } = await sync.enableSync(url, isJoining ? code : undefined);
      if (isJoining && wasServerEmpty)
        notices.showNotice({
          text: 'The sync server held nothing for this code. Its copy may have been deleted.',
        });
    } catch (error) {
      form.setError('url', { message: describeError(error, { feature: 'sync' }).message });
    }
  }

  return (
    <FormProvider {...form}>
      <Callout
        icon="lock"
        title="The same servers on every device"
        message="Servers, snippets and trusted hosts are encrypted here before they are sent, so the sync server cannot read them. Keys and passwords never sync. There is no account."
      />
      <Card>
        <SegmentedControl
          label="Set up as"
          options={MODE_OPTIONS}
          value={modeField.value}
          onChange={modeField.onChange}
        />
        <FormTextField
          name="url"
          label="Sync server"
          placeholder="https://sync.example.org"
          hint="Use the same address on each device."
          inputMode="url"
          isMonospace
        />
        {modeField.value === 'join' && (
          <FormTextField
            name="code"
            label="Sync code"
            hint="On your other device: Settings, Sync, Copy code."
            multiline
            isMonospace
          />
        )}
        <Button
          label="Turn on sync"
          isBusy={form.formState.isSubmitting}
          onPress={form.handleSubmit(enableSync)}
        />
      </Card>
    </FormProvider>
  );
}
