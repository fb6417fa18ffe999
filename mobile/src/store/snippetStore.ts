import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { sortSnippets } from '../services/snippets/snippetLists';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import { getNextUpdatedAt, upsertById } from '../services/storage/records';
import { snippetSchema, type Snippet, type SnippetFields } from '../types/snippet';

export type SnippetStore = ReturnType<typeof createSnippetStore>;

export function createSnippetStore({ records }: { records: RecordRegistry }) {
  const record = records.defineRecord<Snippet[]>({
    key: 'snippets',
    label: 'snippets',
    schema: z.array(snippetSchema),
    defaultValue: [],
  });

  /** Appends a snippet, or updates `snippetId`. */
  function saveSnippet(fields: SnippetFields, snippetId = createUuid()): Promise<void> {
    return record.updateValue((snippets) => {
      const previous = snippets.find(({ id }) => id === snippetId);
      const nextOrder = snippets.reduce((maximum, { order }) => Math.max(maximum, order + 1), 0);
      return upsertById(snippets, {
        ...fields,
        id: snippetId,
        order: previous?.order ?? nextOrder,
        updatedAt: getNextUpdatedAt(previous?.updatedAt),
      });
    });
  }

  function deleteSnippet(snippetId: string): Promise<void> {
    return record.updateValue((snippets) => snippets.filter(({ id }) => id !== snippetId));
  }

  /** Moves a snippet to `targetIndex` of the sorted list. */
  function moveSnippet(snippetId: string, targetIndex: number): Promise<void> {
    return record.updateValue((snippets) => {
      const movedSnippet = snippets.find(({ id }) => id === snippetId);
      if (!movedSnippet) return snippets;
      const reordered = sortSnippets(snippets).filter((snippet) => snippet !== movedSnippet);
      reordered.splice(Math.max(0, targetIndex), 0, movedSnippet);
      return reordered.map((snippet, order) =>
        snippet.order === order
          ? snippet
          : { ...snippet, order, updatedAt: getNextUpdatedAt(snippet.updatedAt) },
      );
    });
  }

  function deleteSnippetsInScope(profileId: string): Promise<void> {
    return record.updateValue((snippets) => snippets.filter(({ scope }) => scope !== profileId));
  }

  return {
    store: record.store,
    saveSnippet,
    updateSnippets: record.updateValue,
    deleteSnippet,
    deleteSnippetsInScope,
    moveSnippet,
  };
}
