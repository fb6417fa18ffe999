import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { useOpenTerminal } from '../../hooks/useOpenTerminal';
import { formatDuration } from '../../services/formatValues';
import { formatGpuModel } from '../../services/slurm/parseGres';
import type { GpuPool } from '../../services/slurm/partitionProbe';
import type { SlurmSetup } from '../../services/slurm/slurmSetup';
import {
  createAllocationRequest,
  createAllocationSchema,
  formatAllocationCommand,
  getDefaultAllocation,
} from '../../services/slurm/srunCommands';
import { joinLabels } from '../../services/telemetry/formatReadings';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { CodeBlock } from '../ui/CodeBlock';
import { FormTextField } from '../ui/FormTextField';
import { Column, Row } from '../ui/Stack';

export interface PoolChoice {
  profileId: string;
  setup: SlurmSetup;
  pool: GpuPool;
}

/** Shows the srun command for GPUs of one pool, and runs it in a new shell once confirmed. */
export function AllocationSheet({
  choice: { profileId, setup, pool },
  onDismiss,
}: {
  choice: PoolChoice;
  onDismiss(): void;
}) {
  const openTerminal = useOpenTerminal();
  const schema = createAllocationSchema(pool);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: getDefaultAllocation(pool),
    mode: 'onChange',
  });
  const allocation = schema.safeParse(useWatch({ control: form.control })).data;
  const submitForm = form.handleSubmit((values) => {
    onDismiss();
    openTerminal(profileId, createAllocationRequest(setup, pool, values));
  });
  const { maxFreePerNode, timeLimitSeconds } = pool;
  const hasToWait = Number(allocation?.gpuCount) > maxFreePerNode;

  return (
    <BottomSheet
      title="Get a shell with GPUs"
      subtitle={joinLabels(pool.partition, formatGpuModel(pool.model) || null)}
      onDismiss={onDismiss}
      footer={
        <Button
          label="Run in a terminal"
          icon="terminal"
          isBusy={form.formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormProvider {...form}>
        <Column gap="md">
          <Row gap="md" style={{ alignItems: 'flex-start' }}>
            <Column isFlexible>
              <FormTextField
                name="gpuCount"
                label="GPUs"
                keyboardType="number-pad"
                hint={maxFreePerNode > 0 ? `${maxFreePerNode} free on one node` : 'None is free'}
              />
            </Column>
            <Column isFlexible>
              <FormTextField
                name="hours"
                label="Hours"
                keyboardType="decimal-pad"
                hint={timeLimitSeconds ? `At most ${formatDuration(timeLimitSeconds)}` : undefined}
              />
            </Column>
          </Row>
          <FormTextField name="account" label="Account (optional)" isMonospace />
          {allocation && <CodeBlock text={formatAllocationCommand(pool, allocation)} />}
          <AppText variant="caption" tone={hasToWait ? 'warning' : 'muted'}>
            {hasToWait && 'The shell waits in the queue until a node has that many. '}
            The GPUs are yours until you exit the shell or the time is up.
          </AppText>
        </Column>
      </FormProvider>
    </BottomSheet>
  );
}
