import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { playHaptic } from '../../hooks/playHaptic';
import { useRuntime } from '../../hooks/useRuntime';
import { useProfileStore, useSnippetStore } from '../../hooks/useStores';
import { getChangedFields } from '../../services/getChangedFields';
import { snippetFormSchema } from '../../services/snippets/snippetForm';
import { GLOBAL_SCOPE, type Snippet, type SnippetFields } from '../../types/snippet';
import { Callout } from '../ui/Callout';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/FormTextField';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { MenuSheet } from '../ui/MenuSheet';
import { useScopeLabel } from './SnippetSummary';

interface SnippetEditorProps {
  /** Omitted for a new snippet. */
  snippet?: Snippet;
  defaultScope?: string;
  onDismiss(): void;
}

export function SnippetEditor({
  snippet,
  defaultScope = GLOBAL_SCOPE,
  onDismiss,
}: SnippetEditorProps) {
  const { snippets, prompts, notices } = useRuntime();
  const scopes = [{ id: GLOBAL_SCOPE, name: 'All servers' }, ...useProfileStore()];
  const isDeleted = useSnippetStore(
    (items) => snippet !== undefined && !items.some(({ id }) => id === snippet.id),
  );
  const [isChoosingScope, setIsChoosingScope] = useState(false);
  const form = useForm({
    resolver: zodResolver(snippetFormSchema),
    defaultValues: {
      title: snippet?.title ?? '',
      command: snippet?.command ?? '',
      scope: snippet?.scope ?? defaultScope,
    },
  });
  const { field: scopeField } = useController({ control: form.control, name: 'scope' });
  const scopeLabel = useScopeLabel(scopeField.value);

  async function deleteSnippet({ id, title, command }: Snippet) {
    const isConfirmed = await prompts.requestConfirmation({
      title: `Delete ${title}?`,
      message: 'This cannot be undone.',
      detail: command,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    playHaptic('destructive');
    await snippets.deleteSnippet(id);
    onDismiss();
  }

  return (
    <>
      <FormSheet
        title={snippet ? 'Edit snippet' : 'New snippet'}
        form={form}
        onSave={(fields) =>
          snippet && !isDeleted
            ? snippets.updateSnippet(snippet.id, getChangedFields<SnippetFields>(snippet, fields))
            : snippets.saveSnippet(fields)
        }
        onDismiss={onDismiss}
      >
        {isDeleted && (
          <Callout
            tone="warning"
            title="Deleted on another device"
            message="Save keeps this text as a new snippet."
          />
        )}
        <FormTextField
          name="title"
          label="Title"
          placeholder="Watch the GPUs"
          autoCapitalize="sentences"
        />
        <FormTextField
          name="command"
          label="Command"
          placeholder="watch -n 1 nvidia-smi"
          isMonospace
          multiline
        />

        <ListSection>
          <ListRow
            icon="server"
            title="Show on"
            value={scopeLabel}
            onPress={() => setIsChoosingScope(true)}
          />
          {snippet && !isDeleted && (
            <ListRow
              icon="trash-2"
              tone="error"
              title="Delete snippet"
              accessory={null}
              onPress={() => void deleteSnippet(snippet).catch(notices.showError)}
            />
          )}
        </ListSection>
      </FormSheet>
      {isChoosingScope && (
        <MenuSheet
          title="Show on"
          onDismiss={() => setIsChoosingScope(false)}
          items={scopes.map(({ id, name }) => ({
            label: name,
            icon: id === GLOBAL_SCOPE ? 'globe' : 'server',
            isSelected: id === scopeField.value,
            onPress: () => scopeField.onChange(id),
          }))}
        />
      )}
    </>
  );
}
