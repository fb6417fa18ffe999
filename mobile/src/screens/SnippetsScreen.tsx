import { useState } from 'react';

import { SnippetEditor } from '../components/snippets/SnippetEditor';
import { SnippetList } from '../components/snippets/SnippetList';
import { Button } from '../components/ui/Button';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../components/ui/FloatingButton';
import { Screen, ScreenHeader } from '../components/ui/Screen';
import { StateView } from '../components/ui/StateView';
import { useSnippetStore } from '../hooks/useStores';
import { sortSnippets } from '../services/snippets/snippetOrder';
import type { Snippet } from '../types/snippet';

export function SnippetsScreen() {
  const snippets = sortSnippets(useSnippetStore());
  const [editor, setEditor] = useState<{ snippet?: Snippet } | null>(null);
  const addSnippet = () => setEditor({});

  return (
    <Screen>
      <ScreenHeader title="Snippets" />
      {snippets.length === 0 ? (
        <StateView
          icon="zap"
          title="Save your first snippet"
          message="Keep the commands that you type often, for every server or just one. Run them from the terminal’s key bar."
        >
          <Button label="Add snippet" icon="plus" onPress={addSnippet} />
        </StateView>
      ) : (
        <>
          <SnippetList
            snippets={snippets}
            bottomPadding={FLOATING_BUTTON_CLEARANCE}
            onEdit={(snippet) => setEditor({ snippet })}
          />
          <FloatingButton icon="plus" label="Add snippet" onPress={addSnippet} />
        </>
      )}
      {editor && <SnippetEditor snippet={editor.snippet} onDismiss={() => setEditor(null)} />}
    </Screen>
  );
}
