import { useState } from 'react';
import { View } from 'react-native';

import { useProfile, useSnippetStore } from '../../hooks/useStores';
import { findSnippets } from '../../services/snippets/snippetLists';
import { radius } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';
import { SheetList } from '../ui/SheetList';
import { SnippetEditor } from './SnippetEditor';
import { SnippetSummary } from './SnippetSummary';

interface SnippetSheetProps {
  profileId: string;
  onInsert(command: string): void;
  onRun(command: string): void;
  onDismiss(): void;
}

/** The global snippets and those of one server, for its terminal. */
export function SnippetSheet({ profileId, onInsert, onRun, onDismiss }: SnippetSheetProps) {
  const styles = useStyles();
  const snippets = useSnippetStore();
  const profile = useProfile(profileId);
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  if (isAdding)
    return <SnippetEditor defaultScope={profileId} onDismiss={() => setIsAdding(false)} />;

  const hasSnippets = findSnippets(snippets, profileId).length > 0;
  const matches = findSnippets(snippets, profileId, query);
  const applySnippet = (applyCommand: (command: string) => void, command: string) => {
    onDismiss();
    applyCommand(command);
  };
  return (
    <BottomSheet
      title="Snippets"
      subtitle={profile?.name}
      isScrollable={false}
      onDismiss={onDismiss}
      footer={
        <Button
          variant={hasSnippets ? 'plain' : 'primary'}
          icon="plus"
          label="New snippet"
          onPress={() => setIsAdding(true)}
        />
      }
    >
      {hasSnippets ? (
        <SearchField label="Search snippets" value={query} onChangeText={setQuery} />
      ) : (
        <Callout
          icon="zap"
          title="No snippets for this server"
          message="Save the commands that you type often, then run them with one tap."
        />
      )}
      {hasSnippets && matches.length === 0 && (
        <Callout icon="search" message="No snippet matches. Try another word." />
      )}
      <SheetList
        items={matches}
        getKey={({ id }) => id}
        gap="xs"
        renderItem={(snippet) => (
          <View style={styles.row}>
            <SnippetSummary
              snippet={snippet}
              label={`Insert ${snippet.title}`}
              onPress={() => applySnippet(onInsert, snippet.command)}
            />
            <IconButton
              icon="play"
              tone="success"
              label={`Run ${snippet.title}`}
              onPress={() => applySnippet(onRun, snippet.command)}
            />
          </View>
        )}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
}));
