import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRuntime } from '../../hooks/useRuntime';
import { describeError } from '../../services/describeError';
import { getEditorLanguage } from '../../services/files/getEditorLanguage';
import { getEntryName } from '../../services/files/paths';
import type { StagingArea } from '../../services/files/StagingArea';
import {
  checkWriteAccess,
  convertFromEditor,
  convertToEditor,
  saveTextFile,
} from '../../services/files/textFiles';
import { space } from '../../theme/tokens';
import type { EditorStatus } from '../../types/editorPage';
import { getErrorCode } from '../../types/errors';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ScreenHeader } from '../ui/Screen';
import { EditorPage, type EditorHandle } from './EditorPage';
import { EditorToolbar } from './EditorToolbar';

const INITIAL_STATUS: EditorStatus = {
  canUndo: false,
  canRedo: false,
  matchCount: 0,
  matchNumber: 0,
};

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
  const { prompts, notices } = useRuntime();
  const [savedContent, setSavedContent] = useState(originalContent);
  const [text, setText] = useState(() => convertToEditor(originalContent));
  const latestText = useRef(text);
  const [isSaving, setIsSaving] = useState(false);
  const [isWriteDenied, setIsWriteDenied] = useState(false);
  const [status, setStatus] = useState(INITIAL_STATUS);
  const [searchText, setSearchText] = useState<string | null>(null);
  const editorRef = useRef<EditorHandle>(null);
  const name = getEntryName(path);
  const hasChanges = text !== convertToEditor(savedContent);
  useDiscardGuard(hasChanges);

  useEffect(() => {
    checkWriteAccess(staging.fileSystem, path).catch((error) =>
      setIsWriteDenied(getErrorCode(error) === 'permissionDenied'),
    );
  }, [staging, path]);

  function changeText(nextText: string): void {
    latestText.current = nextText;
    setText(nextText);
  }

  async function saveText(isForced: boolean): Promise<void> {
    setIsSaving(true);
    const savedText = latestText.current;
    try {
      await saveTextFile(staging, path, {
        text: savedText,
        originalContent: savedContent,
        isForced,
      });
      notices.showNotice({ text: `Saved ${name}`, tone: 'success' });
      if (latestText.current === savedText) return onSaved();
      // An edit was still on its way from the page, so the editor stays open with it.
      setSavedContent(convertFromEditor(savedText, savedContent));
      setIsSaving(false);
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
          isDisabled={!hasChanges}
          onPress={() => saveText(false)}
        />
      </ScreenHeader>
      {banner}
      {isWriteDenied && (
        <View style={styles.callout}>
          <Callout
            tone="warning"
            message="Your account may not write this file, so changes cannot be saved."
          />
        </View>
      )}
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
        <EditorPage
          ref={editorRef}
          text={text}
          language={getEditorLanguage(path, originalContent)}
          isReadOnly={isSaving}
          searchText={searchText ?? ''}
          onChange={changeText}
          onStatus={setStatus}
        />
        <EditorToolbar
          status={status}
          searchText={searchText}
          onSearchTextChange={setSearchText}
          onCommand={(command) => editorRef.current?.runCommand(command)}
        />
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  callout: { padding: space.sm },
});
