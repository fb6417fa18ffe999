import { useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/useBackButton';
import { useTapGuard } from '../../hooks/useTapGuard';
import { SCRIM_COLOR } from '../../theme/themes';
import { space } from '../../theme/tokens';
import { NoticeSlot } from '../prompts/NoticeSlot';

interface OverlayProps {
  placement: 'center' | 'flex-end';
  onDismiss(): void;
  /** False where an accidental tap on the scrim would lose typed text or cancel a sign-in. */
  isScrimDismissible: boolean;
  children: ReactNode;
}

/**
 * The scrim behind a dialog or sheet. It renders in the root portal, so that the app lock covers
 * it. Contexts provided by a screen do not reach `children`.
 */
export function Overlay({ placement, onDismiss, isScrimDismissible, children }: OverlayProps) {
  const { top, left, right } = useSafeAreaInsets();
  const isGuarded = useTapGuard();
  useBackButton(true, onDismiss);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View
        aria-modal
        onAccessibilityEscape={onDismiss}
        style={[StyleSheet.absoluteFill, isGuarded && styles.guarded]}
      >
        <Pressable
          aria-hidden
          focusable={false}
          onPress={isScrimDismissible ? onDismiss : undefined}
          style={styles.scrim}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.content,
            {
              justifyContent: placement,
              paddingTop: top + space.lg,
              paddingLeft: left,
              paddingRight: right,
            },
          ]}
        >
          <NoticeSlot kind="overlay" />
          {children}
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: SCRIM_COLOR },
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  guarded: { pointerEvents: 'box-only' },
});
