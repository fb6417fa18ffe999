import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomSheet } from '../components/ui/BottomSheet';
import { CodeBlock } from '../components/ui/CodeBlock';
import { ListRow } from '../components/ui/ListRow';
import { Screen, ScreenHeader } from '../components/ui/Screen';
import { Column } from '../components/ui/Stack';
import { LICENCES } from '../generated/licences';
import { formatCount } from '../services/formatValues';
import { MAX_CONTENT_WIDTH } from '../theme/tokens';

export function LicencesScreen() {
  const { bottom } = useSafeAreaInsets();
  const [shownPackage, setShownPackage] = useState<(typeof LICENCES)[number] | null>(null);
  return (
    <Screen>
      <ScreenHeader
        title="Open-source licences"
        subtitle={formatCount(LICENCES.length, 'package')}
      />
      <Column isFlexible style={styles.list}>
        <FlashList
          data={LICENCES}
          keyExtractor={({ name }) => name}
          contentContainerStyle={{ paddingBottom: bottom }}
          renderItem={({ item }) => (
            <ListRow
              title={item.name}
              subtitle={item.licence}
              onPress={() => setShownPackage(item)}
            />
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

const styles = StyleSheet.create({
  list: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
