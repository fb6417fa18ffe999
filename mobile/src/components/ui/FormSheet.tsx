import type { ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useRuntime } from '../../hooks/useRuntime';
import { confirmDiscard } from '../../services/confirmDiscard';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Column } from './Stack';

interface FormSheetProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** The sheet closes when this resolves. After a rejection it stays, with its text. */
  onSave(values: Output): Promise<void>;
  onDismiss(): void;
  children: ReactNode;
}

/** A short form in a sheet. It asks before typed text is discarded. */
export function FormSheet<Input extends FieldValues, Output>({
  title,
  form,
  onSave,
  onDismiss,
  children,
}: FormSheetProps<Input, Output>) {
  const { notices, prompts } = useRuntime();
  const { isDirty, isSubmitting } = form.formState;
  const submitForm = form.handleSubmit((values) => onSave(values).then(onDismiss));

  async function dismissSheet() {
    if (!isDirty || (await confirmDiscard(prompts))) onDismiss();
  }

  return (
    <BottomSheet
      title={title}
      onDismiss={() => void dismissSheet()}
      footer={
        <Button
          label="Save"
          isBusy={isSubmitting}
          onPress={() => submitForm().catch(notices.showError)}
        />
      }
    >
      <FormProvider {...form}>
        <Column gap="md">{children}</Column>
      </FormProvider>
    </BottomSheet>
  );
}
