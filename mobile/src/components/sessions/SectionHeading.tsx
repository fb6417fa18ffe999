import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, space } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { SectionTitle } from '../ui/ListSection';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

interface SectionHeadingProps {
  title: string;
  linkText: string;
  /** The link's accessibility label. */
  linkLabel: string;
  onPress(): void;
}

/** An uppercase heading with a link at its trailing edge. */
export function SectionHeading({ title, linkText, linkLabel, onPress }: SectionHeadingProps) {
  return (
    <Row style={styles.heading}>
      <SectionTitle>{title}</SectionTitle>
      <Touchable label={linkLabel} onPress={onPress} style={styles.link}>
        <AppText variant="caption" tone="primary" isBold numberOfLines={1}>
          {linkText}
        </AppText>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  link: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
});
