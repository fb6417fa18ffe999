import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomSheet } from '../components/ui/BottomSheet';
import { CodeBlock } from '../components/ui/CodeBlock';
import { ListRow } from '../components/ui/ListRow';
import { GroupedRow } from '../components/ui/ListSection';
import { Screen, ScreenHeader } from '../components/ui/Screen';
import { Column } from '../components/ui/Stack';
import { LICENCES } from '../generated/licences';
import { formatCount } from '../services/formatValues';
import { CONTENT_COLUMN_STYLE, space } from '../theme/tokens';

export function LicencesScreen() {
  const { bottom } = useSafeAreaInsets();
  const [shownPackage, setShownPackage] = useState<(typeof LICENCES)[number] | null>(null);
  return (
    <Screen>
      <ScreenHeader
        title="Open-source licences"
        subtitle={formatCount(LICENCES.length, 'package')}
      />
      <Column isFlexible style={CONTENT_COLUMN_STYLE}>
        <FlashList
          data={LICENCES}
          keyExtractor={({ name }) => name}
          contentContainerStyle={{
            padding: space.lg,
            paddingTop: space.sm,
            paddingBottom: bottom + space.lg,
          }}
          renderItem={({ item, index }) => (
            <GroupedRow isFirst={index === 0} isLast={index === LICENCES.length - 1}>
              <ListRow
                title={item.name}
                subtitle={item.licence}
                onPress={() => setShownPackage(item)}
              />
            </GroupedRow>
          )}
        />
      </Column>
      {shownPackage && (
        <BottomSheet
          title={shownPackage.name}
          subtitle={shownPackage.licence}
          dismissLabel="Close"
          onDismiss={() => setShownPackage(null)}
        >
          <CodeBlock text={shownPackage.text} />
        </BottomSheet>
      )}
    </Screen>
  );
}
