import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { useBackButton } from '../../hooks/useBackButton';
import { useIsLandscapePhone } from '../../hooks/useIsHeightCompact';
import { useRuntime } from '../../hooks/useRuntime';
import type { PaneGroup } from '../../services/terminal/PaneGroup';
import type { TerminalPane } from '../../services/terminal/TerminalPane';
import { MIN_TOUCH_SIZE, radius, space, textVariants } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { LITERAL_INPUT_PROPS } from '../ui/literalInput';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { AttachmentProgress } from './AttachmentProgress';

const LINE_HEIGHT = 20;
const MAX_LINE_COUNTS = { portrait: 5, landscape: 2 };
const FIELD_PADDING = (MIN_TOUCH_SIZE - LINE_HEIGHT) / 2 - 1;

interface ComposeBoxProps {
  profileId: string;
  group: PaneGroup;
  /** The focused pane. */
  pane: TerminalPane;
  isVisible: boolean;
}

/** A native field for long commands, dictation and prompts. */
export function ComposeBox({ profileId, group, pane, isVisible }: ComposeBoxProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { notices } = useRuntime();
  const { draft } = group;
  const text = useStore(draft.store, (state) => state.text);
  const [contentHeight, setContentHeight] = useState(0);
  const maxLineCount = MAX_LINE_COUNTS[useIsLandscapePhone() ? 'landscape' : 'portrait'];
  const maxHeight = MIN_TOUCH_SIZE + (maxLineCount - 1) * LINE_HEIGHT;
  const isEmpty = text === '';
  useBackButton(isVisible, () => group.toggleComposing());

  return (
    <View style={styles.box}>
      <AttachmentProgress profileId={profileId} />
      <Row style={styles.row}>
        <IconButton
          icon="paperclip"
          label="Attach"
          tone="muted"
          onPress={() => group.showSheet({ kind: 'attach' })}
        />
        <TextInput
          aria-label="Compose text"
          {...LITERAL_INPUT_PROPS}
          // Any language and dictation. The system module turns off smart punctuation on iOS.
          keyboardType="default"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          disableFullscreenUI
          autoFocus
          multiline
          // Another tab's keys must not reach the hidden field.
          readOnly={!isVisible}
          placeholder="Command or prompt"
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={1.6}
          value={text}
          onChangeText={(nextText) => draft.setText(nextText)}
          onContentSizeChange={({ nativeEvent }) =>
            setContentHeight(nativeEvent.contentSize.height)
          }
          style={[
            styles.field,
            {
              maxHeight,
              minHeight: Math.min(maxHeight, Math.max(MIN_TOUCH_SIZE, isEmpty ? 0 : contentHeight)),
            },
          ]}
        />
        <IconButton
          icon="log-in"
          label="Insert without Enter"
          tone="muted"
          isDisabled={isEmpty}
          onPress={() => void draft.insertInto(pane).catch(notices.showError)}
        />
        <Touchable
          label="Send with Enter"
          disabled={isEmpty}
          onPress={() => void draft.sendTo(pane).catch(notices.showError)}
          style={styles.sendButton}
        >
          <Icon name="arrow-up" tone="onPrimary" />
        </Touchable>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    paddingVertical: space.xs + 2,
    paddingRight: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  row: { gap: 0, alignItems: 'flex-end' },
  field: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: space.md,
    paddingVertical: FIELD_PADDING,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radius.input,
    backgroundColor: colors.background,
    color: colors.text,
    fontSize: textVariants.body.fontSize,
    lineHeight: LINE_HEIGHT,
    textAlignVertical: 'top',
  },
  sendButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryFill,
  },
}));
