import { Children, isValidElement, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import { Column, Row } from '../ui/Stack';

const MIN_COLUMN_WIDTH = 320;
const MAX_COLUMN_COUNT = 4;

interface CardGridProps {
  /** Spans every column. */
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** Scrolling cards, in as many columns as its own width allows. */
export function CardGrid({ header, footer, children }: CardGridProps) {
  const [width, setWidth] = useState(0);
  const cards = Children.toArray(children).filter(isValidElement);
  const fittingCount = Math.floor(width / (MIN_COLUMN_WIDTH + space.md));
  const columnCount = Math.max(1, Math.min(fittingCount, MAX_COLUMN_COUNT, cards.length));
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {header}
      <Row gap="md" style={styles.columns}>
        {Array.from({ length: columnCount }, (_value, columnIndex) => (
          <Column key={columnIndex} gap="md" isFlexible>
            {cards.filter((_card, index) => index % columnCount === columnIndex)}
          </Column>
        ))}
      </Row>
      {footer && <View>{footer}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  columns: { alignItems: 'flex-start' },
});
