import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { LogViewerControls } from '../../hooks/useLogViewer';
import { describeError } from '../../services/describeError';
import type { LogSearchState } from '../../services/logs/LogSearch';
import { ERROR_QUERY } from '../../services/logs/logTypes';
import { MIN_TOUCH_SIZE, space } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

interface LogToolbarProps extends LogViewerControls {
  isWrapped: boolean;
  onWrappedChange(isWrapped: boolean): void;
}

function describeResult({ query, status, match, totalCount, error }: LogSearchState): string {
  if (status === 'failed')
    return `Could not search. ${describeError(error, { feature: 'telemetry' }).message}`;
  if (status !== 'done') return '';
  const isErrorSearch = query?.terms === ERROR_QUERY.terms;
  if (!match) return isErrorSearch ? 'No errors found' : 'No matches';
  return `${isErrorSearch ? 'Error ' : ''}${match.number.toLocaleString('en')} of ${totalCount.toLocaleString('en')}`;
}

export function LogToolbar({ logWindow, search, isWrapped, onWrappedChange }: LogToolbarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const state = useStore(search.store);
  const { status, match, totalCount } = state;
  const [text, setText] = useState('');
  const resultText = describeResult(state);

  function changeText(nextText: string) {
    setText(nextText);
    search.clearSearch();
  }

  function jumpTo(showPosition: () => Promise<void>) {
    changeText('');
    void showPosition();
  }

  const renderChip = (label: string, onPress: () => void, isSelected?: boolean) => (
    <Touchable label={label} aria-pressed={isSelected} onPress={onPress} style={styles.chip}>
      <Chip
        label={label}
        icon={isSelected ? 'check' : undefined}
        tone={isSelected ? 'primary' : 'muted'}
      />
    </Touchable>
  );

  return (
    <View style={[styles.bar, { paddingBottom: bottom + space.xs }]}>
      {resultText !== '' && (
        <AppText
          variant="caption"
          tone={status === 'failed' ? 'error' : 'muted'}
          aria-live="polite"
          style={styles.result}
        >
          {resultText}
        </AppText>
      )}
      <Row gap="xs">
        <Column isFlexible>
          <SearchField
            label="Search the whole log"
            value={text}
            onChangeText={changeText}
            onSubmitEditing={() => void search.findText(text)}
          />
        </Column>
        {status === 'searching' && (
          <ActivityIndicator aria-label="Searching" color={colors.primary} />
        )}
        <IconButton
          icon="chevron-up"
          label="Previous match"
          isDisabled={match ? match.number === 1 : text === ''}
          onPress={() => void (match ? search.moveToMatch(-1) : search.findText(text))}
        />
        <IconButton
          icon="chevron-down"
          label="Next match"
          isDisabled={!match || match.number === totalCount}
          onPress={() => void search.moveToMatch(1)}
        />
      </Row>
      <Row gap="xs" isWrapping style={styles.chips}>
        {renderChip('Last error', () => jumpTo(() => search.findLastError()))}
        {renderChip('Start', () => jumpTo(() => logWindow.showOffset(0)))}
        {renderChip('End', () => jumpTo(() => logWindow.showEnd()))}
        {renderChip('Wrap lines', () => onWrappedChange(!isWrapped), isWrapped)}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingHorizontal: space.md,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  result: { paddingBottom: space.sm },
  chips: { rowGap: 0 },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
