import { KeyboardEvents } from 'react-native-keyboard-controller';

import type { SystemAdapters } from '../../types/systemAdapters';
import type { SystemModule } from './systemModule';

// iOS also reports the shortcut bar of a hardware keyboard, which is lower than this.
const MIN_KEYBOARD_HEIGHT = 100;

export function createSoftKeyboard(
  systemModule: SystemModule | null,
): SystemAdapters['softKeyboard'] {
  return {
    onVisibilityChange(listener) {
      const subscriptions = [
        KeyboardEvents.addListener('keyboardWillShow', ({ height }) =>
          listener(height >= MIN_KEYBOARD_HEIGHT),
        ),
        KeyboardEvents.addListener('keyboardDidHide', () => listener(false)),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
    // It rejects while the app has no activity.
    show: () => void systemModule?.showSoftKeyboard().catch(() => {}),
  };
}
