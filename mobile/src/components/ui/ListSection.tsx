import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Column } from './Stack';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

export function SectionTitle({ children }: { children: string }) {
  const styles = useStyles();
  return (
    <AppText role="heading" variant="micro" tone="muted" isBold style={styles.title}>
      {children}
    </AppText>
  );
}

export function SectionNote({ children }: { children: string }) {
  const styles = useStyles();
  return (
    <AppText variant="caption" tone="muted" style={styles.note}>
      {children}
    </AppText>
  );
}

/** One row's part of a card. Each row draws its own, so that a list can be virtualised. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <View style={styles.separator} />}
      {children}
    </View>
  );
}

/** An uppercase heading over any content. */
export function Section({ title, footer, children }: SectionProps) {
  return (
    <Column gap="sm">
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      {children}
      {footer !== undefined && <SectionNote>{footer}</SectionNote>}
    </Column>
  );
}

/** A `Section` whose children are rows in one card, with separators. */
export function ListSection({ children, ...sectionProps }: SectionProps) {
  return (
    <Section {...sectionProps}>
      <View>
        {Children.toArray(children).map((child, index, rows) => (
          <GroupedRow
            key={isValidElement(child) ? child.key : index}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
          >
            {child}
          </GroupedRow>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  title: { paddingHorizontal: space.xs, letterSpacing: 0.8, textTransform: 'uppercase' },
  note: { paddingHorizontal: space.xs },
  row: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  separator: { height: 1, backgroundColor: colors.border },
}));
