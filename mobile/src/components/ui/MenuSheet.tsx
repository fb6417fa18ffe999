import { FlatList, View } from 'react-native';

import { radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { BottomSheet } from './BottomSheet';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

/** Fills the tallest sheet. The list is a FlatList, because FlashList cannot take the height of its content. */
const INITIAL_ITEM_COUNT = 25;

export interface MenuItem {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Shows a check mark, for a menu that picks one value. */
  isSelected?: boolean;
  /** True for an item that replaces the menu with a further step. */
  preventsDismiss?: boolean;
  onPress(): void;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  /** False entries are omitted, so that an item can be conditional. */
  items: (MenuItem | false)[];
  onDismiss(): void;
}

/** A sheet of actions or choices. It dismisses itself before the chosen item runs. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  const styles = useStyles();
  return (
    <BottomSheet {...sheetProps} isScrollable={false}>
      <FlatList
        data={items.filter((item) => item !== false)}
        keyExtractor={(_, index) => String(index)}
        initialNumToRender={INITIAL_ITEM_COUNT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ListRow
              title={item.label}
              subtitle={item.description}
              icon={item.icon}
              tone={item.isDestructive ? 'error' : undefined}
              accessory={item.isSelected ? <Icon name="check" tone="primary" /> : null}
              onPress={() => {
                if (!item.preventsDismiss) sheetProps.onDismiss();
                item.onPress();
              }}
            />
          </View>
        )}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: space.xs },
  item: { borderRadius: radius.card, backgroundColor: colors.raised },
}));
