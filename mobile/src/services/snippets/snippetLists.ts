import { GLOBAL_SCOPE, type Snippet } from '../../types/snippet';

/** The id breaks a tie, so that synced devices show one order. */
export function sortSnippets(snippets: Snippet[]): Snippet[] {
  return [...snippets].sort(
    (first, second) => first.order - second.order || (first.id < second.id ? -1 : 1),
  );
}

/** The sorted snippets that apply to `profileId` and contain `query`. */
export function findSnippets(snippets: Snippet[], profileId: string, query = ''): Snippet[] {
  const normalizedQuery = query.trim().toLowerCase();
  return sortSnippets(snippets).filter(
    ({ scope, title, command }) =>
      (scope === GLOBAL_SCOPE || scope === profileId) &&
      `${title}\n${command}`.toLowerCase().includes(normalizedQuery),
  );
}
