import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { createOrderBetween, sortSnippets } from '../services/snippets/snippetOrder';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import { createSyncedCollection, type SyncLedger } from '../services/sync/SyncedCollection';
import { applyEdit } from '../services/sync/syncedItems';
import { SNIPPET_POLICY } from '../services/sync/syncPolicies';
import { snippetSchema, type Snippet, type SnippetFields } from '../types/snippet';

interface Dependencies {
  records: RecordRegistry;
  syncLedger: SyncLedger;
}

export type SnippetStore = ReturnType<typeof createSnippetStore>;

export function createSnippetStore({ records, syncLedger }: Dependencies) {
  const record = records.defineRecord<Snippet[]>({
    key: 'snippets',
    label: 'snippets',
    schema: z.array(snippetSchema),
    defaultValue: [],
  });
  const { collection, deleteItems } = createSyncedCollection(record, SNIPPET_POLICY, syncLedger);

  /** Appends a snippet. */
  function saveSnippet(fields: SnippetFields): Promise<void> {
    return record.updateValue((snippets) => {
      const order = snippets.reduce((maximum, snippet) => Math.max(maximum, snippet.order + 1), 0);
      return [...snippets, { ...fields, id: createUuid(), order, updatedAt: Date.now() }];
    });
  }

  function replaceSnippet(
    snippets: Snippet[],
    snippetId: string,
    changes: Partial<Snippet>,
  ): Snippet[] {
    return snippets.map((snippet) =>
      snippet.id === snippetId ? applyEdit(SNIPPET_POLICY, snippet, changes) : snippet,
    );
  }

  function updateSnippet(snippetId: string, changes: Partial<SnippetFields>): Promise<void> {
    return record.updateValue((snippets) => replaceSnippet(snippets, snippetId, changes));
  }

  /** Moves a snippet to `targetIndex` of the sorted list, and changes no other. */
  function moveSnippet(snippetId: string, targetIndex: number): Promise<void> {
    return record.updateValue((snippets) => {
      const others = sortSnippets(snippets).filter(({ id }) => id !== snippetId);
      const index = Math.min(Math.max(0, targetIndex), others.length);
      return replaceSnippet(
        snippets,
        snippetId,
        createOrderBetween(snippetId, others[index - 1], others[index]),
      );
    });
  }

  return {
    store: record.store,
    collection,
    saveSnippet,
    updateSnippet,
    updateSnippets: record.updateValue,
    moveSnippet,
    deleteSnippet: (snippetId: string) => deleteItems(({ id }) => id === snippetId),
    deleteSnippetsInScope: (profileId: string) => deleteItems(({ scope }) => scope === profileId),
  };
}
