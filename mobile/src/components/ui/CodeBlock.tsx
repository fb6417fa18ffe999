import { View } from 'react-native';

import type { Tone } from '../../theme/themes';
import { radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from './AppText';

interface CodeBlockProps {
  text: string;
  label?: string;
  labelTone?: Tone;
}

/** Selectable monospace text, such as a fingerprint or a command. */
export function CodeBlock({ text, label, labelTone = 'muted' }: CodeBlockProps) {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      {label !== undefined && (
        <AppText variant="micro" tone={labelTone} isBold>
          {label}
        </AppText>
      )}
      <AppText variant="caption" isMonospace selectable>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: {
    gap: space.xs,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.background,
  },
}));
