import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import type { Tone } from '../../theme/themes';
import { applyOpacity, MIN_TOUCH_SIZE, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** A button at the trailing edge. */
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
  /** Adds a Details link to the message, and makes the whole text its target. */
  onShowDetails?(): void;
  /** Shown under the title. */
  children?: ReactNode;
}

/** A strip across the screen, under its header. */
export function Banner({
  icon,
  tone = 'warning',
  title,
  message,
  action,
  onShowDetails,
  children,
}: BannerProps) {
  const backgroundColor = applyOpacity(useTheme().colors[tone], 0.12);
  const text = (
    <>
      <AppText variant="caption" isBold>
        {title}
      </AppText>
      {children}
      {message !== undefined && (
        <AppText variant="micro">
          {message}
          {onShowDetails && (
            <AppText variant="micro" tone="primary" isBold>
              {' Details'}
            </AppText>
          )}
        </AppText>
      )}
    </>
  );
  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      role="status"
      style={[styles.banner, !action && styles.withoutAction, { backgroundColor }]}
    >
      <Icon name={icon} size={18} tone={tone} />
      {onShowDetails ? (
        <Touchable
          label={`${title}. ${message} Details`}
          onPress={() => onShowDetails()}
          style={styles.text}
        >
          {text}
        </Touchable>
      ) : (
        <Column style={styles.text}>{text}</Column>
      )}
      {action && <Button variant="plain" {...action} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    maxHeight: 200,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    overflow: 'hidden',
  },
  withoutAction: { paddingRight: space.lg },
  text: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingLeft: space.md,
    paddingVertical: space.xs + 2,
  },
});
