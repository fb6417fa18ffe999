import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useRuntime } from '../../hooks/useRuntime';
import { syncUrlSchema } from '../../services/sync/syncForm';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/FormTextField';

const addressFormSchema = z.object({ url: syncUrlSchema });

export function SyncAddressSheet({ url, onDismiss }: { url: string; onDismiss(): void }) {
  const { sync } = useRuntime();
  const form = useForm({ resolver: zodResolver(addressFormSchema), defaultValues: { url } });
  return (
    <FormSheet
      title="Change the address"
      form={form}
      onSave={(values) => sync.changeUrl(values.url)}
      onDismiss={onDismiss}
    >
      <FormTextField
        name="url"
        label="Sync server"
        hint="Your code stays the same. Change the address on each device."
        inputMode="url"
        isMonospace
      />
    </FormSheet>
  );
}
