import { useState } from 'react';
import { useStore } from 'zustand';

import { describeHeldText } from '../../services/terminal/describeHeldText';
import {
  getSendableText,
  type InputState,
  type PaneInput,
} from '../../services/terminal/PaneInput';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { PaneBar } from './PaneBar';

function describeHold({ warning, heldText, isShellReady }: InputState): string {
  if (warning === 'newShell') return 'This is a new shell. What you were typing was discarded.';
  if (warning === null)
    return isShellReady ? 'This was not sent:' : 'Not sent. It is kept until the shell is back:';
  const advice = isShellReady ? 'Check the line before you press Enter.' : 'Typing is paused.';
  return `Your last keys may not have arrived. ${advice}${heldText ? ' Not sent:' : ''}`;
}

function HeldText({ input, state }: { input: PaneInput; state: InputState }) {
  const [isRevealed, setIsRevealed] = useState(false);
  const isMasked = describeHeldText(state, false) !== describeHeldText(state, true);
  return (
    <PaneBar
      message={describeHold(state)}
      tone="warning"
      detail={describeHeldText(state, isRevealed)}
    >
      {isMasked && (
        <IconButton
          icon={isRevealed ? 'eye-off' : 'eye'}
          label={isRevealed ? 'Hide the unsent text' : 'Show the unsent text'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
      <Button label="Discard" variant="secondary" onPress={() => input.discardHeldText()} />
      {getSendableText(state) !== '' && (
        <Button
          label="Send"
          isDisabled={!state.isShellReady}
          onPress={() => input.sendHeldText()}
        />
      )}
    </PaneBar>
  );
}

/** Shows the keys that were not sent, or may not have arrived, until the user has decided. */
export function HeldInputBar({ input }: { input: PaneInput }) {
  const state = useStore(input.store);
  if (state.heldText !== '') return <HeldText input={input} state={state} />;
  if (state.warning === null) return null;
  return (
    <PaneBar message={describeHold(state)} tone="warning">
      <Button
        label="Continue"
        isDisabled={!state.isShellReady}
        onPress={() => input.discardHeldText()}
      />
    </PaneBar>
  );
}
