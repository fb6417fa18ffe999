import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirmDiscard } from '../services/confirmDiscard';
import { useAppNavigation } from './useAppNavigation';
import { useRuntime } from './useRuntime';

/** Asks before the screen is left with unsaved changes. The result leaves without asking. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useAppNavigation();
  const { prompts } = useRuntime();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave = isLeaveAllowed.current || (await confirmDiscard(prompts));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function leaveScreen() {
    isLeaveAllowed.current = true;
    navigation.goBack();
  };
}
