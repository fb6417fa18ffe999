import { GLOBAL_SCOPE, type Snippet } from '../../types/snippet';
import { sortSnippets } from './snippetOrder';

/** The sorted snippets that apply to `profileId` and contain `query`. */
export function findSnippets(snippets: Snippet[], profileId: string, query = ''): Snippet[] {
  const normalizedQuery = query.trim().toLowerCase();
  return sortSnippets(snippets).filter(
    ({ scope, title, command }) =>
      (scope === GLOBAL_SCOPE || scope === profileId) &&
      `${title}\n${command}`.toLowerCase().includes(normalizedQuery),
  );
}
