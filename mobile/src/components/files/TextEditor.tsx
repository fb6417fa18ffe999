import { type ReactNode, useState } from 'react';
import { TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRuntime } from '../../hooks/useRuntime';
import { describeError } from '../../services/describeError';
import { getEntryName } from '../../services/files/paths';
import type { StagingArea } from '../../services/files/StagingArea';
import { convertToEditor, saveTextFile } from '../../services/files/textFiles';
import { MONOSPACE_FONT, space, textVariants } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { getErrorCode } from '../../types/errors';
import { Button } from '../ui/Button';
import { LITERAL_INPUT_PROPS } from '../ui/literalInput';
import { ScreenHeader } from '../ui/Screen';

const SAVE_CONFLICT_TEXTS = {
  fileChanged: {
    state: 'has changed',
    effect: 'Saving now discards that change.',
    confirmLabel: 'Overwrite',
  },
  fileDeleted: {
    state: 'was deleted',
    effect: 'Saving now creates it again.',
    confirmLabel: 'Create again',
  },
};

interface TextEditorProps {
  staging: StagingArea;
  path: string;
  originalContent: string;
  /** Shown under the header. */
  banner: ReactNode;
  onSaved(): void;
}

export function TextEditor({ staging, path, originalContent, banner, onSaved }: TextEditorProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { prompts, notices } = useRuntime();
  const [initialText] = useState(() => convertToEditor(originalContent));
  const [text, setText] = useState(initialText);
  const [isSaving, setIsSaving] = useState(false);
  const name = getEntryName(path);
  useDiscardGuard(text !== initialText);

  async function saveText(isForced: boolean): Promise<void> {
    setIsSaving(true);
    try {
      await saveTextFile(staging, path, { text, originalContent, isForced });
      notices.showNotice({ text: `Saved ${name}`, tone: 'success' });
      onSaved();
    } catch (error) {
      setIsSaving(false);
      const code = getErrorCode(error);
      if (code !== 'fileChanged' && code !== 'fileDeleted')
        return notices.showError(error, { feature: 'files' });
      const { state, effect, confirmLabel } = SAVE_CONFLICT_TEXTS[code];
      const isConfirmed = await prompts.requestConfirmation({
        title: `${name} ${state}`,
        message: `${describeError(error, { feature: 'files' }).message} ${effect}`,
        confirmLabel,
        cancelLabel: 'Keep editing',
        isDestructive: code === 'fileChanged',
      });
      if (isConfirmed) await saveText(true);
    }
  }

  return (
    <>
      <ScreenHeader title={name} subtitle="Editing">
        <Button
          label="Save"
          variant="plain"
          isBusy={isSaving}
          isDisabled={text === initialText}
          onPress={() => saveText(false)}
        />
      </ScreenHeader>
      {banner}
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
        <TextInput
          aria-label="File contents"
          multiline
          defaultValue={initialText}
          onChangeText={setText}
          editable={!isSaving}
          {...LITERAL_INPUT_PROPS}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={[styles.input, { paddingBottom: bottom + space.lg }]}
        />
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  input: {
    ...textVariants.caption,
    flex: 1,
    padding: space.lg,
    fontFamily: MONOSPACE_FONT,
    color: colors.text,
    backgroundColor: colors.card,
    textAlignVertical: 'top',
  },
}));
