import { StyleSheet, View } from 'react-native';

import { applyOpacity, radius } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';

const AVATAR_TONES = ['primary', 'vram', 'warning', 'info', 'success'] as const;

export function ProfileAvatar({ name }: { name: string }) {
  const characters = [...name.replace(/[\s._-]/g, '')];
  const checksum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tone = AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';
  const color = useTheme().colors[tone];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: applyOpacity(color, 0.16) }]}>
      <AppText tone={tone} isBold maxFontSizeMultiplier={1}>
        {characters.slice(0, 2).join('').toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
