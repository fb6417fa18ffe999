import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Column } from './Stack';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** An uppercase heading over any content. */
export function Section({ title, footer, children }: SectionProps) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title !== undefined && (
        <AppText role="heading" variant="micro" tone="muted" isBold style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
      {footer !== undefined && (
        <AppText variant="caption" tone="muted" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </Column>
  );
}

/** A `Section` whose children are rows in one card, with separators. */
export function ListSection({ children, ...sectionProps }: SectionProps) {
  const styles = useStyles();
  return (
    <Section {...sectionProps}>
      <Card style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && <View style={styles.separator} />}
            {child}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  title: { paddingHorizontal: space.xs, letterSpacing: 0.8, textTransform: 'uppercase' },
  footer: { paddingHorizontal: space.xs },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  separator: { height: 1, marginLeft: space.lg, backgroundColor: colors.border },
}));
