import { Fragment, useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Breadcrumb } from '../../services/files/paths';
import { MIN_TOUCH_SIZE, space } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

export function Breadcrumbs({
  breadcrumbs,
  onOpen,
}: {
  breadcrumbs: Breadcrumb[];
  onOpen(path: string): void;
}) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const showLastBreadcrumb = () => scrollViewRef.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={showLastBreadcrumb}
      onLayout={showLastBreadcrumb}
      contentContainerStyle={styles.content}
      style={styles.scrollView}
    >
      {breadcrumbs.map(({ label, path }, index) => (
        <Fragment key={path}>
          {index > 0 && breadcrumbs[index - 1]?.label !== '/' && (
            <AppText variant="caption" tone="muted" isMonospace aria-hidden>
              /
            </AppText>
          )}
          <Touchable
            label={`Go to ${label}`}
            hitSlop={{ left: space.sm, right: space.sm }}
            onPress={() => onOpen(path)}
            style={styles.breadcrumb}
          >
            <AppText
              variant="caption"
              tone={index === breadcrumbs.length - 1 ? 'text' : 'muted'}
              isMonospace
              numberOfLines={1}
            >
              {label}
            </AppText>
          </Touchable>
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { alignItems: 'center' },
  breadcrumb: {
    minWidth: 28,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
  },
});
