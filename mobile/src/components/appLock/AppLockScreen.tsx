import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useBackButton } from '../../hooks/useBackButton';
import { useBiometricLabel } from '../../hooks/useBiometricLabel';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppLockStore } from '../../hooks/useStores';
import { describeError } from '../../services/describeError';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Screen } from '../ui/Screen';
import { StateView } from '../ui/StateView';

/** Not a route: `AppLockGate` lays it over the navigator. */
export function AppLockScreen() {
  const { appLock } = useRuntime();
  const isPromptPending = useAppLockStore((state) => state.isPromptPending);
  const biometricLabel = useBiometricLabel();
  const [errorText, setErrorText] = useState<string>();
  const unlockApp = useCallback(
    () =>
      void appLock
        .unlockApp()
        .catch((error: unknown) => setErrorText(describeError(error).message)),
    [appLock],
  );

  useBackButton(true, BackHandler.exitApp);
  useEffect(() => {
    if (isPromptPending) unlockApp();
  }, [isPromptPending, unlockApp]);
  useEffect(() => {
    // A terminal or a dialog behind the lock must not receive keys. Keyboard.dismiss misses WebViews.
    const dismissKeyboard = () => void KeyboardController.dismiss();
    dismissKeyboard();
    const subscription = Keyboard.addListener('keyboardDidShow', dismissKeyboard);
    return () => subscription.remove();
  }, []);

  return (
    <Screen>
      <StateView
        icon="lock"
        title="Tensorside is locked"
        message="Unlock to get back to your servers."
      >
        {errorText !== undefined && <Callout tone="error" message={errorText} />}
        <Button label={`Unlock with ${biometricLabel}`} icon="unlock" onPress={unlockApp} />
      </StateView>
    </Screen>
  );
}
