import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useBackButton } from '../../hooks/useBackButton';
import type { TerminalPane } from '../../services/terminal/TerminalPane';
import { space } from '../../theme/tokens';
import type { SearchResult } from '../../types/terminalPage';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';
import { Column, Row } from '../ui/Stack';

// A search reads the whole scrollback, so it waits for a pause in typing.
const SEARCH_DELAY_MS = 150;

function describeResult({ matchIndex, matchCount, isTruncated }: SearchResult): string {
  if (matchCount === 0) return 'No matches';
  const total = isTruncated ? `${matchCount}+` : matchCount;
  return matchIndex < 0 ? `${total} matches` : `${matchIndex + 1} of ${total}`;
}

/** Searches upwards from the newest output. */
export function SearchBar({ pane, onClose }: { pane: TerminalPane; onClose(): void }) {
  const [query, setQuery] = useState('');
  const result = useStore(pane.store, (state) => (query === '' ? null : state.searchResult));
  useBackButton(true, onClose);
  useEffect(() => {
    const timer = setTimeout(() => void pane.findMatch(query, 'previous'), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [pane, query]);
  useEffect(() => () => void pane.findMatch('', 'previous'), [pane]);

  const hasMatches = Boolean(result?.matchCount);
  return (
    <Column>
      <SearchField
        label="Search scrollback"
        autoFocus
        submitBehavior="submit"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => void pane.findMatch(query, 'previous')}
      />
      <Row gap="xs">
        <AppText role="status" variant="caption" tone="muted" isMonospace style={styles.count}>
          {result ? describeResult(result) : ''}
        </AppText>
        <IconButton
          icon="chevron-up"
          label="Previous match"
          isDisabled={!hasMatches}
          onPress={() => void pane.findMatch(query, 'previous')}
        />
        <IconButton
          icon="chevron-down"
          label="Next match"
          isDisabled={!hasMatches}
          onPress={() => void pane.findMatch(query, 'next')}
        />
        <Button variant="plain" label="Done" onPress={onClose} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1, paddingLeft: space.md },
});
