import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { playHaptic } from '../../hooks/playHaptic';
import type { Tone } from '../../theme/themes';
import { applyOpacity, MIN_TOUCH_SIZE, radius } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

// Close to the key repeat of iOS and Android.
const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 50;

export interface KeyDefinition {
  /** The accessibility label, and the caption unless `caption` or `icon` is set. */
  label: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  isSelected?: boolean;
  isRepeating?: boolean;
  onPress(): void;
}

export function KeyButton({
  label,
  caption,
  icon,
  tone,
  isSelected,
  isRepeating,
  onPress,
  isWide,
}: KeyDefinition & { isWide?: boolean }) {
  const styles = useStyles();
  const repeatTimer = useRef<ReturnType<typeof setInterval>>(undefined);
  const stopRepeat = () => clearInterval(repeatTimer.current);
  useEffect(() => () => clearInterval(repeatTimer.current), []);

  function pressKey() {
    playHaptic('key');
    onPress();
  }
  function startRepeat() {
    pressKey();
    repeatTimer.current = setInterval(onPress, REPEAT_INTERVAL_MS);
  }

  const contentTone = isSelected ? 'primary' : tone;
  const text = caption ?? (icon ? undefined : label);
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      onPress={pressKey}
      onLongPress={isRepeating ? startRepeat : undefined}
      delayLongPress={REPEAT_DELAY_MS}
      onPressOut={stopRepeat}
      style={[styles.target, isWide ? styles.wideTarget : styles.equalTarget]}
    >
      <View style={[styles.cap, isWide && styles.wideCap, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={text ? 15 : 18} tone={contentTone} />}
        {text !== undefined && (
          <AppText
            variant={icon ? 'micro' : 'caption'}
            tone={contentTone}
            isMonospace={!icon}
            isBold
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
          >
            {text}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minWidth: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 2 },
  equalTarget: { flex: 1 },
  wideTarget: { flexGrow: 1 },
  cap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.key,
    backgroundColor: colors.raised,
  },
  wideCap: { paddingHorizontal: 8 },
  selected: { borderColor: colors.primary, backgroundColor: applyOpacity(colors.primary, 0.12) },
}));
